from datetime import timedelta

import pytest

from tests.support.checkins import create_closed_session
from tests.support.packages import create_package
from tests.support.reservations import create_reservation
from tests.support.responses import list_items
from tests.support.time import TODAY


@pytest.mark.parametrize(
    ("params", "expected_used_minutes"),
    [
        ({}, [539, 540]),
        ({"filter": "low"}, [540]),
        ({"filter": "ended"}, [600, 0]),
        ({"q": "CAIO"}, [540]),
    ],
)
async def test_office_list_filters_packages(
    admin, member, other_member, params, expected_used_minutes
):
    await create_package(member, used_minutes=539)
    await create_package(other_member, used_minutes=540)
    await create_package(member, used_minutes=600)
    await create_package(member, valid_until=TODAY - timedelta(days=1))

    items = await list_items(admin, "/packages/all", **params)

    assert [item["usedMinutes"] for item in items] == expected_used_minutes


async def test_usages_list_sessions_and_reservations_newest_first(member, room):
    await create_package(member)
    await create_reservation(member, room, "14:00", "15:00")
    await create_closed_session(member, "09:00", "10:07")

    items = await list_items(member, "/packages/usages")

    assert [(item["roomName"], item["end"][11:16], item["minutes"]) for item in items] == [
        ("Ipê", "15:00", 60),
        (None, "10:07", 75),
    ]


async def test_usage_has_the_state_of_its_reservation(member, room):
    await create_package(member)
    await create_reservation(member, room, "14:00", "15:00")

    items = await list_items(member, "/packages/usages")

    assert [item["reservationState"] for item in items] == ["booked"]


async def test_usages_of_one_package_hold_its_share_of_a_session(member):
    await create_package(member, total_minutes=30)
    package = await create_package(member)
    await create_closed_session(member, "09:00", "10:07")

    items = await list_items(member, "/packages/usages", packageId=str(package.id))

    assert [item["minutes"] for item in items] == [45]


async def test_package_of_another_member_is_hidden(member, other_member):
    package = await create_package(other_member)
    await create_closed_session(other_member)

    assert (await member.get(f"/packages/{package.id}")).status_code == 404
    assert await list_items(member, "/packages/usages", packageId=str(package.id)) == []

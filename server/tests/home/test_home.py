from datetime import timedelta

import pytest

from tests.support.packages import create_package
from tests.support.reservations import create_reservation
from tests.support.time import TODAY, build_timestamp


async def get_home(user):
    return (await user.get("/me/home")).json()


async def test_hours_sum_only_valid_packages(member):
    await create_package(member, total_minutes=600, used_minutes=100)
    await create_package(member, total_minutes=120)
    await create_package(member, valid_until=TODAY - timedelta(days=1))

    assert (await get_home(member))["hours"]["remainingMinutes"] == 620


async def test_hours_are_null_without_a_package(member):
    assert (await get_home(member))["hours"] is None


async def test_home_lists_only_todays_reservations(member, room):
    await create_reservation(member, room, title="today")
    await create_reservation(member, room, title="tomorrow", day_offset=1)

    assert [item["title"] for item in (await get_home(member))["todayReservations"]] == ["today"]


@pytest.mark.parametrize(("now", "expected_count"), [("09:10", 1), ("09:40", 0), ("19:40", 0)])
async def test_free_room_count_refers_to_the_next_slot(member, room, clock, now, expected_count):
    await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp(now)

    assert (await get_home(member))["freeRoomCount"] == expected_count

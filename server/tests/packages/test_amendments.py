import asyncio

import pytest

from mezanino.audit.models import AuditEntry
from mezanino.checkins.jobs import auto_close_check_in_sessions
from tests.support.charges import list_charge_amounts
from tests.support.checkins import check_in_at, set_clock
from tests.support.database import fetch_rows
from tests.support.packages import create_package
from tests.support.reservations import cancel_reservation, create_reservation
from tests.support.responses import count_statuses, get_refusal, list_items


@pytest.mark.parametrize(
    ("price_cents", "expected_amounts"), [(35000, [3000]), (32000, []), (0, [-32000])]
)
async def test_repricing_appends_the_difference(
    admin, member, runtime, price_cents, expected_amounts
):
    package = await create_package(member, price_cents=32000)

    await admin.patch(f"/packages/{package.id}", json={"priceCents": price_cents})

    assert await list_charge_amounts(runtime) == expected_amounts


@pytest.mark.parametrize(
    ("total_minutes", "expected_outcome"), [(120, (200, None)), (119, (409, "total_below_used"))]
)
async def test_total_cannot_drop_below_used_minutes(admin, member, total_minutes, expected_outcome):
    package = await create_package(member, used_minutes=120)

    response = await admin.patch(f"/packages/{package.id}", json={"totalMinutes": total_minutes})

    assert get_refusal(response) == expected_outcome


async def test_repeated_change_is_audited_once_with_previous_values(admin, member, runtime):
    package = await create_package(member, total_minutes=600)

    for _ in range(2):
        await admin.patch(f"/packages/{package.id}", json={"totalMinutes": 720})

    (entry,) = await fetch_rows(runtime, AuditEntry, actor_id=admin.actor.id)
    assert entry.descriptions["en"] == (
        "Changed a package from 10 h for R$\xa00,00 until 11 February 2027 "
        "to 12 h for R$\xa00,00 until 11 February 2027"
    )


async def test_simultaneous_deletions_credit_the_price_once(admin, member, runtime):
    package = await create_package(member, price_cents=32000)

    responses = await asyncio.gather(*(admin.delete(f"/packages/{package.id}") for _ in range(2)))

    assert count_statuses(responses) == {200: 1, 404: 1}
    assert await list_charge_amounts(runtime) == [-32000]


async def test_used_package_cannot_be_deleted(admin, member):
    package = await create_package(member, used_minutes=15)

    assert get_refusal(await admin.delete(f"/packages/{package.id}")) == (409, "package_used")


async def test_package_whose_minutes_were_returned_can_be_deleted(admin, member, room):
    package = await create_package(member)
    await cancel_reservation(member, await create_reservation(member, room))

    await admin.delete(f"/packages/{package.id}")

    assert await list_items(member, "/packages") == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_staff_cannot_change_a_package(staff, member, method):
    package = await create_package(member)

    assert (await staff.request(method, f"/packages/{package.id}", json={})).status_code == 403


@pytest.fixture
async def overdue_session(member, runtime):
    """A session from 18:00 to yesterday's closing time, which the job has not closed yet."""
    await check_in_at(member, "18:00")
    set_clock(runtime, "07:00", day_offset=1)


@pytest.mark.usefixtures("overdue_session")
async def test_package_sold_before_a_late_job_does_not_cover_an_ended_session(
    admin, member, runtime
):
    body = {"memberId": member.id, "totalMinutes": 600, "validUntil": "2027-02-28"}

    await admin.post("/packages", json=body)

    await auto_close_check_in_sessions(runtime)
    assert await list_charge_amounts(runtime) == [0, 4000]


@pytest.mark.usefixtures("overdue_session")
@pytest.mark.parametrize(
    ("method", "expected_code"), [("PATCH", "total_below_used"), ("DELETE", "package_used")]
)
async def test_ended_session_keeps_its_package_before_a_late_job(
    admin, member, method, expected_code
):
    package = await create_package(member)

    response = await admin.request(method, f"/packages/{package.id}", json={"totalMinutes": 60})

    assert get_refusal(response) == (409, expected_code)

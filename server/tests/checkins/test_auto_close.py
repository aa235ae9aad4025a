import pytest

from mezanino.charges.models import Charge
from mezanino.checkins.jobs import auto_close_check_in_sessions
from tests.support.charges import list_charge_amounts
from tests.support.checkins import check_in_at, check_out_at, create_flagged_session, set_clock
from tests.support.database import fetch_rows, update_office
from tests.support.packages import create_package, get_used_minutes
from tests.support.responses import list_items
from tests.support.time import TODAY, build_timestamp

CLOSING_TIME = build_timestamp("20:00").isoformat()
MIDNIGHT = build_timestamp("00:00", day_offset=1).isoformat()


@pytest.mark.parametrize(
    ("in_time", "closed_dates", "expected_out_at", "expected_minutes"),
    [
        ("06:00", [], CLOSING_TIME, 840),
        ("18:00", [], CLOSING_TIME, 120),
        ("19:59", [], CLOSING_TIME, 15),
        ("20:00", [], MIDNIGHT, 240),
        ("18:00", [TODAY], MIDNIGHT, 360),
    ],
)
async def test_late_job_ends_the_session_at_its_automatic_closing_time(
    member, runtime, in_time, closed_dates, expected_out_at, expected_minutes
):
    await update_office(runtime, closed_dates=closed_dates)

    session = await create_flagged_session(member, in_time)

    assert (session["outAt"], session["minutes"]) == (expected_out_at, expected_minutes)


@pytest.mark.parametrize(("job_time", "is_flagged"), [("19:59:59", False), ("20:00", True)])
async def test_job_flags_a_session_from_closing_time_on(member, runtime, job_time, is_flagged):
    await check_in_at(member, "18:00")
    set_clock(runtime, job_time)

    await auto_close_check_in_sessions(runtime)

    (session,) = await list_items(member, "/sessions")
    assert (session["outAt"] is not None, session["isFlagged"]) == (is_flagged, is_flagged)


async def test_checkout_before_a_late_job_ends_at_closing_time(member):
    await check_in_at(member, "18:00")

    session = await check_out_at(member, "22:30")

    assert (session["outAt"], session["isFlagged"]) == (CLOSING_TIME, True)


async def test_check_in_before_a_late_job_closes_the_previous_session(member, runtime):
    await check_in_at(member, "18:00")

    await check_in_at(member, "08:00", day_offset=1)

    assert await list_charge_amounts(runtime) == [4000]


async def test_member_is_not_checked_in_after_closing_time(member, runtime):
    await check_in_at(member, "18:00")
    set_clock(runtime, "20:00")

    assert (await member.get("/sessions/current")).json()["session"] is None


async def test_package_validity_follows_the_check_in_date(member, runtime):
    package = await create_package(member, valid_until=TODAY)

    await create_flagged_session(member, "23:00")

    assert await get_used_minutes(runtime, package) == 60


async def test_charge_is_dated_at_the_check_in(member, runtime):
    await create_flagged_session(member, "23:00")

    (charge,) = await fetch_rows(runtime, Charge)
    assert charge.occurred_at == build_timestamp("23:00")

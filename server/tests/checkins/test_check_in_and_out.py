from datetime import timedelta

import pytest

from mezanino.audit.models import AuditEntry
from mezanino.members.models import Member
from tests.support.charges import list_charge_amounts
from tests.support.checkins import check_in_at, check_out_at, create_closed_session, set_clock
from tests.support.database import fetch_rows, update_office, update_row
from tests.support.packages import create_package, get_used_minutes
from tests.support.reservations import create_reservation
from tests.support.responses import get_refusal, list_items
from tests.support.time import DEFAULT_NOW, TODAY, build_timestamp


@pytest.mark.parametrize(
    ("out_time", "expected_minutes"),
    [("09:00", 0), ("09:00:01", 15), ("09:15", 15), ("09:15:01", 30), ("10:07", 75)],
)
async def test_checkout_rounds_duration_up_to_15_minutes(
    member, runtime, out_time, expected_minutes
):
    package = await create_package(member)

    session = await create_closed_session(member, "09:00", out_time)

    assert session["minutes"] == expected_minutes
    assert await get_used_minutes(runtime, package) == expected_minutes
    assert await list_charge_amounts(runtime) == []


@pytest.mark.parametrize(
    ("out_time", "expected_used_minutes", "expected_amounts"),
    [("09:30", [30, 0], []), ("10:07", [30, 45], []), ("11:00", [30, 60], [1000])],
)
async def test_minutes_come_from_the_oldest_package_then_the_next_then_pay_per_use(
    member, runtime, out_time, expected_used_minutes, expected_amounts
):
    newer = await create_package(member, total_minutes=60, valid_until=TODAY)
    older = await create_package(
        member, total_minutes=30, created_at=DEFAULT_NOW - timedelta(days=1)
    )

    session = await create_closed_session(member, "09:00", out_time)

    used_minutes = [await get_used_minutes(runtime, package) for package in (older, newer)]
    assert used_minutes == expected_used_minutes
    assert await list_charge_amounts(runtime) == expected_amounts
    assert session["packageId"] == str(older.id)


async def test_expired_package_is_not_used(member, runtime):
    await create_package(member, valid_until=TODAY - timedelta(days=1))

    await create_closed_session(member, "09:00", "10:00")

    assert await list_charge_amounts(runtime) == [2000]


async def test_pay_per_use_keeps_the_price_at_check_in_and_rounds_half_up(member, runtime):
    await update_office(runtime, pay_per_use_hourly_price_cents=4555)
    await check_in_at(member, "09:00")
    await update_office(runtime, pay_per_use_hourly_price_cents=9000)

    await check_out_at(member, "09:30")

    assert await list_charge_amounts(runtime) == [2278]


async def test_session_that_overlaps_an_own_reservation_counts_in_full(member, room):
    await create_reservation(member, room, "10:00", "11:00")

    session = await create_closed_session(member, "09:00", "12:00")

    assert session["minutes"] == 180


async def test_checkout_with_a_clock_before_the_check_in_costs_nothing(member):
    session = await create_closed_session(member, "09:00", "08:40")

    assert (session["outAt"], session["minutes"]) == (session["inAt"], 0)


async def test_second_check_in_is_refused(member):
    await check_in_at(member, "09:00")

    assert get_refusal(await member.post("/sessions/checkin")) == (409, "already_checked_in")


async def test_checkout_without_an_open_session_is_refused(member):
    assert get_refusal(await member.post("/sessions/checkout")) == (409, "not_checked_in")


async def test_retried_checkout_returns_the_first_result(member, runtime):
    await check_in_at(member, "09:00")
    headers = {"Idempotency-Key": "checkout"}
    set_clock(runtime, "10:00")
    first_response = await member.post("/sessions/checkout", headers=headers)

    response = await member.post("/sessions/checkout", headers=headers)

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_status_quotes_a_checkout_until_the_next_billing_step(member, runtime):
    await create_package(member, total_minutes=60)
    await check_in_at(member, "09:00")
    set_clock(runtime, "10:07")

    status = (await member.get("/sessions/current")).json()

    assert status["remainingPackageMinutes"] == 0
    assert status["quote"] == {
        "minutes": 75,
        "packageMinutes": 60,
        "payPerUseMinutes": 15,
        "priceCents": 500,
        "expiresAt": build_timestamp("10:15").isoformat(),
    }


async def test_history_lists_only_own_sessions_newest_first(member, other_member):
    first_session = await create_closed_session(member, "09:00", "10:00")
    await create_closed_session(other_member, "10:00", "11:00")
    second_session = await check_in_at(member, "14:00")

    items = await list_items(member, "/sessions")

    assert [item["id"] for item in items] == [second_session["id"], first_session["id"]]


async def test_staff_check_in_and_out_for_a_member_is_audited(staff, member, runtime):
    await check_in_at(staff, "09:00", memberId=member.id)
    await check_out_at(staff, "10:00", memberId=member.id)

    entries = await fetch_rows(
        runtime, AuditEntry, actor_id=staff.actor.id, member_id=member.actor.id
    )

    assert {entry.action for entry in entries} == {"session.opened", "session.closed"}


async def test_deactivated_member_cannot_be_checked_in(staff, member, runtime):
    await update_row(runtime, Member, member.actor.id, active=False)

    response = await staff.post("/sessions/checkin", json={"memberId": member.id})

    assert get_refusal(response) == (409, "member_inactive")

import pytest

from mezanino.audit.models import AuditEntry
from tests.support.charges import list_charge_amounts
from tests.support.checkins import (
    check_in_at,
    correct_session,
    create_closed_session,
    create_flagged_session,
)
from tests.support.database import fetch_rows, update_office
from tests.support.packages import create_package, get_used_minutes
from tests.support.responses import get_refusal, list_items
from tests.support.time import build_timestamp


@pytest.mark.parametrize("group", ["present", "departed", "flagged"])
async def test_attendance_lists_one_group(staff, member, other_member, group):
    sessions = {"flagged": await create_flagged_session(member)}
    await create_closed_session(member, day_offset=4)
    sessions["departed"] = await create_closed_session(member, day_offset=5)
    sessions["present"] = await check_in_at(other_member, "11:00", day_offset=5)

    items = await list_items(staff, "/sessions/attendance", group=group)

    assert [item["id"] for item in items] == [sessions[group]["id"]]


async def test_confirmation_lowers_the_unconfirmed_count(staff, member, other_member):
    await create_flagged_session(member)
    await check_in_at(other_member, "09:00", day_offset=1)
    session = await check_in_at(member, "09:00", day_offset=1)

    await staff.post(f"/sessions/{session['id']}/confirm")

    counts = (await staff.get("/sessions/counts")).json()
    assert counts == {"presentCount": 2, "unconfirmedCount": 1, "flaggedCount": 1}


async def test_acceptance_clears_the_flag_and_keeps_the_charge(staff, member, runtime):
    session = await create_flagged_session(member, "18:00")

    await staff.post(f"/sessions/{session['id']}/accept")

    assert await list_items(staff, "/sessions/attendance", group="flagged") == []
    assert await list_charge_amounts(runtime) == [4000]


@pytest.mark.parametrize(
    ("out_time", "expected_amounts", "expected_used_minutes"),
    [
        ("20:00", [2000], [30, 30]),
        ("19:50", [2000], [30, 30]),
        ("19:30", [-1000, 2000], [30, 30]),
        ("18:40", [-2000, 2000], [30, 15]),
        ("18:00", [-2000, 2000], [0, 0]),
    ],
)
async def test_correction_credits_pay_per_use_first_then_returns_package_minutes(
    staff, member, runtime, out_time, expected_amounts, expected_used_minutes
):
    packages = [await create_package(member, total_minutes=30) for _ in range(2)]
    session = await create_flagged_session(member, "18:00")

    response = await correct_session(staff, session, out_time)

    assert response.json()["isFlagged"] is False
    assert await list_charge_amounts(runtime) == expected_amounts
    assert [await get_used_minutes(runtime, item) for item in packages] == expected_used_minutes


async def test_corrected_total_is_rounded_once(staff, member, runtime):
    await update_office(runtime, pay_per_use_hourly_price_cents=4555)
    session = await create_flagged_session(member, "19:00")

    await correct_session(staff, session, "19:30")

    assert sum(await list_charge_amounts(runtime)) == 2278


async def test_correction_quote_changes_nothing(staff, member, runtime):
    await create_package(member, total_minutes=60)
    session = await create_flagged_session(member, "18:00")
    params = {"outAt": build_timestamp("18:30").isoformat()}

    quote = (await staff.get(f"/sessions/{session['id']}/quote", params=params)).json()

    assert (quote["creditedCents"], quote["returnedMinutes"]) == (2000, 30)
    assert await list_charge_amounts(runtime) == [2000]


async def test_correction_is_audited(staff, member, runtime):
    session = await create_flagged_session(member, "18:00")

    await correct_session(staff, session, "19:00")

    (entry,) = await fetch_rows(runtime, AuditEntry, actor_id=staff.actor.id)
    assert "12 January 2027 to 19:00, crediting R$\xa020,00" in entry.descriptions["en"]


@pytest.mark.parametrize("out_time", ["17:59", "20:01"])
async def test_correction_outside_the_session_is_refused(staff, member, out_time):
    session = await create_flagged_session(member, "18:00")

    response = await correct_session(staff, session, out_time)

    assert get_refusal(response) == (422, "correction_out_of_range")


async def test_session_that_the_member_closed_cannot_be_corrected(staff, member):
    session = await create_closed_session(member, "09:00", "10:00")

    response = await correct_session(staff, session, "09:30")

    assert get_refusal(response) == (409, "session_not_auto_closed")


async def test_member_cannot_correct_an_own_session(member):
    session = await create_flagged_session(member, "18:00")

    assert (await correct_session(member, session, "18:15")).status_code == 403

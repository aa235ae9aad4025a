import asyncio
from collections import Counter
from contextlib import AsyncExitStack

import pytest

from mezanino.checkins.jobs import auto_close_check_in_sessions
from tests.support.charges import list_charge_amounts
from tests.support.checkins import (
    check_in_at,
    correct_session,
    create_flagged_session,
    list_minute_violations,
    set_clock,
)
from tests.support.packages import create_package, get_used_minutes
from tests.support.reservations import post_reservation
from tests.support.responses import get_refusal, list_items

REQUEST_COUNT = 4


@pytest.fixture(autouse=True)
async def fill_connection_pool(runtime):
    """Without idle connections, one request finishes while the others are still connecting."""
    async with AsyncExitStack() as stack:
        for _ in range(REQUEST_COUNT):
            await stack.enter_async_context(runtime.engine.connect())


async def post_concurrently(user, path):
    """Return the number of responses with each status and error code."""
    responses = await asyncio.gather(*(user.post(path) for _ in range(REQUEST_COUNT)))
    return Counter(map(get_refusal, responses))


async def test_simultaneous_check_ins_open_one_session(member):
    outcomes = await post_concurrently(member, "/sessions/checkin")

    assert outcomes == {(201, None): 1, (409, "already_checked_in"): REQUEST_COUNT - 1}


async def test_simultaneous_checkouts_charge_once(member, runtime):
    await check_in_at(member, "09:00")
    set_clock(runtime, "10:00")

    outcomes = await post_concurrently(member, "/sessions/checkout")

    assert outcomes == {(200, None): 1, (409, "not_checked_in"): REQUEST_COUNT - 1}
    assert await list_charge_amounts(runtime) == [2000]


async def test_checkout_against_closing_jobs_charges_once(member, runtime):
    package = await create_package(member, total_minutes=60)
    await check_in_at(member, "18:00")
    set_clock(runtime, "20:00")

    response, *_ = await asyncio.gather(
        member.post("/sessions/checkout"),
        auto_close_check_in_sessions(runtime),
        auto_close_check_in_sessions(runtime),
    )

    assert response.status_code in (200, 409)
    assert await list_charge_amounts(runtime) == [2000]
    assert await get_used_minutes(runtime, package) == 60


async def test_closing_job_leaves_a_simultaneous_check_in_open(member, runtime):
    await check_in_at(member, "18:00")
    set_clock(runtime, "08:00", day_offset=1)

    await asyncio.gather(member.post("/sessions/checkin"), auto_close_check_in_sessions(runtime))

    assert [item["minutes"] for item in await list_items(member, "/sessions")] == [None, 120]


async def test_simultaneous_corrections_credit_once(staff, admin, member, runtime):
    session = await create_flagged_session(member, "18:00")

    await asyncio.gather(*(correct_session(user, session, "19:00") for user in (staff, admin)))

    assert await list_charge_amounts(runtime) == [-2000, 4000]


async def test_checkout_against_a_reservation_does_not_overdraw(member, room, runtime):
    await create_package(member, total_minutes=60)
    await check_in_at(member, "08:00")
    set_clock(runtime, "09:00")

    responses = await asyncio.gather(
        member.post("/sessions/checkout"), post_reservation(member, room, "14:00", "15:00")
    )

    assert [response.json()["priceCents"] for response in responses] in ([0, 9000], [2000, 0])
    assert await list_minute_violations(runtime) == []

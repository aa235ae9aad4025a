import asyncio

import pytest

from mezanino.charges.models import Charge
from mezanino.reservations.jobs import complete_reservations
from tests.support.charges import list_charge_amounts
from tests.support.database import fetch_rows, update_office
from tests.support.invoices import get_statement
from tests.support.packages import create_package
from tests.support.reservations import cancel_reservation, create_reservation
from tests.support.time import build_timestamp


@pytest.mark.parametrize(("now", "expected_amounts"), [("10:59", []), ("11:00", [9000])])
async def test_reservation_is_charged_at_its_end(
    member, room, runtime, clock, now, expected_amounts
):
    await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp(now)

    await complete_reservations(runtime)

    assert await list_charge_amounts(runtime) == expected_amounts


async def test_late_job_dates_the_charge_at_the_reservation_end(member, room, runtime, clock):
    await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp("09:00", day_offset=40)

    await complete_reservations(runtime)

    (charge,) = await fetch_rows(runtime, Charge)
    assert charge.occurred_at == build_timestamp("11:00")


async def test_reservation_that_ends_with_the_month_is_charged_in_it(member, room, runtime, clock):
    sundays = [{"weekday": 6, "opens_at": "08:00", "closes_at": "24:00"}]
    await update_office(runtime, opening_hours=sundays)
    interval = {"start": "2027-01-31T23:00:00-03:00", "end": "2027-02-01T00:00:00-03:00"}
    await member.post("/reservations", json={"roomId": str(room.id), **interval})
    clock.fixed_now = build_timestamp("09:00", day_offset=20)

    await complete_reservations(runtime)

    assert (await get_statement(member, "2027-01"))["totalCents"] == 9000


async def test_covered_reservation_is_charged_zero(member, room, runtime, clock):
    await create_package(member)
    await create_reservation(member, room)
    clock.fixed_now = build_timestamp("12:00")

    await complete_reservations(runtime)

    assert await list_charge_amounts(runtime) == [0]


async def test_cancelled_reservation_is_not_charged(member, room, runtime, clock):
    await cancel_reservation(member, await create_reservation(member, room))
    clock.fixed_now = build_timestamp("12:00")

    await complete_reservations(runtime)

    assert await list_charge_amounts(runtime) == []


async def test_concurrent_jobs_charge_once(member, room, runtime, clock):
    await create_reservation(member, room)
    clock.fixed_now = build_timestamp("12:00")

    await asyncio.gather(*(complete_reservations(runtime) for _ in range(3)))

    assert await list_charge_amounts(runtime) == [9000]

from datetime import timedelta

import pytest

from tests.support.packages import create_package, get_used_minutes
from tests.support.reservations import (
    build_interval,
    create_reservation,
    create_room,
    post_reservation,
)
from tests.support.responses import get_refusal
from tests.support.time import DEFAULT_NOW, TODAY


async def get_quote(user, room, start, end, **params):
    params |= {"roomId": str(room.id), **build_interval(start, end)}
    return (await user.get("/reservations/quote", params=params)).json()


@pytest.mark.parametrize(
    ("hourly_price", "end", "expected_cents"),
    [(9000, "11:30", 13500), (4555, "10:30", 2278), (4555, "11:30", 6833), (1, "10:30", 1)],
)
async def test_price_rounds_half_up_once(member, runtime, hourly_price, end, expected_cents):
    room = await create_room(runtime, hourly_price=hourly_price)

    assert (await create_reservation(member, room, "10:00", end))["priceCents"] == expected_cents


async def test_package_covers_the_reservation(member, room, runtime):
    package = await create_package(member)

    reservation = await create_reservation(member, room)

    assert (reservation["priceCents"], await get_used_minutes(runtime, package)) == (0, 60)


async def test_oldest_package_with_enough_minutes_is_used(member, room):
    await create_package(member)
    expected_package = await create_package(member, created_at=DEFAULT_NOW - timedelta(days=1))
    await create_package(member, total_minutes=30, created_at=DEFAULT_NOW - timedelta(days=2))

    assert (await create_reservation(member, room))["packageId"] == str(expected_package.id)


async def test_reservation_is_not_split_across_packages(member, room):
    await create_package(member, total_minutes=30)
    await create_package(member, total_minutes=30)

    assert (await create_reservation(member, room))["priceCents"] == 9000


@pytest.mark.parametrize(("day_offset", "expected_cents"), [(0, 0), (1, 9000)])
async def test_package_must_be_valid_on_the_reservation_date(
    member, room, day_offset, expected_cents
):
    await create_package(member, valid_until=TODAY)

    reservation = await create_reservation(member, room, day_offset=day_offset)

    assert reservation["priceCents"] == expected_cents


async def test_ineligible_room_is_priced_despite_a_package(member, runtime):
    await create_package(member)
    room = await create_room(runtime, package_eligible=False)

    assert (await create_reservation(member, room))["priceCents"] == 9000


async def test_unexpected_price_is_refused_with_a_new_quote(member, room):
    response = await post_reservation(member, room, expectedPriceCents=0)

    assert get_refusal(response) == (409, "price_changed")
    assert response.json()["quote"]["priceCents"] == 9000


async def test_quote_gives_the_balance_after_the_reservation(member, room):
    await create_package(member, total_minutes=600)

    assert (await get_quote(member, room, "10:00", "11:30"))["packageRemainingMinutes"] == 510


async def test_quote_of_a_move_counts_the_released_minutes(member, room):
    await create_package(member, total_minutes=60)
    reservation = await create_reservation(member, room)

    quote = await get_quote(member, room, "14:00", "15:00", reservationId=reservation["id"])

    assert (quote["priceCents"], quote["packageRemainingMinutes"]) == (0, 0)

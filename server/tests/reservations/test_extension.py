import pytest

from tests.support.reservations import build_interval, create_reservation
from tests.support.time import build_timestamp


async def find_offer_at(user, time_of_day):
    user.runtime.services.clock.fixed_now = build_timestamp(time_of_day)
    return (await user.get("/me/home")).json()["extensionOffer"]


async def test_offer_is_the_next_30_minutes_with_their_price(member, room):
    await create_reservation(member, room, "10:00", "11:00")

    offer = await find_offer_at(member, "10:40")

    assert {"start": offer["start"], "end": offer["end"]} == build_interval("11:00", "11:30")
    assert offer["quote"]["priceCents"] == 4500


@pytest.mark.parametrize(
    ("now", "is_expected"), [("09:59", False), ("10:00", True), ("10:59", True), ("11:00", False)]
)
async def test_offer_exists_only_during_the_reservation(member, room, now, is_expected):
    await create_reservation(member, room, "10:00", "11:00")

    assert bool(await find_offer_at(member, now)) is is_expected


async def test_offer_follows_an_earlier_extension(member, room):
    await create_reservation(member, room, "10:00", "11:00")
    await create_reservation(member, room, "11:00", "11:30")

    assert (await find_offer_at(member, "10:40"))["start"] == build_timestamp("11:30").isoformat()


async def test_taken_slot_is_not_offered(member, other_member, room):
    await create_reservation(member, room, "10:00", "11:00")
    await create_reservation(other_member, room, "11:00", "12:00")

    assert await find_offer_at(member, "10:40") is None


async def test_slot_after_closing_is_not_offered(member, room):
    await create_reservation(member, room, "19:00", "20:00")

    assert await find_offer_at(member, "19:40") is None

import pytest

from mezanino.office.context import open_context
from mezanino.reservations.extension import find_extension_offer
from mezanino.reservations.queries import list_member_reservations
from mezanino.reservations.schemas import Period, ReservationQuery
from tests.support.reservations import create_reservation
from tests.support.time import TODAY, build_timestamp


async def find_offer_at(user, time_of_day):
    user.runtime.services.clock.fixed_now = build_timestamp(time_of_day)
    query = ReservationQuery(period=Period.UPCOMING, date=TODAY)
    async with open_context(user.runtime) as context:
        page = await list_member_reservations(context, member_id=user.actor.id, query=query)
        return await find_extension_offer(context, today_reservations=page.items)


async def test_offer_is_the_next_30_minutes_with_their_price(member, room):
    await create_reservation(member, room, "10:00", "11:00")

    offer = await find_offer_at(member, "10:40")

    assert (offer.start, offer.end) == (build_timestamp("11:00"), build_timestamp("11:30"))
    assert offer.quote.price_cents == 4500


@pytest.mark.parametrize(
    ("now", "is_expected"), [("09:59", False), ("10:00", True), ("10:59", True), ("11:00", False)]
)
async def test_offer_exists_only_during_the_reservation(member, room, now, is_expected):
    await create_reservation(member, room, "10:00", "11:00")

    assert bool(await find_offer_at(member, now)) is is_expected


async def test_offer_follows_an_earlier_extension(member, room):
    await create_reservation(member, room, "10:00", "11:00")
    await create_reservation(member, room, "11:00", "11:30")

    assert (await find_offer_at(member, "10:40")).start == build_timestamp("11:30")


async def test_taken_slot_is_not_offered(member, other_member, room):
    await create_reservation(member, room, "10:00", "11:00")
    await create_reservation(other_member, room, "11:00", "12:00")

    assert await find_offer_at(member, "10:40") is None


async def test_slot_after_closing_is_not_offered(member, room):
    await create_reservation(member, room, "19:00", "20:00")

    assert await find_offer_at(member, "19:40") is None

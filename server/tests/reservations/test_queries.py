from base64 import urlsafe_b64decode

import pytest

from tests.support.database import update_office
from tests.support.reservations import build_interval, cancel_reservation, create_reservation
from tests.support.responses import list_items
from tests.support.time import TODAY, build_timestamp


async def get_availability(user):
    return (await user.get("/availability", params={"date": str(TODAY)})).json()


async def test_availability_shows_only_the_times_of_another_members_slot(
    member, other_member, room
):
    await create_reservation(other_member, room, "10:00", "11:00")

    (room_availability,) = (await get_availability(member))["rooms"]

    assert room_availability["takenSlots"] == [build_interval("10:00", "11:00")]


async def test_availability_identifies_own_reservations(member, room):
    reservation = await create_reservation(member, room)

    (room_availability,) = (await get_availability(member))["rooms"]

    assert room_availability["ownSlots"][0]["reservationId"] == reservation["id"]


async def test_availability_has_no_opening_hours_on_a_closed_date(member, runtime):
    await update_office(runtime, closed_dates=[TODAY])

    assert (await get_availability(member))["opensAt"] is None


async def test_room_day_shows_only_the_times_of_another_members_slot(member, other_member, room):
    await create_reservation(other_member, room, "10:00", "11:00")

    items = await list_items(member, "/reservations", roomId=str(room.id), date=str(TODAY))

    assert items == [build_interval("10:00", "11:00")]


async def test_room_day_cursor_hides_another_members_reservation_id(member, other_member, room):
    reservation = await create_reservation(other_member, room, "10:00", "11:00")
    await create_reservation(other_member, room, "11:00", "12:00")

    response = await member.get("/reservations", params={"roomId": str(room.id), "limit": 1})

    assert reservation["id"] not in urlsafe_b64decode(response.json()["nextCursor"]).decode()


@pytest.mark.parametrize(
    ("period", "expected_titles"),
    [("upcoming", ["ongoing", "future"]), ("past", ["cancelled", "ended"])],
)
async def test_period_selects_and_orders_reservations(member, room, clock, period, expected_titles):
    await create_reservation(member, room, "08:00", "09:00", title="ended")
    await create_reservation(member, room, "14:00", "15:00", title="future")
    await create_reservation(member, room, "10:00", "11:00", title="ongoing")
    cancelled = await create_reservation(member, room, "16:00", "17:00", title="cancelled")
    await cancel_reservation(member, cancelled)
    clock.fixed_now = build_timestamp("10:30")

    items = await list_items(member, "/reservations", period=period)

    assert [item["title"] for item in items] == expected_titles


async def test_cursor_continues_after_the_first_page(member, room):
    for day_offset in range(3):
        await create_reservation(member, room, day_offset=day_offset, title=str(day_offset))
    first_page = (await member.get("/reservations", params={"limit": 2})).json()

    items = await list_items(member, "/reservations", cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"] + items] == ["2", "1", "0"]

import pytest

from mezanino.rooms.models import Room
from tests.support.charges import list_charge_amounts
from tests.support.database import update_row
from tests.support.packages import create_package, get_used_minutes
from tests.support.reservations import (
    cancel_reservation,
    create_reservation,
    create_room,
    move_reservation,
)
from tests.support.responses import get_refusal
from tests.support.time import build_timestamp


async def test_move_does_not_overlap_with_itself(member, room):
    reservation = await create_reservation(member, room, "10:00", "11:00")

    response = await move_reservation(member, reservation, "10:30", "11:30")

    assert response.json()["state"] == "changed"


async def test_refused_move_leaves_the_original_intact(member, other_member, room, runtime):
    package = await create_package(member)
    reservation = await create_reservation(member, room, "10:00", "11:00")
    await create_reservation(other_member, room, "14:00", "15:00")

    response = await move_reservation(member, reservation, "13:00", "15:00")

    assert get_refusal(response) == (409, "slot_taken")
    assert (await member.get(f"/reservations/{reservation['id']}")).json() == reservation
    assert await get_used_minutes(runtime, package) == 60


async def test_longer_reservation_reallocates_package_minutes(member, room, runtime):
    package = await create_package(member, total_minutes=90)
    reservation = await create_reservation(member, room, "10:00", "11:00")

    await move_reservation(member, reservation, "10:00", "11:30")

    assert await get_used_minutes(runtime, package) == 90


async def test_move_beyond_the_package_returns_its_minutes_and_is_priced(member, room, runtime):
    package = await create_package(member, total_minutes=60)
    reservation = await create_reservation(member, room, "10:00", "11:00")

    response = await move_reservation(member, reservation, "10:00", "12:00")

    assert (response.json()["priceCents"], await get_used_minutes(runtime, package)) == (18000, 0)


async def test_move_to_another_room_takes_its_price(member, room, runtime):
    reservation = await create_reservation(member, room)
    new_room = await create_room(runtime, name="Jatobá", hourly_price=5500)

    response = await move_reservation(
        member, reservation, "10:00", "11:00", roomId=str(new_room.id)
    )

    assert response.json()["priceCents"] == 5500


async def test_title_change_does_not_reprice(member, room, runtime):
    reservation = await create_reservation(member, room)
    await update_row(runtime, Room, room.id, hourly_price=20000)

    response = await move_reservation(member, reservation, "10:00", "11:00", title="Review")

    assert (response.json()["title"], response.json()["priceCents"]) == ("Review", 9000)


async def test_cost_stays_due_after_a_late_move_to_a_distant_day(member, room, runtime, clock):
    reservation = await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp("09:00")
    await move_reservation(member, reservation, "10:00", "11:00", day_offset=7)
    await move_reservation(member, reservation, "10:00", "10:30", day_offset=14)

    await cancel_reservation(member, reservation)

    assert await list_charge_amounts(runtime) == [4500]


@pytest.mark.parametrize(
    ("moved_at", "expected_outcome"),
    [("08:00", (200, None)), ("08:00:01", (409, "late_change_applies"))],
)
async def test_expect_no_late_change_is_refused_once_free_cancellation_ends(
    member, room, clock, moved_at, expected_outcome
):
    reservation = await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp(moved_at)

    response = await move_reservation(
        member, reservation, "10:00", "11:00", day_offset=7, expectNoLateChange=True
    )

    assert get_refusal(response) == expected_outcome


async def test_started_reservation_cannot_be_changed(member, room, clock):
    reservation = await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp("10:00")

    response = await move_reservation(member, reservation, "14:00", "15:00")

    assert get_refusal(response) == (409, "reservation_started")


async def test_cancelled_reservation_cannot_be_changed(member, room):
    reservation = await create_reservation(member, room)
    await cancel_reservation(member, reservation)

    response = await move_reservation(member, reservation, "14:00", "15:00")

    assert get_refusal(response) == (409, "reservation_cancelled")


async def test_saving_without_a_change_keeps_the_reservation(member, room):
    reservation = await create_reservation(member, room, "10:00", "11:00")

    response = await move_reservation(member, reservation, "10:00", "11:00")

    assert response.json() == reservation

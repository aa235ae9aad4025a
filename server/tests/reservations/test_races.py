import asyncio
from collections import Counter

from tests.support.members import create_user
from tests.support.packages import create_package, get_used_minutes
from tests.support.reservations import (
    cancel_reservation,
    create_reservation,
    create_room,
    move_reservation,
    post_reservation,
)
from tests.support.responses import count_statuses


async def test_50_simultaneous_requests_for_one_slot_give_one_reservation(app, room):
    users = [await create_user(app) for _ in range(50)]

    responses = await asyncio.gather(*(post_reservation(user, room) for user in users))

    outcomes = Counter((item.status_code, item.json().get("message")) for item in responses)
    assert outcomes == {(201, None): 1, (409, "Slot just taken"): 49}


async def test_simultaneous_reservations_in_different_rooms_do_not_overdraw(member, runtime):
    package = await create_package(member, total_minutes=120)
    rooms = [await create_room(runtime, name=f"Room {index}") for index in range(8)]

    reservations = await asyncio.gather(*(create_reservation(member, room) for room in rooms))

    assert Counter(item["priceCents"] for item in reservations) == {0: 2, 9000: 6}
    assert await get_used_minutes(runtime, package) == 120


async def test_simultaneous_cancellations_return_minutes_once(member, room, runtime):
    package = await create_package(member)
    await create_reservation(member, room, "14:00", "16:00")
    reservation = await create_reservation(member, room, "10:00", "11:00")

    await asyncio.gather(*(cancel_reservation(member, reservation) for _ in range(4)))

    assert await get_used_minutes(runtime, package) == 120


async def test_opposite_moves_between_two_rooms_do_not_deadlock(member, other_member, runtime):
    first_room, second_room = [await create_room(runtime, name=name) for name in "AB"]
    first_reservation = await create_reservation(member, first_room)
    second_reservation = await create_reservation(other_member, second_room)

    responses = await asyncio.gather(
        move_reservation(member, first_reservation, "14:00", "15:00", roomId=str(second_room.id)),
        move_reservation(
            other_member, second_reservation, "14:00", "15:00", roomId=str(first_room.id)
        ),
    )

    assert count_statuses(responses) == {200: 2}

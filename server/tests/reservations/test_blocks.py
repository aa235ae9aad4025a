import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from mezanino.members.models import Member
from mezanino.reservations.models import Reservation
from mezanino.schedule import JOBS
from tests.support.charges import list_charge_amounts
from tests.support.database import delete_row, update_row
from tests.support.members import create_push_token
from tests.support.reservations import build_interval, create_reservation, post_reservation
from tests.support.responses import count_statuses, get_refusal, list_items
from tests.support.room_blocks import create_block, post_block
from tests.support.time import build_timestamp


async def test_member_sees_a_block_only_as_taken(member, staff, room):
    await create_block(staff, room, "10:00", "12:00")

    (room_availability,) = (await member.get("/availability")).json()["rooms"]

    assert room_availability["takenSlots"] == [build_interval("10:00", "12:00")]


async def test_room_day_shows_a_block_as_a_taken_slot(staff, room):
    await create_block(staff, room, "10:00", "12:00")

    items = await list_items(staff, "/reservations", roomId=str(room.id))

    assert items == [build_interval("10:00", "12:00")]


@pytest.mark.parametrize(
    ("day_offset", "start", "end", "expected_status"),
    [
        (0, "09:00", "10:00", 201),
        (45, "15:00", "15:30", 409),
        (89, "11:30", "12:00", 409),
        (89, "12:00", "13:00", 201),
    ],
)
async def test_long_block_takes_every_slot_until_its_end(
    member, staff, room, day_offset, start, end, expected_status
):
    await create_block(staff, room, "10:00", "12:00", end_day_offset=89)

    response = await post_reservation(member, room, start, end, day_offset=day_offset)

    assert response.status_code == expected_status


async def test_exclusion_constraint_covers_a_block(member, staff, room, runtime):
    await create_block(staff, room, "10:00", "12:00")
    reservation = await create_reservation(member, room, "09:00", "10:00")

    with pytest.raises(IntegrityError, match="ex_reservations_overlap"):
        await update_row(runtime, Reservation, reservation["id"], end=build_timestamp("10:30"))


@pytest.mark.parametrize("now", ["07:45", "09:50", "13:00"])
async def test_block_causes_no_charge_or_reminder(staff, room, runtime, fakes, now):
    await create_push_token(staff)
    await create_block(staff, room, "10:00", "12:00")
    fakes.clock.fixed_now = build_timestamp(now)

    for job in JOBS:
        await job.run(runtime)

    assert (await list_charge_amounts(runtime), fakes.push_sender.sent) == ([], [])


async def test_block_is_not_a_reservation_of_its_creator(staff, room):
    await create_block(staff, room)

    assert await list_items(staff, "/reservations") == []


async def test_block_survives_the_deletion_of_its_creator(staff, admin, room, runtime):
    block = await create_block(staff, room)

    await delete_row(runtime, Member, staff.id)

    assert await list_items(admin, "/room-blocks") == [block]
    assert get_refusal(await post_reservation(admin, room)) == (409, "slot_taken")


async def test_deleting_a_block_releases_its_slots(member, staff, room):
    block = await create_block(staff, room, end_day_offset=3)

    await staff.delete(f"/room-blocks/{block['id']}")

    assert (await post_reservation(member, room, day_offset=2)).status_code == 201


async def test_block_over_a_reservation_is_refused_naming_it(member, staff, room):
    await create_reservation(member, room, "15:00", "16:00", day_offset=1)

    response = await post_block(staff, room, end_day_offset=2)

    assert "Ana Souza has this room on 13 January 2027 at 15:00" in response.json()["message"]


async def test_block_over_a_block_is_refused(staff, room):
    await create_block(staff, room)

    assert get_refusal(await post_block(staff, room)) == (409, "block_overlaps_block")


async def test_simultaneous_block_and_reservation_give_one_of_them(member, staff, room):
    responses = await asyncio.gather(post_block(staff, room), post_reservation(member, room))

    assert count_statuses(responses) == {201: 1, 409: 1}


@pytest.mark.parametrize(
    ("start", "end", "end_day_offset", "expected_code"),
    [
        ("10:10", "12:00", 0, "off_step_time"),
        ("12:00", "12:00", 0, "invalid_block_end"),
        ("03:00", "05:00", 0, "invalid_block_end"),
        ("10:00", "10:30", 90, "block_too_long"),
    ],
)
async def test_invalid_interval_is_refused(staff, room, start, end, end_day_offset, expected_code):
    response = await post_block(staff, room, start, end, end_day_offset=end_day_offset)

    assert get_refusal(response) == (422, expected_code)

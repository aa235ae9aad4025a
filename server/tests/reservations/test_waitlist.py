from urllib.parse import urlencode

import pytest

from mezanino.reservations.jobs import delete_expired_waitlist_entries
from mezanino.reservations.waitlist.models import WaitlistEntry
from mezanino.reservations.waitlist.service import MAX_ENTRY_COUNT
from tests.support.database import fetch_rows
from tests.support.members import create_push_token
from tests.support.reservations import (
    build_slot,
    cancel_reservation,
    create_reservation,
    create_room,
    move_reservation,
)
from tests.support.responses import get_refusal, list_items
from tests.support.room_blocks import create_block
from tests.support.time import build_timestamp


async def post_entry(user, room, start="10:00", end="11:00", **options):
    return await user.post("/waitlist", json=build_slot(room, start, end, **options))


@pytest.fixture
async def reservation(other_member, room):
    return await create_reservation(other_member, room, "10:00", "11:00")


@pytest.fixture
async def entry(member, room, reservation):
    await create_push_token(member)
    return (await post_entry(member, room)).raise_for_status().json()


async def test_cancellation_sends_a_push_that_opens_the_filled_form(
    other_member, room, reservation, entry, fakes
):
    await cancel_reservation(other_member, reservation)

    (push,) = fakes.push_sender.sent
    assert (push.title, push.body) == (
        "Ipê is free",
        "12 January 2027, 10:00–11:00. Tap to book it.",
    )
    assert push.data["link"] == f"/book?{urlencode(build_slot(room, '10:00', '11:00'))}"


@pytest.mark.parametrize(
    ("start", "end", "expected_count"), [("10:30", "11:30", 0), ("11:00", "12:00", 1)]
)
async def test_move_notifies_only_if_the_whole_slot_is_free(
    other_member, reservation, entry, fakes, start, end, expected_count
):
    await move_reservation(other_member, reservation, start, end)

    assert len(fakes.push_sender.sent) == expected_count


async def test_move_to_another_room_notifies(other_member, reservation, entry, runtime, fakes):
    new_room = await create_room(runtime, name="Jatobá")

    await move_reservation(other_member, reservation, "10:00", "11:00", roomId=str(new_room.id))

    assert len(fakes.push_sender.sent) == 1


async def test_removing_a_block_notifies(member, staff, room, fakes):
    block = await create_block(staff, room)
    await create_push_token(member)
    await post_entry(member, room)

    await staff.delete(f"/room-blocks/{block['id']}")

    assert len(fakes.push_sender.sent) == 1


async def test_released_slot_is_listed_as_free(member, other_member, reservation, entry):
    await cancel_reservation(other_member, reservation)

    assert await list_items(member, "/waitlist") == [entry | {"isFree": True}]


async def test_booking_the_slot_ends_the_entry(member, other_member, room, reservation, entry):
    await cancel_reservation(other_member, reservation)

    await create_reservation(member, room)

    assert await list_items(member, "/waitlist") == []


async def test_own_cancellation_does_not_restore_the_entry(
    member, other_member, room, reservation, entry, fakes
):
    await cancel_reservation(other_member, reservation)
    fakes.clear_sent()

    await cancel_reservation(member, await create_reservation(member, room))

    assert (await list_items(member, "/waitlist"), fakes.push_sender.sent) == ([], [])


async def test_removed_entry_is_not_notified(member, other_member, reservation, entry, fakes):
    await member.delete(f"/waitlist/{entry['id']}")

    await cancel_reservation(other_member, reservation)

    assert fakes.push_sender.sent == []


@pytest.mark.parametrize(("now", "expected_count"), [("09:59", 1), ("10:00", 0)])
async def test_entry_expires_at_its_start(member, entry, clock, now, expected_count):
    clock.fixed_now = build_timestamp(now)

    assert len(await list_items(member, "/waitlist")) == expected_count


async def test_job_deletes_expired_entries(entry, runtime, clock):
    clock.fixed_now = build_timestamp("10:00")

    await delete_expired_waitlist_entries(runtime)

    assert await fetch_rows(runtime, WaitlistEntry) == []


async def test_repeated_request_returns_the_existing_entry(member, room, entry):
    assert (await post_entry(member, room)).json() == entry


async def test_free_slot_is_refused(member, room):
    assert get_refusal(await post_entry(member, room)) == (409, "slot_free")


async def test_own_slot_is_refused(other_member, room, reservation):
    assert get_refusal(await post_entry(other_member, room)) == (409, "own_slot")


async def test_entry_count_is_limited(member, staff, room):
    await create_block(staff, room, end_day_offset=MAX_ENTRY_COUNT)
    for day_offset in range(MAX_ENTRY_COUNT):
        (await post_entry(member, room, day_offset=day_offset)).raise_for_status()

    response = await post_entry(member, room, day_offset=MAX_ENTRY_COUNT)

    assert get_refusal(response) == (409, "waitlist_full")

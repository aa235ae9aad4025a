import pytest
import vobject

from mezanino.members.models import Member
from tests.support.database import update_row
from tests.support.reservations import cancel_reservation, create_reservation, move_reservation
from tests.support.room_blocks import create_block
from tests.support.time import build_timestamp


async def create_feed_url(user):
    return (await user.put("/me/calendar-feed")).raise_for_status().json()["url"]


async def fetch_events(client, url):
    response = (await client.get(url)).raise_for_status()
    return vobject.readOne(response.text, validate=True).contents.get("vevent", [])


@pytest.fixture
async def feed_url(member):
    return await create_feed_url(member)


@pytest.mark.parametrize(
    "title", ["Reunião, revisão; ação\nsegunda linha", "ç" * 120, "a\nEND:VEVENT\nBEGIN:VEVENT"]
)
async def test_independent_parser_reads_the_title(member, anonymous, room, feed_url, title):
    await create_reservation(member, room, title=title)

    (event,) = await fetch_events(anonymous, feed_url)

    assert event.summary.value == title


async def test_feed_is_served_as_a_calendar(anonymous, feed_url):
    response = await anonymous.get(feed_url)

    assert response.headers["content-type"] == "text/calendar; charset=utf-8"


async def test_change_updates_the_same_event(member, anonymous, room, feed_url):
    reservation = await create_reservation(member, room)
    await move_reservation(member, reservation, "14:00", "15:30")

    (event,) = await fetch_events(anonymous, feed_url)

    assert (event.uid.value, event.sequence.value) == (reservation["id"], "1")
    assert event.dtstart.value == build_timestamp("14:00")
    assert event.dtend.value == build_timestamp("15:30")


async def test_cancellation_marks_the_event(member, anonymous, room, feed_url):
    await cancel_reservation(member, await create_reservation(member, room))

    (event,) = await fetch_events(anonymous, feed_url)

    assert (event.status.value, event.sequence.value) == ("CANCELLED", "1")


async def test_feed_omits_blocks_and_other_members_reservations(member, staff, anonymous, room):
    await create_block(staff, room)
    await create_reservation(member, room, "14:00", "15:00")

    assert await fetch_events(anonymous, await create_feed_url(staff)) == []


async def test_repeated_request_keeps_the_link(member, feed_url):
    assert await create_feed_url(member) == feed_url


async def test_revoked_link_stays_invalid_after_a_new_one(member, anonymous, feed_url):
    await member.delete("/me/calendar-feed")
    await create_feed_url(member)

    assert (await anonymous.get(feed_url)).status_code == 404


async def test_deactivated_members_link_is_not_found(member, anonymous, runtime, feed_url):
    await update_row(runtime, Member, member.actor.id, active=False)

    assert (await anonymous.get(feed_url)).status_code == 404

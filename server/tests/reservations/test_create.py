import pytest

from mezanino.audit.models import AuditEntry
from mezanino.reservations.models import Reservation
from tests.support.database import fetch_rows, update_office
from tests.support.reservations import create_reservation, create_room, post_reservation
from tests.support.responses import get_refusal
from tests.support.time import TODAY, build_timestamp


@pytest.mark.parametrize(
    ("start", "end", "expected_status"),
    [
        ("09:00", "10:00", 201),
        ("11:00", "12:00", 201),
        ("09:30", "10:30", 409),
        ("10:00", "11:00", 409),
        ("10:00", "10:30", 409),
        ("10:30", "11:30", 409),
        ("09:00", "12:00", 409),
    ],
)
async def test_only_an_overlapping_interval_is_refused(
    member, other_member, room, start, end, expected_status
):
    await create_reservation(other_member, room, "10:00", "11:00")

    assert (await post_reservation(member, room, start, end)).status_code == expected_status


async def test_last_slot_of_an_8_hour_reservation_is_taken(member, room):
    await create_reservation(member, room, "08:00", "16:00")

    response = await post_reservation(member, room, "15:30", "16:00")

    assert response.json() == {"code": "slot_taken", "message": "Slot just taken"}


@pytest.mark.parametrize(
    ("start", "end", "expected_code"),
    [
        ("10:15", "11:15", "off_step_time"),
        ("10:00:01", "11:00", "off_step_time"),
        ("10:00", "10:00", "duration_too_short"),
        ("11:00", "10:00", "duration_too_short"),
        ("08:00", "16:30", "duration_too_long"),
        ("05:00", "06:00", "start_in_past"),
        ("07:30", "08:30", "outside_opening_hours"),
        ("19:30", "20:30", "outside_opening_hours"),
    ],
)
async def test_invalid_interval_is_refused_and_not_stored(
    member, room, runtime, start, end, expected_code
):
    response = await post_reservation(member, room, start, end)

    assert get_refusal(response) == (422, expected_code)
    assert await fetch_rows(runtime, Reservation) == []


async def test_next_slot_can_be_booked_minutes_ahead(member, room, clock):
    clock.fixed_now = build_timestamp("09:10")

    assert (await post_reservation(member, room, "09:30", "10:00")).status_code == 201


async def test_closed_date_is_refused_in_the_readers_language(member, room, runtime):
    await update_office(runtime, closed_dates=[TODAY])

    response = await post_reservation(member, room, headers={"Accept-Language": "pt-BR"})

    assert response.json()["message"] == "O escritório está fechado em 12 de janeiro de 2027."


async def test_inactive_room_is_refused(member, runtime):
    room = await create_room(runtime, active=False)

    assert get_refusal(await post_reservation(member, room)) == (422, "room_inactive")


@pytest.mark.parametrize(
    ("title", "expected_text"), [("a" * 121, "at most 120"), ("a\x00b", "control character")]
)
async def test_invalid_title_is_refused_with_its_cause(member, room, title, expected_text):
    response = await post_reservation(member, room, title=title)

    assert expected_text in response.json()["fields"]["title"]


@pytest.mark.parametrize(
    "start", ["2027-01-12T10:00:00", "0001-01-01T00:00:00+14:00", "9999-12-31T23:30:00-12:00"]
)
async def test_timestamp_without_offset_or_out_of_range_is_refused(member, room, start):
    body = {"roomId": str(room.id), "start": start, "end": "2027-01-12T14:00:00Z"}

    assert (await member.post("/reservations", json=body)).json()["fields"].keys() == {"start"}


async def test_response_carries_the_office_offset(member, room):
    body = {"roomId": str(room.id), "start": "2027-01-12T13:00:00Z", "end": "2027-01-12T14:00:00Z"}

    response = await member.post("/reservations", json=body)

    assert response.json()["start"] == "2027-01-12T10:00:00-03:00"


async def test_staff_reservation_for_a_member_is_audited(staff, member, room, runtime):
    await create_reservation(staff, room, memberId=member.id)

    (entry,) = await fetch_rows(runtime, AuditEntry)
    assert (entry.actor_id, entry.member_id) == (staff.actor.id, member.actor.id)

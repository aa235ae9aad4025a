import asyncio

import pytest

from mezanino.reminders.jobs import send_reservation_reminders
from tests.support.members import create_push_token
from tests.support.reservations import cancel_reservation, create_reservation, move_reservation
from tests.support.time import build_timestamp

DEADLINE_TITLE = "Free cancellation ends at 08:00"
START_TITLE = "Your booking starts at 10:00"


@pytest.fixture(autouse=True)
async def reservation(member, room):
    await create_push_token(member)
    return await create_reservation(member, room, "10:00", "11:00")


@pytest.fixture
def collect_titles_at(runtime, fakes):
    async def collect_titles(*times):
        for time_of_day in times:
            fakes.clock.fixed_now = build_timestamp(time_of_day)
            await send_reservation_reminders(runtime)
        return [push.title for push in fakes.push_sender.sent]

    return collect_titles


@pytest.mark.parametrize(
    ("now", "expected_titles"),
    [
        ("07:29", []),
        ("07:30", [DEADLINE_TITLE]),
        ("08:00", []),
        ("09:44", []),
        ("09:45", [START_TITLE]),
        ("10:00", []),
    ],
)
async def test_reminder_is_sent_only_in_its_window(collect_titles_at, now, expected_titles):
    assert await collect_titles_at(now) == expected_titles


async def test_each_reminder_is_sent_once(collect_titles_at):
    titles = await collect_titles_at("07:30", "07:59", "09:45", "09:59")

    assert titles == [DEADLINE_TITLE, START_TITLE]


async def test_concurrent_jobs_send_one_push(runtime, fakes):
    fakes.clock.fixed_now = build_timestamp("09:45")

    await asyncio.gather(*(send_reservation_reminders(runtime) for _ in range(3)))

    assert len(fakes.push_sender.sent) == 1


async def test_reminders_follow_a_moved_reservation(member, reservation, collect_titles_at):
    await collect_titles_at("07:30")

    await move_reservation(member, reservation, "14:00", "15:00")

    assert await collect_titles_at("09:45", "11:30", "13:45") == [
        DEADLINE_TITLE,
        "Free cancellation ends at 12:00",
        "Your booking starts at 14:00",
    ]


async def test_late_move_gets_no_deadline_reminder(member, reservation, clock, collect_titles_at):
    clock.fixed_now = build_timestamp("09:00")

    await move_reservation(member, reservation, "14:00", "15:00")

    assert await collect_titles_at("11:30") == []


async def test_title_change_does_not_repeat_a_reminder(member, reservation, collect_titles_at):
    await collect_titles_at("09:45")

    await move_reservation(member, reservation, "10:00", "11:00", title="Review")

    assert await collect_titles_at("09:50") == [START_TITLE]


async def test_cancelled_reservation_gets_no_reminder(member, reservation, collect_titles_at):
    await cancel_reservation(member, reservation)

    assert await collect_titles_at("07:30", "09:45") == []


@pytest.mark.parametrize(
    ("preference", "expected_titles"),
    [("cancellationDeadline", [START_TITLE]), ("reservationStart", [DEADLINE_TITLE])],
)
async def test_preference_disables_its_reminder(
    member, collect_titles_at, preference, expected_titles
):
    await member.patch("/me", json={"prefs": {preference: False}})

    assert await collect_titles_at("07:30", "09:45") == expected_titles

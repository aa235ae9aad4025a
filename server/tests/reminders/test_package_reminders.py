from datetime import timedelta

import pytest

from mezanino.packages.models import HourPackage
from mezanino.reminders.jobs import send_package_reminders
from tests.support.database import update_row
from tests.support.members import create_push_token
from tests.support.packages import create_package
from tests.support.time import TODAY, build_timestamp

LOW_TITLE = "Your hours are running low"
EXPIRY_TITLE = "Your package expires soon"


@pytest.fixture(autouse=True)
async def push_token(member):
    return await create_push_token(member)


@pytest.mark.parametrize(
    ("used_minutes", "remaining_days", "now", "expected_titles"),
    [
        (539, 8, "08:00", []),
        (540, 8, "08:00", [LOW_TITLE]),
        (0, 7, "07:59", []),
        (0, 7, "08:00", [EXPIRY_TITLE]),
        (0, 0, "08:00", [EXPIRY_TITLE]),
        (600, 3, "08:00", []),
        (540, -1, "08:00", []),
    ],
)
async def test_reminder_follows_the_balance_and_the_expiry(
    member, runtime, fakes, used_minutes, remaining_days, now, expected_titles
):
    valid_until = TODAY + timedelta(days=remaining_days)
    await create_package(member, used_minutes=used_minutes, valid_until=valid_until)
    fakes.clock.fixed_now = build_timestamp(now)

    await send_package_reminders(runtime)

    assert [push.title for push in fakes.push_sender.sent] == expected_titles


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [({"used_minutes": 570}, 1), ({"total_minutes": 1200, "used_minutes": 1140}, 2)],
)
async def test_low_reminder_repeats_only_after_the_total_changes(
    member, runtime, fakes, changes, expected_count
):
    package = await create_package(member, used_minutes=540)
    await send_package_reminders(runtime)
    await update_row(runtime, HourPackage, package.id, **changes)

    await send_package_reminders(runtime)

    assert len(fakes.push_sender.sent) == expected_count


async def test_preference_disables_package_reminders(member, runtime, fakes):
    await create_package(member, used_minutes=540, valid_until=TODAY)
    await member.patch("/me", json={"prefs": {"packageBalance": False}})

    await send_package_reminders(runtime)

    assert fakes.push_sender.sent == []

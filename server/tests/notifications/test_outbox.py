from datetime import timedelta
from unittest.mock import patch

import pytest

from mezanino.notifications.delivery import deliver_emails


@pytest.fixture
async def unsent_email(anonymous, member, fakes):
    with patch.object(fakes.email_sender, "send", side_effect=ConnectionError):
        await anonymous.post("/auth/reset", json={"email": member.email})


@pytest.mark.usefixtures("unsent_email")
@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1), (3600, 0)])
async def test_failed_email_is_retried_between_its_backoff_and_its_expiry(
    runtime, fakes, elapsed_seconds, expected_count
):
    fakes.clock.fixed_now += timedelta(seconds=elapsed_seconds)

    await deliver_emails(runtime)

    assert len(fakes.email_sender.sent) == expected_count


async def test_sent_email_is_not_sent_again(anonymous, member, runtime, fakes):
    await anonymous.post("/auth/reset", json={"email": member.email})
    fakes.clock.fixed_now += timedelta(minutes=5)

    await deliver_emails(runtime)

    assert len(fakes.email_sender.sent) == 1

from datetime import timedelta

import pytest

from mezanino.auth.jobs import delete_expired_auth_records
from mezanino.auth.models import AuthSession, PasswordToken, RateLimitCounter
from tests.support.database import fetch_rows


@pytest.mark.parametrize("model", [AuthSession, PasswordToken, RateLimitCounter])
@pytest.mark.parametrize(("remaining_seconds", "expected_count"), [(1, 1), (0, 0)])
async def test_job_deletes_a_record_at_its_expiry(
    anonymous, member, runtime, clock, model, remaining_seconds, expected_count
):
    await anonymous.post("/auth/reset", json={"email": member.email})
    (record,) = await fetch_rows(runtime, model)
    clock.fixed_now = record.expires_at - timedelta(seconds=remaining_seconds)

    await delete_expired_auth_records(runtime)

    assert len(await fetch_rows(runtime, model)) == expected_count

from datetime import timedelta

from sqlalchemy import delete

from mezanino.auth.models import AuthSession, PasswordToken, RateLimitCounter
from mezanino.core.idempotency import delete_expired_idempotency_records
from mezanino.core.jobs import Job
from mezanino.core.runtime import Runtime, open_transaction


async def delete_expired_auth_records(runtime: Runtime) -> None:
    now = runtime.services.clock.get_now()
    async with open_transaction(runtime) as db_session:
        for model in (AuthSession, PasswordToken, RateLimitCounter):
            await db_session.execute(delete(model).where(model.expires_at <= now))


JOBS = (
    Job(delete_expired_auth_records, timedelta(hours=1)),
    Job(delete_expired_idempotency_records, timedelta(minutes=10)),
)

from sqlalchemy import delete

from mezanino.auth.models import AuthSession, PasswordToken, RateLimitCounter
from mezanino.core.runtime import Runtime, open_transaction


async def delete_expired_auth_records(runtime: Runtime) -> None:
    now = runtime.services.clock.get_now()
    async with open_transaction(runtime) as db_session:
        for model in (AuthSession, PasswordToken, RateLimitCounter):
            await db_session.execute(delete(model).where(model.expires_at <= now))

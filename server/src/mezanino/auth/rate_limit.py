"""Limits attempts per action, e-mail address and client address together."""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from mezanino.auth.models import RateLimitCounter
from mezanino.core.errors import RateLimitError
from mezanino.office.context import ServiceContext

MAX_ATTEMPT_COUNT = 5
WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimitKey:
    action: str
    email: str
    client_address: str


def hash_key(context: ServiceContext, key: RateLimitKey) -> str:
    secret = context.settings.jwt_secret.get_secret_value()
    message = f"{key.action} {key.email} {key.client_address}"
    return hmac.new(secret.encode(), message.encode(), "sha256").hexdigest()


async def count_attempt(context: ServiceContext, key: RateLimitKey) -> None:
    """Count one attempt, and raise RateLimitError beyond MAX_ATTEMPT_COUNT in one WINDOW."""
    counter = RateLimitCounter
    is_expired = counter.expires_at <= context.now
    next_expiry = context.now + WINDOW
    statement = (
        insert(counter)
        .values(key_hash=hash_key(context, key), attempt_count=1, expires_at=next_expiry)
        .on_conflict_do_update(
            index_elements=[counter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=counter.attempt_count + 1),
                "expires_at": case((is_expired, next_expiry), else_=counter.expires_at),
            },
        )
        .returning(counter.attempt_count, counter.expires_at)
    )
    attempt_count, expires_at = (await context.db_session.execute(statement)).one()
    if attempt_count > MAX_ATTEMPT_COUNT:
        wait_minutes = math.ceil((expires_at - context.now) / timedelta(minutes=1))
        raise RateLimitError(action=key.action, wait_minutes=wait_minutes)


async def clear_attempts(context: ServiceContext, key: RateLimitKey) -> None:
    await context.db_session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key_hash == hash_key(context, key))
    )

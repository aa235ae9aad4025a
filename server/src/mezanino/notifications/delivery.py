"""Sends due outbox entries, at least once each."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import delete, select

from mezanino.core.runtime import Runtime, open_transaction
from mezanino.notifications.models import OutboxEntry, OutboxKind

BATCH_SIZE = 20
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_BACKOFF_EXPONENT = 5

logger = structlog.get_logger()


async def claim_due_entries(runtime: Runtime) -> Sequence[OutboxEntry]:
    """Schedule each due entry's retry before sending it, so a crash while sending loses none."""
    now = runtime.services.clock.get_now()
    statement = (
        select(OutboxEntry)
        .where(OutboxEntry.next_attempt_at <= now, OutboxEntry.expires_at > now)
        .order_by(OutboxEntry.id)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with open_transaction(runtime) as db_session:
        entries = (await db_session.scalars(statement)).all()
        for entry in entries:
            backoff_factor = 2 ** min(entry.attempt_count, MAX_BACKOFF_EXPONENT)
            entry.next_attempt_at = now + FIRST_RETRY_DELAY * backoff_factor
            entry.attempt_count += 1
    return entries


async def send_entry(runtime: Runtime, entry: OutboxEntry) -> bool:
    """Return whether `entry` was sent."""
    try:
        if entry.kind is OutboxKind.EMAIL:
            await runtime.services.email_sender.send(**entry.payload)
        else:
            await runtime.services.push_sender.send(**entry.payload)
    except Exception as error:
        logger.warning(
            "outbox_send_failed",
            entry_id=entry.id,
            kind=entry.kind,
            attempt_count=entry.attempt_count,
            error_type=type(error).__name__,
        )
        return False
    return True


async def deliver_outbox_entries(runtime: Runtime) -> None:
    while entries := await claim_due_entries(runtime):
        results = await asyncio.gather(*(send_entry(runtime, entry) for entry in entries))
        sent_ids = [entry.id for entry, is_sent in zip(entries, results, strict=True) if is_sent]
        async with open_transaction(runtime) as db_session:
            await db_session.execute(delete(OutboxEntry).where(OutboxEntry.id.in_(sent_ids)))
        if len(entries) < BATCH_SIZE:
            return


async def delete_expired_outbox_entries(runtime: Runtime) -> None:
    now = runtime.services.clock.get_now()
    async with open_transaction(runtime) as db_session:
        await db_session.execute(delete(OutboxEntry).where(OutboxEntry.expires_at <= now))

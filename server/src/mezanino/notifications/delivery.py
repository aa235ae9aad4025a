"""Sends due outbox entries, at least once each."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from enum import Enum, auto

import structlog
from sqlalchemy import any_, bindparam, delete, select

from mezanino.core.runtime import Runtime, open_transaction
from mezanino.core.services import PushPlatform, UnregisteredPushTokenError
from mezanino.notifications.models import OutboxEntry, OutboxKind, PushToken

# The entries of a batch are sent concurrently. Each e-mail opens its own SMTP connection.
BATCH_SIZES = {OutboxKind.EMAIL: 20, OutboxKind.PUSH: 100}
PUSH_BATCH_DELAY_SECONDS = 0.05
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_BACKOFF_EXPONENT = 5
DUE_ENTRIES_STATEMENT = (
    select(OutboxEntry)
    .where(OutboxEntry.kind == bindparam("kind"))
    .where(OutboxEntry.next_attempt_at <= bindparam("now"))
    .where(OutboxEntry.expires_at > bindparam("now"))
    # Earliest expiry first: a visitor alert does not wait behind a notice to every member.
    .order_by(OutboxEntry.expires_at, OutboxEntry.id)
    .limit(bindparam("batch_size"))
    .with_for_update(skip_locked=True)
)
DELETE_STATEMENT = (
    delete(OutboxEntry)
    .where(OutboxEntry.id == any_(bindparam("entry_ids")))
    .execution_options(synchronize_session=False)
)

logger = structlog.get_logger()


class SendResult(Enum):
    SENT = auto()
    FAILED = auto()
    TOKEN_UNREGISTERED = auto()


async def claim_due_entries(runtime: Runtime, kind: OutboxKind) -> Sequence[OutboxEntry]:
    """Schedule each due entry's retry before sending it, so a crash while sending loses none."""
    now = runtime.services.clock.get_now()
    async with open_transaction(runtime) as db_session:
        parameters = {"kind": kind, "now": now, "batch_size": BATCH_SIZES[kind]}
        entries = (await db_session.scalars(DUE_ENTRIES_STATEMENT, parameters)).all()
        for entry in entries:
            backoff_factor = 2 ** min(entry.attempt_count, MAX_BACKOFF_EXPONENT)
            entry.next_attempt_at = now + FIRST_RETRY_DELAY * backoff_factor
            entry.attempt_count += 1
    return entries


async def send_entry(runtime: Runtime, entry: OutboxEntry) -> SendResult:
    try:
        if entry.push_token is None:
            await runtime.services.email_sender.send(**entry.payload)
        else:
            payload = entry.payload | {"platform": PushPlatform(entry.payload["platform"])}
            await runtime.services.push_sender.send(
                entry.push_token, **payload, expires_at=entry.expires_at
            )
    except UnregisteredPushTokenError:
        return SendResult.TOKEN_UNREGISTERED
    except Exception as error:
        logger.warning(
            "outbox_send_failed",
            entry_id=entry.id,
            kind=entry.kind,
            attempt_count=entry.attempt_count,
            error_type=type(error).__name__,
        )
        return SendResult.FAILED
    return SendResult.SENT


async def send_batch(runtime: Runtime, entries: Sequence[OutboxEntry]) -> None:
    results = await asyncio.gather(*(send_entry(runtime, entry) for entry in entries))
    outcomes = list(zip(entries, results, strict=True))
    sent_ids = [entry.id for entry, result in outcomes if result is SendResult.SENT]
    unregistered_tokens = [
        entry.push_token for entry, result in outcomes if result is SendResult.TOKEN_UNREGISTERED
    ]
    async with open_transaction(runtime) as db_session:
        if unregistered_tokens:
            await db_session.execute(
                delete(PushToken).where(PushToken.token.in_(unregistered_tokens))
            )
        await db_session.execute(DELETE_STATEMENT, {"entry_ids": sent_ids})


async def deliver_entries(runtime: Runtime, kind: OutboxKind) -> None:
    while entries := await claim_due_entries(runtime, kind):
        await send_batch(runtime, entries)
        if len(entries) < BATCH_SIZES[kind]:
            return


async def deliver_emails(runtime: Runtime) -> None:
    await deliver_entries(runtime, OutboxKind.EMAIL)


async def deliver_pushes(runtime: Runtime) -> None:
    await deliver_entries(runtime, OutboxKind.PUSH)


async def deliver_pushes_after_delay(runtime: Runtime) -> None:
    """The transactions that commit within PUSH_BATCH_DELAY_SECONDS share one delivery."""
    if runtime.push_batch_lock.locked():
        return
    async with runtime.push_batch_lock:
        await asyncio.sleep(PUSH_BATCH_DELAY_SECONDS)
    await deliver_pushes(runtime)


async def delete_expired_outbox_entries(runtime: Runtime) -> None:
    now = runtime.services.clock.get_now()
    async with open_transaction(runtime) as db_session:
        await db_session.execute(delete(OutboxEntry).where(OutboxEntry.expires_at <= now))

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from mezanino.notifications.service import Push, enqueue_pushes
from mezanino.office.context import ServiceContext
from mezanino.reminders.models import SentReminder

CLAIM_STATEMENT = insert(SentReminder).on_conflict_do_nothing().returning(SentReminder.key)


@dataclass(frozen=True, kw_only=True)
class Reminder:
    """`key` holds the values whose change calls for a new reminder, such as a start time."""

    key: str
    push: Push
    expires_at: datetime | None = None


async def enqueue_unsent_reminders(
    context: ServiceContext,
    reminders: Sequence[Reminder],
    *,
    preference: InstrumentedAttribute[bool],
) -> None:
    if not reminders:
        return
    # Concurrent jobs insert the keys in the same order, so they cannot deadlock.
    rows = [
        {"key": item.key, "member_id": item.push.member_id, "expires_at": item.expires_at}
        for item in sorted(reminders, key=lambda reminder: reminder.key)
    ]
    claimed_keys = set(await context.db_session.scalars(CLAIM_STATEMENT, rows))
    pushes = [reminder.push for reminder in reminders if reminder.key in claimed_keys]
    await enqueue_pushes(context, pushes, preference=preference)

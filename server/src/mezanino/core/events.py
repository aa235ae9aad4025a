"""Live-update events, sent with PostgreSQL NOTIFY so that they arrive only after a commit."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "mezanino_events"
REVOCATION_CHANNEL = "mezanino_revocations"
NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class Topic(StrEnum):
    """What changed. Each value is also a cache tag of the app."""

    ALERTS = "alerts"
    AVAILABILITY = "availability"
    CHARGES = "charges"
    INVOICES = "invoices"
    ITEMS = "items"
    MEMBERS = "members"
    MESSAGES = "messages"
    NOTICES = "notices"
    OFFICE = "office"
    ORDERS = "orders"
    PACKAGES = "packages"
    PRINT_JOBS = "printJobs"
    RESERVATIONS = "reservations"
    ROOMS = "rooms"
    SESSIONS = "sessions"
    VISITORS = "visitors"
    WAITLIST = "waitlist"


@dataclass(frozen=True)
class LiveEvent:
    """An event for the member `member_id` and for staff, or for everyone if it is None."""

    topic: Topic
    member_id: UUID | None


LIVE_EVENT_ADAPTER = TypeAdapter(LiveEvent)


def publish_event(db_session: AsyncSession, topic: Topic, *, member_id: UUID | None) -> None:
    db_session.info.setdefault("events", set()).add(LiveEvent(topic, member_id))


async def notify_published_events(db_session: AsyncSession) -> None:
    events = db_session.info.pop("events", ())
    if payloads := [LIVE_EVENT_ADAPTER.dump_json(event).decode() for event in events]:
        await db_session.execute(NOTIFY_STATEMENT, {"channel": EVENT_CHANNEL, "payloads": payloads})


async def notify_revocation(db_session: AsyncSession) -> None:
    """On commit, make every process close the WebSockets of AuthSessions that no longer exist."""
    await db_session.execute(NOTIFY_STATEMENT, {"channel": REVOCATION_CHANNEL, "payloads": [""]})

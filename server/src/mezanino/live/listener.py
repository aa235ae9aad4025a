"""The one LISTEN connection of an API process."""

import asyncio
from contextlib import suppress

import asyncpg
import structlog

from mezanino.core.database import connect_to_database
from mezanino.core.events import EVENT_CHANNEL, LIVE_EVENT_ADAPTER, REVOCATION_CHANNEL, Topic
from mezanino.live.hub import EventHub

HEARTBEAT_INTERVAL_SECONDS = 20
QUERY_TIMEOUT_SECONDS = 10
FIRST_RECONNECT_DELAY_SECONDS = 0.1
MAX_RECONNECT_DELAY_SECONDS = 5

logger = structlog.get_logger()


async def mark_revoked_subscriptions(hub: EventHub, connection: asyncpg.Connection) -> None:
    subscriptions = list(hub.subscriptions)
    rows = await connection.fetch(
        "SELECT id FROM auth_sessions WHERE id = ANY($1)",
        [subscription.actor.auth_session_id for subscription in subscriptions],
        timeout=QUERY_TIMEOUT_SECONDS,
    )
    active_ids = {row["id"] for row in rows}
    for subscription in subscriptions:
        if subscription.actor.auth_session_id not in active_ids:
            subscription.mark_revoked()


async def relay_notifications(hub: EventHub, connection: asyncpg.Connection) -> None:
    """Pass notifications to `hub`, until a query on `connection` raises."""
    is_check_due = asyncio.Event()

    def dispatch_payload(_connection: object, _pid: int, _channel: str, payload: str) -> None:
        hub.dispatch_event(LIVE_EVENT_ADAPTER.validate_json(payload))

    connection.add_termination_listener(lambda _: is_check_due.set())
    async with asyncio.timeout(QUERY_TIMEOUT_SECONDS):
        await connection.add_listener(REVOCATION_CHANNEL, lambda *_: is_check_due.set())
        await connection.add_listener(EVENT_CHANNEL, dispatch_payload)
    # Notifications sent while there was no connection are lost, so clients refetch everything.
    await mark_revoked_subscriptions(hub, connection)
    hub.broadcast_topics(*Topic)
    hub.is_listening.set()
    while True:
        with suppress(TimeoutError):
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                await is_check_due.wait()
        is_check_due.clear()
        # The query also detects a half-open connection, so a heartbeat covers the whole path.
        await mark_revoked_subscriptions(hub, connection)
        hub.broadcast_topics()


async def listen_for_events(hub: EventHub, database_url: str) -> None:
    """Run until cancelled, reconnecting with exponential backoff."""
    delay_seconds = FIRST_RECONNECT_DELAY_SECONDS
    while True:
        try:
            connection = await connect_to_database(database_url)
            try:
                await relay_notifications(hub, connection)
            finally:
                connection.terminate()
        except Exception as error:
            logger.warning("event_listener_disconnected", error_type=type(error).__name__)
        if hub.is_listening.is_set():
            hub.is_listening.clear()
            delay_seconds = FIRST_RECONNECT_DELAY_SECONDS
        await asyncio.sleep(delay_seconds)
        delay_seconds = min(delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS)

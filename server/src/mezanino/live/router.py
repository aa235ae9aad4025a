"""The /ws WebSocket.

The client sends `{"accessToken": ...}`. The server answers `{"type": "ready"}`, and then sends
`{"type": "changed", "topics": [...]}` and `{"type": "heartbeat"}`.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from mezanino.auth.service import require_auth_session
from mezanino.auth.tokens import decode_access_token
from mezanino.core.errors import UnauthorizedError
from mezanino.core.fields import Token
from mezanino.core.runtime import Runtime, RuntimeDep, open_transaction
from mezanino.core.schemas import RequestModel
from mezanino.live.hub import EventHub, Subscription
from mezanino.live.listener import listen_for_events
from mezanino.members.access import Actor

HANDSHAKE_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class SocketCredentials(RequestModel):
    access_token: Token


@asynccontextmanager
async def run_event_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = hub = EventHub()
    task = asyncio.create_task(listen_for_events(hub, app.state.runtime.settings.database_url))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


router = APIRouter(lifespan=run_event_listener)


async def receive_actor(websocket: WebSocket, runtime: Runtime) -> Actor:
    try:
        credentials = SocketCredentials.model_validate_json(await websocket.receive_text())
    except (KeyError, ValidationError) as error:  # Starlette raises KeyError for a binary frame.
        raise UnauthorizedError(cause=type(error).__name__) from error
    now = runtime.services.clock.get_now()
    return decode_access_token(runtime.settings, credentials.access_token, now=now)


async def send_events(websocket: WebSocket, subscription: Subscription) -> None:
    await websocket.send_json({"type": "ready"})
    while True:
        topics = await subscription.wait_for_topics()
        if subscription.is_revoked:
            raise UnauthorizedError(auth_session_id=subscription.actor.auth_session_id)
        await websocket.send_json(
            {"type": "changed", "topics": topics} if topics else {"type": "heartbeat"}
        )


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def serve_subscription(websocket: WebSocket, runtime: Runtime, hub: EventHub) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        actor = await receive_actor(websocket, runtime)
        await hub.is_listening.wait()
    # Subscribing before the check leaves no interval in which a revocation could be missed.
    with hub.open_subscription(actor) as subscription:
        async with open_transaction(runtime) as db_session:
            await require_auth_session(db_session, actor=actor)
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(send_events(websocket, subscription))
            await wait_for_disconnect(websocket)
            sender.cancel()


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, runtime: RuntimeDep) -> None:
    await websocket.accept()
    close_code = None
    try:
        await serve_subscription(websocket, runtime, websocket.app.state.event_hub)
    except* UnauthorizedError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (TimeoutError, OSError, SQLAlchemyError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        pass
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)

"""The resources of one process, and the transaction boundary of requests and jobs."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Annotated

import structlog
from fastapi import BackgroundTasks, Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from mezanino.core.events import notify_published_events
from mezanino.core.services import Services
from mezanino.core.settings import Settings

logger = structlog.get_logger()


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    services: Services
    engine: AsyncEngine
    push_batch_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


TransactionCallback = Callable[[Runtime], Awaitable[None]]


def run_after_commit(db_session: AsyncSession, callback: TransactionCallback) -> None:
    """Run `callback` once after the commit; in a request, after the response is sent."""
    callbacks = db_session.info.setdefault("after_commit", [])
    if callback not in callbacks:
        callbacks.append(callback)


def run_after_rollback(db_session: AsyncSession, callback: TransactionCallback) -> None:
    """Run `callback` if the transaction raises before its COMMIT is sent."""
    db_session.info.setdefault("after_rollback", []).append(callback)


async def run_background_callback(runtime: Runtime, callback: TransactionCallback) -> None:
    try:
        await callback(runtime)
    except Exception:
        # Raising would skip the request's other callbacks and close the client's connection.
        logger.exception("after_commit_callback_failed")


@asynccontextmanager
async def open_transaction(
    runtime: Runtime, background_tasks: BackgroundTasks | None = None
) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on exit and rolls back on an exception."""
    async with AsyncSession(runtime.engine, expire_on_commit=False) as db_session:
        try:
            yield db_session
            await db_session.flush()
            await notify_published_events(db_session)
        except BaseException:
            for callback in db_session.info.get("after_rollback", []):
                await callback(runtime)
            raise
        await db_session.commit()
    for callback in db_session.info.get("after_commit", []):
        if background_tasks is None:
            await callback(runtime)
        else:
            background_tasks.add_task(run_background_callback, runtime, callback)


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]

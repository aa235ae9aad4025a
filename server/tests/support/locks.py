import asyncio

from sqlalchemy import text

BLOCKED_BACKEND_STATEMENT = text(
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def start_until_blocked(db_session, request):
    """Start `request`, and return its task once it waits for a lock that `db_session` holds."""
    task = asyncio.create_task(request)
    while not await db_session.scalar(BLOCKED_BACKEND_STATEMENT):
        assert not task.done(), "request finished without waiting for the lock"
    return task

from unittest.mock import AsyncMock

from fastapi import BackgroundTasks

from mezanino.core.runtime import open_transaction, run_after_commit


async def test_failed_background_callback_does_not_skip_the_next(runtime):
    background_tasks = BackgroundTasks()
    next_callback = AsyncMock()
    async with open_transaction(runtime, background_tasks) as db_session:
        run_after_commit(db_session, AsyncMock(side_effect=ConnectionError))
        run_after_commit(db_session, next_callback)

    await background_tasks()

    next_callback.assert_awaited_once_with(runtime)

"""Tests of real processes. They need PostgreSQL, redis-server, git and the `worker` extra."""

import asyncio

import pytest

from dev.database import build_sibling_database_url, recreate_database
from dev.processes import build_loopback_settings
from system_tests.support.deployment import open_deployment


@pytest.fixture
async def settings(worker_id, tmp_path):
    database_url = build_sibling_database_url(f"system_{worker_id}")
    await asyncio.to_thread(recreate_database, database_url)
    settings = build_loopback_settings(
        database_url=database_url, upload_directory=tmp_path / "uploads"
    )
    return settings.model_copy(update={"bcrypt_rounds": 4})


@pytest.fixture
async def deployment(settings, tmp_path):
    """The sample office with Redis, SMTP and the push gateway. A test starts what else it needs."""
    async with open_deployment(settings, log_directory=tmp_path) as deployment:
        yield deployment

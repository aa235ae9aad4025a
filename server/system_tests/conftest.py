"""Tests of real processes. They need redis-server, git, openssl and the `worker` extra."""

import pytest

from system_tests.support.deployment import create_settings, open_deployment


@pytest.fixture
async def settings(worker_id, tmp_path):
    return await create_settings(f"system_{worker_id}", directory=tmp_path)


@pytest.fixture
async def deployment(settings, tmp_path):
    """The sample office with Redis, SMTP and the push gateway. A test starts what else it needs."""
    async with open_deployment(settings, log_directory=tmp_path) as deployment:
        yield deployment

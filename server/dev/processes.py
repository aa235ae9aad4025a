"""Starts the production entry point as a real process on loopback, for tests and benchmarks."""

import asyncio
import os
import secrets
import socket
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx

from mezanino.core.settings import Settings

START_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
    return port


def build_loopback_settings(*, database_url: str, upload_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=secrets.token_hex(32),
        public_url=f"http://127.0.0.1:{find_free_port()}",
        upload_directory=upload_directory,
    )


def build_environment(settings: Settings) -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": str(settings.public_url),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
        "SMTP_FROM": "office@example.com",
    }


async def wait_until_healthy(settings: Settings) -> None:
    async with asyncio.timeout(START_TIMEOUT_SECONDS), httpx.AsyncClient() as client:
        while True:
            with suppress(httpx.TransportError):
                await client.get(settings.build_public_url("/health"))
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def run_api_process(
    settings: Settings, *, worker_count: int = 1, environment: Mapping[str, str] | None = None
) -> AsyncIterator[asyncio.subprocess.Process]:
    """Serve `mezanino.main:app` at `settings.public_url`. `environment` overrides variables."""
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "uvicorn", "mezanino.main:app", "--log-level", "warning"),
        *("--port", str(settings.public_url.port), "--workers", str(worker_count)),
        env={**build_environment(settings), **(environment or {})},
        stdout=asyncio.subprocess.DEVNULL,
    )
    try:
        await wait_until_healthy(settings)
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()

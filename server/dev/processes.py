"""Starts the production entry point as a real process on loopback, for tests and benchmarks."""

import asyncio
import os
import secrets
import socket
import sys
from asyncio.subprocess import Process
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx

from mezanino.core.settings import Settings

START_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1
NULL_PATH = Path(os.devnull)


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
        "PUSH_GATEWAY_URL": "",
        "UVICORN_LOG_LEVEL": "warning",
    }


async def wait_until(
    condition: Callable[[], Awaitable[object]], *, timeout_seconds: float = START_TIMEOUT_SECONDS
) -> None:
    async with asyncio.timeout(timeout_seconds):
        while True:
            if await condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_until_healthy(settings: Settings) -> None:
    async def is_healthy() -> bool:
        try:
            return (await client.get(settings.build_public_url("/health"))).is_success
        except httpx.TransportError:
            return False

    async with httpx.AsyncClient() as client:
        await wait_until(is_healthy)


async def stop_process(process: Process) -> None:
    with suppress(ProcessLookupError):
        process.terminate()
    await process.wait()


@asynccontextmanager
async def run_process(
    *command: str | Path, environment: Mapping[str, str], log_path: Path = NULL_PATH
) -> AsyncIterator[Process]:
    """Run `command` until the context exits, appending its standard output to `log_path`."""
    with log_path.open("ab") as log_file:
        process = await asyncio.create_subprocess_exec(*command, env=environment, stdout=log_file)
    try:
        yield process
    finally:
        await stop_process(process)


@asynccontextmanager
async def run_api_process(
    settings: Settings,
    *,
    worker_count: int = 1,
    environment: Mapping[str, str] | None = None,
    python_path: str | Path = sys.executable,
    log_path: Path = NULL_PATH,
) -> AsyncIterator[Process]:
    """Serve `mezanino.main:app` at `settings.public_url`. `environment` overrides variables."""
    async with run_process(
        *(python_path, "-m", "uvicorn", "mezanino.main:app"),
        *("--port", str(settings.public_url.port), "--workers", str(worker_count)),
        *("--ws-max-size", "4096", "--ws-per-message-deflate", "false"),
        environment={**build_environment(settings), **(environment or {})},
        log_path=log_path,
    ) as process:
        await wait_until_healthy(settings)
        yield process

"""Every process of a production installation, on free loopback ports."""

import asyncio
import json
import os
import signal
import subprocess
import sys
from contextlib import AsyncExitStack, asynccontextmanager

from httpx import AsyncClient
from pydantic import HttpUrl

from dev.database import (
    build_sibling_database_url,
    open_connection,
    quote_database_name,
    recreate_database,
    replace_database_name,
)
from dev.processes import (
    build_environment,
    build_loopback_settings,
    find_free_port,
    run_api_process,
    run_process,
    wait_until,
)
from dev.sample.members import ACCOUNTS
from dev.sample.seed import seed_sample_office
from mezanino.schedule import JOBS
from system_tests.support.push_gateway import PushGateway
from tests.support.members import build_auth_headers, sign_in
from tests.support.smtp import SmtpServer

REQUEST_TIMEOUT_SECONDS = 30


async def create_settings(database_suffix, *, directory):
    """Return production settings with an empty, migrated database and uploads in `directory`."""
    database_url = build_sibling_database_url(database_suffix)
    await asyncio.to_thread(recreate_database, database_url)
    settings = build_loopback_settings(
        database_url=database_url, upload_directory=directory / "uploads"
    )
    return settings.model_copy(update={"bcrypt_rounds": 4})


def list_child_process_ids(process):
    output = subprocess.check_output(["pgrep", "-P", str(process.pid)])
    return [int(process_id) for process_id in output.split()]


def get_credentials(role):
    account = next(account for account in ACCOUNTS if account["role"] == role)
    return account["email"], account["password"]


@asynccontextmanager
async def open_client(settings, email, password):
    """Yield an HTTP client that is signed in to the API at `settings.public_url`."""
    base_url = str(settings.public_url)
    async with AsyncClient(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS) as client:
        tokens = (await sign_in(client, email, password)).raise_for_status().json()
        client.headers.update(build_auth_headers(tokens["accessToken"]))
        yield client


class Deployment:
    """`database` is the test's own connection. A stopped process can be started again."""

    def __init__(self, settings, *, database, log_directory, exit_stack):
        self.settings = settings
        self.database = database
        self.log_directory = log_directory
        self.exit_stack = exit_stack
        self.smtp_server = SmtpServer()
        self.push_gateway = PushGateway()
        self.redis_port = find_free_port()
        self.environment = build_environment(settings) | {
            "DATABASE_POOL_SIZE": "5",
            "PUSH_GATEWAY_URL": f"http://127.0.0.1:{self.push_gateway.port}",
            "REDIS_URL": f"redis://127.0.0.1:{self.redis_port}",
            "SMTP_PORT": str(self.smtp_server.port),
            "UVICORN_LOG_LEVEL": "info",
        }

    async def start_process(self, name, *command):
        log_path = self.log_directory / f"{name}.log"
        return await self.exit_stack.enter_async_context(
            run_process(*command, environment=self.environment, log_path=log_path)
        )

    async def start_redis(self):
        options = ("--bind", "127.0.0.1", "--port", str(self.redis_port), "--save", "")
        self.redis_process = await self.start_process("redis", "redis-server", *options)

    async def kill_redis(self):
        self.redis_process.kill()
        await self.redis_process.wait()

    async def start_celery(self, subcommand):
        command = (sys.executable, "-m", "celery", "--quiet", "--app", "mezanino.worker")
        return await self.start_process(subcommand, *command, subcommand)

    async def start_beat(self):
        self.beat_process = await self.start_celery("beat")

    async def start_job_worker(self):
        self.job_worker_process = await self.start_celery("worker")

    async def kill_job_worker(self):
        process = self.job_worker_process
        for process_id in (process.pid, *list_child_process_ids(process)):
            os.kill(process_id, signal.SIGKILL)
        await process.wait()

    async def wait_for_every_job(self):
        async def has_every_heartbeat():
            return await self.database.fetchval("SELECT count(*) FROM job_heartbeats") == len(JOBS)

        await wait_until(has_every_heartbeat)

    async def start_api(self, *, worker_count=1):
        self.api_process = await self.exit_stack.enter_async_context(
            run_api_process(
                self.settings,
                worker_count=worker_count,
                environment=self.environment,
                log_path=self.log_directory / "api.log",
            )
        )

    async def start_second_api(self):
        """Start an API process with the same environment on another port, and return its URL."""
        url = f"http://127.0.0.1:{find_free_port()}"
        settings = self.settings.model_copy(update={"public_url": HttpUrl(url)})
        await self.exit_stack.enter_async_context(
            run_api_process(settings, environment=self.environment)
        )
        return url

    def kill_api_worker(self):
        """Kill the worker that answered the latest request. Uvicorn starts another."""
        *_, latest_request = self.read_log("api", event="request")
        assert latest_request["process_id"] in list_child_process_ids(self.api_process)
        os.kill(latest_request["process_id"], signal.SIGKILL)

    async def drop_database_connections(self):
        await self.database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
        )

    @asynccontextmanager
    async def refuse_database_connections(self):
        database_url = self.settings.database_url
        statement = f"ALTER DATABASE {quote_database_name(database_url)} ALLOW_CONNECTIONS"
        async with open_connection(replace_database_name(database_url, "postgres")) as connection:
            await connection.execute(f"{statement} false")
            try:
                yield
            finally:
                await connection.execute(f"{statement} true")

    async def sign_in(self, email, password):
        client_context = open_client(self.settings, email, password)
        return await self.exit_stack.enter_async_context(client_context)

    def read_log(self, name, **filters):
        """Return the entries of a process's log that hold every item of `filters`."""
        *complete_lines, _ = (self.log_directory / f"{name}.log").read_text().split("\n")
        # Celery writes its shutdown notice as plain text.
        entries = [json.loads(line) for line in complete_lines if line.startswith("{")]
        return [entry for entry in entries if filters.items() <= entry.items()]


@asynccontextmanager
async def open_deployment(settings, *, log_directory, seeded_at=None):
    await seed_sample_office(settings, now=seeded_at)
    async with open_connection(settings.database_url) as database, AsyncExitStack() as exit_stack:
        await database.execute("DELETE FROM job_heartbeats")
        deployment = Deployment(
            settings, database=database, log_directory=log_directory, exit_stack=exit_stack
        )
        for server in (deployment.smtp_server, deployment.push_gateway):
            await server.start()
            exit_stack.push_async_callback(server.stop)
        await deployment.start_redis()
        yield deployment

"""Dev entry point: `python -m dev serve`. It runs the real API with fakes and a sample office."""

import asyncio
import json
import shutil
import socket
from contextlib import suppress
from datetime import datetime

import click
import uvicorn

from dev.app import build_dev_settings, create_dev_app
from dev.database import get_database_url, prepare_database, recreate_database
from dev.fakes import Fakes
from dev.sample.seed import seed_sample_office
from mezanino.app import create_app
from mezanino.core.migrate import migrate_database

now_option = click.option(
    "--now", type=datetime.fromisoformat, help="Fix the clock at this ISO 8601 timestamp."
)


@click.group()
def main() -> None:
    """Development commands. They use DATABASE_URL, or a database on localhost."""


@main.command("serve")
@click.option("--host", default="0.0.0.0", envvar="API_HOST")
@click.option("--port", default=8000, envvar="API_PORT")
@click.option("--schedule/--no-schedule", default=True, help="Run the scheduled jobs.")
@now_option
def serve_api(host: str, port: int, schedule: bool, now: datetime | None) -> None:
    """Create, migrate and seed the database as needed, then serve the API."""
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(f"Free port {port}, or set API_PORT ({error.strerror}).") from None
    settings = build_dev_settings(database_url=get_database_url(), port=port)
    asyncio.run(prepare_database(settings.database_url))
    migrate_database(settings.database_url)
    asyncio.run(seed_sample_office(settings, now=now))
    fakes = Fakes()
    fakes.clock.fixed_now = now
    app = create_dev_app(settings, fakes, run_schedule=schedule)
    config = uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=2)
    click.echo(f"Mezanino API on port {port}. Test logins are in dev/accounts.json.")
    with suppress(KeyboardInterrupt):
        uvicorn.Server(config).run(sockets=[listener])


@main.command("reset")
@click.option("--empty", is_flag=True, help="Leave the database without an office.")
@now_option
def reset_database(empty: bool, now: datetime | None) -> None:
    """Erase the development database and seed it again."""
    settings = build_dev_settings(database_url=get_database_url())
    recreate_database(settings.database_url)
    shutil.rmtree(settings.upload_directory, ignore_errors=True)
    if not empty:
        asyncio.run(seed_sample_office(settings, now=now))
    click.echo("The development database was reset.")


@main.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document of the production API."""
    app = create_app(build_dev_settings(database_url=get_database_url()), Fakes().build_services())
    click.echo(json.dumps(app.openapi(), indent=2))


main()

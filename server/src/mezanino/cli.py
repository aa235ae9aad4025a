"""Operator commands."""

import asyncio

import click
from pydantic import ValidationError
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession

from mezanino.auth.passwords import hash_password
from mezanino.auth.schemas import NewPassword
from mezanino.core.clock import SystemClock
from mezanino.core.database import create_database_engine
from mezanino.core.fields import Email, Name
from mezanino.core.file_storage import list_stored_file_paths
from mezanino.core.i18n import Language
from mezanino.core.migrate import migrate_database
from mezanino.core.settings import DatabaseSettings, Settings
from mezanino.core.validation_messages import render_validation_message
from mezanino.members.models import Member, Role
from mezanino.office.models import DEFAULT_TIME_ZONE, OFFICE_ID, OfficeSettings
from mezanino.office.schemas import OfficeCreate
from mezanino.production import load_settings
from mezanino.uploads.assignment import assign_directory, fetch_database_id
from mezanino.uploads.references import find_unreferenced_paths


class OfficeOptions(OfficeCreate):
    admin_name: Name
    admin_email: Email
    admin_password: NewPassword


def create_db_session(settings: DatabaseSettings) -> AsyncSession:
    return AsyncSession(create_database_engine(settings.database_url, poolclass=NullPool))


async def insert_office(settings: DatabaseSettings, options: OfficeOptions) -> None:
    async with create_db_session(settings) as db_session, db_session.begin():
        if office := await db_session.get(OfficeSettings, OFFICE_ID):
            raise click.ClickException(f"The database already holds the office {office.name!r}.")
        db_session.add(OfficeSettings(**options.model_dump(include=set(OfficeCreate.model_fields))))
        db_session.add(
            Member(
                name=options.admin_name,
                email=options.admin_email,
                password_hash=await hash_password(settings, options.admin_password),
                role=Role.ADMIN,
                created_at=SystemClock().get_now(),
            )
        )


async def inspect_uploads(settings: Settings) -> tuple[str, set[str]]:
    """Return the database's id, and the paths of the stored files that it does not refer to."""
    async with create_db_session(settings) as db_session:
        database_id = await fetch_database_id(db_session)
        return database_id, await find_unreferenced_paths(db_session, settings.upload_directory)


@click.group()
def main() -> None:
    """Operate a Mezanino server. Every command reads DATABASE_URL."""


@main.command("migrate")
def apply_migrations() -> None:
    """Bring the database schema up to date."""
    migrate_database(load_settings(DatabaseSettings).database_url)
    click.echo("The database schema is up to date.")


@main.command("create-office")
@click.option("--name", prompt="Office name")
@click.option("--city", prompt=True)
@click.option("--time-zone", default=DEFAULT_TIME_ZONE, show_default=True)
@click.option("--pay-per-use-hourly-price-cents", type=int, prompt=True)
@click.option("--mono-page-price-cents", type=int, prompt=True)
@click.option("--color-page-price-cents", type=int, prompt=True)
@click.option("--admin-name", prompt=True)
@click.option("--admin-email", prompt=True)
@click.password_option("--admin-password", envvar="ADMIN_PASSWORD", show_envvar=True)
def create_office(**values: object) -> None:
    """Migrate the database, then create the office and its first admin."""
    settings = load_settings(DatabaseSettings)
    try:
        options = OfficeOptions.model_validate(values)
    except ValidationError as error:
        details = error.errors()[0]
        raise click.BadParameter(
            render_validation_message(details, Language.ENGLISH),
            param_hint="--" + str(details["loc"][0]).replace("_", "-"),
        ) from None
    migrate_database(settings.database_url)
    asyncio.run(insert_office(settings, options))
    click.echo(f"Created {options.name}. Sign in to the app as {options.admin_email}.")


@main.command("assign-uploads")
def assign_uploads() -> None:
    """Assign UPLOAD_DIRECTORY to this database, after a restore."""
    settings = load_settings(Settings)
    database_id, unreferenced_paths = asyncio.run(inspect_uploads(settings))
    if unreferenced_paths:
        file_count = len(list_stored_file_paths(settings.upload_directory))
        click.confirm(
            f"This database has no record of {len(unreferenced_paths)} of the {file_count} files "
            f"in {settings.upload_directory}. The worker will delete those. Continue?",
            abort=True,
        )
    assign_directory(settings.upload_directory, database_id=database_id)
    click.echo(f"{settings.upload_directory} is assigned to this database.")

"""Creates development, test and benchmark databases, and refuses a real office's database."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import asyncpg

from mezanino.core.database import connect_to_database
from mezanino.core.migrate import migrate_database

DEFAULT_DATABASE_URL = "postgresql:///mezanino_dev"
DEVELOPMENT_MARKER = "Mezanino development data"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def replace_database_name(database_url: str, database_name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{database_name}?{parts.query}".removesuffix("?")


def build_sibling_database_url(suffix: str) -> str:
    """Return the address of the database `<development database>_<suffix>` on the same server."""
    database_url = get_database_url()
    return replace_database_name(database_url, f"{get_database_name(database_url)}_{suffix}")


def quote_database_name(database_url: str) -> str:
    return '"' + get_database_name(database_url).replace('"', '""') + '"'


@asynccontextmanager
async def open_connection(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    connection = await connect_to_database(database_url)
    try:
        yield connection
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        async with open_connection(replace_database_name(database_url, "postgres")) as connection:
            if not await connection.fetchval(
                "SELECT true FROM pg_database WHERE datname = $1", get_database_name(database_url)
            ):
                await connection.execute(
                    f"CREATE DATABASE {quote_database_name(database_url)} "
                    "ENCODING 'UTF8' TEMPLATE template0"
                )
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            "Start PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST/mezanino_dev "
            f"with a role that may create databases ({error})."
        ) from None


async def prepare_database(database_url: str) -> None:
    """Create and mark the database. Exit if it is unmarked and holds members."""
    await create_database_if_missing(database_url)
    async with open_connection(database_url) as connection:
        marker = await connection.fetchval(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database "
            "WHERE datname = current_database()"
        )
        if marker == DEVELOPMENT_MARKER:
            return
        has_members_table = await connection.fetchval("SELECT to_regclass('members') IS NOT NULL")
        if has_members_table and await connection.fetchval("SELECT count(*) FROM members"):
            raise SystemExit(
                f"Database {quote_database_name(database_url)} holds members and is not marked "
                "as a development database. Set DATABASE_URL to another database."
            )
        await connection.execute(
            f"COMMENT ON DATABASE {quote_database_name(database_url)} IS '{DEVELOPMENT_MARKER}'"
        )


async def clear_database(database_url: str) -> None:
    """Drop every table of a database that `prepare_database` accepted."""
    async with open_connection(database_url) as connection:
        for (table_name,) in await connection.fetch(
            "SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = current_schema()"
        ):
            await connection.execute(f"DROP TABLE {table_name} CASCADE")


def recreate_database(database_url: str) -> None:
    """Leave the database empty and migrated. Call it from a thread without an event loop."""
    asyncio.run(prepare_database(database_url))
    asyncio.run(clear_database(database_url))
    migrate_database(database_url)

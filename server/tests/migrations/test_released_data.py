"""Each `<revision>.sql` in this directory holds the data of a released schema."""

import asyncio
from pathlib import Path

import pytest
from alembic import command

from dev.database import (
    build_sibling_database_url,
    clear_database,
    open_connection,
    prepare_database,
)
from mezanino.core.migrate import build_alembic_config, migrate_database

DATA_PATHS = sorted(Path(__file__).parent.glob("*.sql"))
SELECT_STATEMENTS_SQL = """
SELECT format('SELECT %s FROM %I', string_agg(quote_ident(column_name), ', '), table_name)
FROM information_schema.columns
WHERE table_schema = current_schema() AND table_name <> 'alembic_version'
GROUP BY table_name
"""


async def create_released_database(data_path):
    database_url = build_sibling_database_url(f"test_revision_{data_path.stem}")
    await prepare_database(database_url)
    await clear_database(database_url)
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), data_path.stem)
    async with open_connection(database_url) as connection:
        await connection.execute(data_path.read_text(encoding="utf-8"))
    return database_url


async def fetch_results(connection, statements):
    return {sql: sorted(map(repr, await connection.fetch(sql))) for sql in statements}


@pytest.mark.parametrize("data_path", DATA_PATHS, ids=lambda path: path.stem)
async def test_migrations_keep_every_stored_value(data_path):
    database_url = await create_released_database(data_path)
    async with open_connection(database_url) as connection:
        statements = [sql for (sql,) in await connection.fetch(SELECT_STATEMENTS_SQL)]
        expected_results = await fetch_results(connection, statements)

        await asyncio.to_thread(migrate_database, database_url)

        assert await fetch_results(connection, statements) == expected_results

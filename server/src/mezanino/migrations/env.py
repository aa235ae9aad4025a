"""Alembic environment. The address comes from the caller, or else from DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool

# Importing the routers and the jobs registers every model.
import mezanino.routers
import mezanino.schedule  # noqa: F401
from mezanino.core.database import Base, create_database_engine
from mezanino.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url, poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())

"""Declarative base, column helpers and engine construction."""

import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

import asyncpg
from pydantic_core import from_json
from sqlalchemy import BigInteger, DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

CONNECT_TIMEOUT_SECONDS = 5
# Per connection. The default, 100, is fewer than the statements of the everyday routes.
PREPARED_STATEMENT_CACHE_SIZE = 300


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        int: BigInteger,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        list[dict[str, Any]]: JSONB,
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """Base of every table whose primary key is a random UUID."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


async def connect_to_database(database_url: str) -> asyncpg.Connection:
    return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)


def create_database_engine(database_url: str, **pool_options: object) -> AsyncEngine:
    """Create an engine. asyncpg parses `database_url`, so libpq options such as sslmode apply."""
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
            # No statement runs for long enough to repay its JIT compilation.
            "server_settings": {"jit": "off"},
        },
        hide_parameters=True,
        json_deserializer=from_json,
        **pool_options,
    )

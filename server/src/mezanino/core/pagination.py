"""Keyset pagination. A cursor is the sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from mezanino.core.errors import InvalidInputError
from mezanino.core.fields import CalendarDate, Note, Timestamp, Token
from mezanino.core.i18n import LocalizedText
from mezanino.core.schemas import RequestModel, ResponseModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
SORT_KEY_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    date: TypeAdapter(CalendarDate),
    datetime: TypeAdapter(Timestamp),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)]),
    str: TypeAdapter(Note),
    UUID: TypeAdapter(UUID),
}

ItemT = TypeVar("ItemT")
PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]
SortColumns = Sequence[InstrumentedAttribute[Any]]


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"
    field = "cursor"
    message = LocalizedText(en="Reload this list to continue.", pt="Recarregue a lista.")


class PageQuery(RequestModel):
    """Base of a list route's query parameters."""

    cursor: Token | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(row: object, columns: SortColumns) -> str:
    return urlsafe_b64encode(to_json([getattr(row, column.key) for column in columns])).decode()


def decode_cursor(cursor: str, columns: SortColumns) -> tuple[Any, ...]:
    try:
        return tuple(
            SORT_KEY_ADAPTERS[column.type.python_type].validate_python(value)
            for column, value in zip(columns, from_json(urlsafe_b64decode(cursor)), strict=True)
        )
    except (TypeError, ValueError) as error:
        raise InvalidCursorError from error


async def fetch_page(
    db_session: AsyncSession,
    statement: Select[Any],
    *,
    query: PageQuery,
    order_by: SortColumns,
    descending: bool = False,
    build_item: Callable[[Any], ItemT],
) -> Page[ItemT]:
    """Fetch one page of `statement`, which selects one entity or one Bundle of columns.

    The `order_by` columns must be unique together and be attributes of the selected row.
    """
    if query.cursor:
        sort_key, last_key = tuple_(*order_by), decode_cursor(query.cursor, order_by)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in order_by]
    rows = (await db_session.scalars(statement.order_by(*ordering).limit(query.limit + 1))).all()
    page_rows = rows[: query.limit]
    next_cursor = encode_cursor(page_rows[-1], order_by) if len(rows) > query.limit else None
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)

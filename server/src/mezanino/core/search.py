"""Text search that ignores accents and letter case, and has no wildcard characters."""

import unicodedata

from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, and_, func, or_, true
from sqlalchemy.orm import MappedColumn, mapped_column


def strip_accents(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text)
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def build_search_column(*column_names: str) -> MappedColumn[str]:
    """Return a generated column: the NOT NULL `column_names` in lower case, without accents."""
    joined_columns = " || ' '::text || ".join(column_names)
    expression = (
        f"lower(regexp_replace(NORMALIZE({joined_columns}, NFKD), "
        r"'[\u0300-\u036f]'::text, ''::text, 'g'::text))"
    )
    return mapped_column(Computed(expression, persisted=True), deferred=True)


def match_search_query(
    search_query: str, *search_columns: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Return a condition: every word of `search_query` occurs in one of `search_columns`."""
    words = strip_accents(search_query).lower().split()
    return and_(
        true(),
        *(or_(*(func.strpos(column, word) > 0 for column in search_columns)) for word in words),
    )

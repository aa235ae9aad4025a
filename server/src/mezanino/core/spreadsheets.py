"""CSV files for Excel in a Brazilian locale: UTF-8 with a byte-order mark, and semicolons."""

import csv
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from io import StringIO

from fastapi import Response

FORMULA_PREFIXES = ("=", "+", "-", "@")

Cell = str | Decimal | date | None


def format_cell(cell: Cell) -> str:
    match cell:
        case None:
            return ""
        case Decimal():
            return f"{cell:f}".replace(".", ",")
        case date():
            return f"{cell:%d/%m/%Y}"
        case str():
            # The apostrophe stops a spreadsheet from evaluating the text as a formula.
            return f"'{cell}" if cell.lstrip().startswith(FORMULA_PREFIXES) else cell


class CsvResponse(Response):
    media_type = "text/csv"


def build_csv_response(rows: Iterable[Sequence[Cell]], *, download_name: str) -> CsvResponse:
    """`download_name` must be ASCII and hold no user input."""
    output = StringIO()
    csv.writer(output, delimiter=";").writerows(map(format_cell, row) for row in rows)
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'attachment; filename="{download_name}"',
    }
    return CsvResponse(output.getvalue().encode("utf-8-sig"), headers=headers)

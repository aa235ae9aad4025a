"""Reads members from a CSV file as people and spreadsheets save it."""

import csv
import io
import math
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

import charset_normalizer
from pydantic import ValidationError

from mezanino.core.i18n import Language, LocalizedText
from mezanino.core.search import strip_accents
from mezanino.core.validation_messages import render_validation_message
from mezanino.members.importing import errors
from mezanino.members.importing.schemas import MemberRow

MAX_ROW_COUNT = 10_000
MAX_TITLE_LINE_COUNT = 100
MAX_QUOTED_VALUE_LENGTH = 60
DELIMITERS = ",;\t"
ENCODINGS = ["utf_8", "cp1252"]
# Headings in lower case, without accents, spaces or punctuation.
HEADINGS_BY_FIELD = {
    "name": ("name", "fullname", "nome", "nomecompleto"),
    "email": ("email", "emailaddress", "enderecodeemail"),
    "phone": ("phone", "phonenumber", "mobile", "telephone", "tel", "telefone", "fone", "celular"),
    "company": ("company", "companyname", "empresa", "nomedaempresa", "razaosocial"),
}
FIELDS_BY_HEADING = {
    heading: field for field, headings in HEADINGS_BY_FIELD.items() for heading in headings
}
FIELD_LABELS = {
    "name": LocalizedText(en="Name", pt="Nome"),
    "email": LocalizedText(en="E-mail", pt="E-mail"),
    "phone": LocalizedText(en="Phone", pt="Telefone"),
    "company": LocalizedText(en="Company", pt="Empresa"),
}
EXTRA_CELLS = LocalizedText(
    en="There are more columns than in the header. Put quotation marks around a text that "
    "contains the separator.",
    pt="Há mais colunas do que no cabeçalho. Coloque entre aspas o texto que contém o separador.",
)
CONFLICTING_DUPLICATE = LocalizedText(
    en="The e-mail {email} is also on line {line}, with other details.",
    pt="O e-mail {email} também está na linha {line}, com outros dados.",
)


class Record(NamedTuple):
    line: int
    cells: list[str]


@dataclass(frozen=True)
class MemberFile:
    """Valid rows, one per e-mail address, and the headings of the columns that were not read."""

    rows: list[MemberRow]
    ignored_columns: list[str]


def decode_lines(content: bytes) -> list[str]:
    # The default threshold rejects a short file with many accents as noise.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=math.inf
    ).best()
    return io.StringIO(str(match or ""), newline=None).readlines()


def find_field(heading: str) -> str | None:
    return FIELDS_BY_HEADING.get(re.sub(r"[\s*:._-]", "", strip_accents(heading).lower()))


def read_records(lines: list[str], *, delimiter: str, first_line: int) -> Iterator[Record]:
    """Yield the records that are not blank, with the whitespace of each cell collapsed."""
    # `strict` reports an unclosed quote, but it would also refuse a space after a closing one.
    padded_quote_pattern = re.compile(f'" +(?={delimiter}|$)')
    unpadded_lines = (padded_quote_pattern.sub('"', text) for text in lines)
    reader = csv.reader(unpadded_lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line = first_line
    try:
        for raw_cells in reader:
            cells = [" ".join(cell.split()) for cell in raw_cells]
            if any(cells):
                yield Record(line, cells)
            line = first_line + reader.line_num
    except csv.Error as error:
        raise errors.MalformedRowError(line=line) from error


def find_header(lines: list[str]) -> tuple[Record, str]:
    """Return the first line that names the required columns, and the delimiter that splits it."""
    for line, text in enumerate(lines[: MAX_TITLE_LINE_COUNT + 1], start=1):
        for delimiter in DELIMITERS:
            with suppress(errors.MalformedRowError):
                for record in read_records([text], delimiter=delimiter, first_line=line):
                    if {"name", "email"} <= set(map(find_field, record.cells)):
                        return record, delimiter
    raise errors.HeaderMissingError


def describe_invalid_cells(error: ValidationError, language: Language) -> str:
    causes = []
    for details in error.errors():
        label = FIELD_LABELS[str(details["loc"][0])].render(language)
        if isinstance(details["input"], str):
            label += f' "{details["input"][:MAX_QUOTED_VALUE_LENGTH]}"'
        causes.append(f"{label}: {render_validation_message(details, language)}")
    return " ".join(causes)


def parse_rows(records: list[Record], *, header: Record, language: Language) -> list[MemberRow]:
    fields = [find_field(heading) for heading in header.cells]
    rows_by_email: dict[str, MemberRow] = {}
    row_errors = []
    for line, cells in records:
        if any(cells[len(fields) :]):
            row_errors.append(errors.RowError(line, EXTRA_CELLS.render(language)))
            continue
        values: dict[str, object] = {"line": line}
        for field, cell in zip(fields, cells, strict=False):
            if field and cell:
                values.setdefault(field, cell)
        try:
            row = MemberRow.model_validate(values)
        except ValidationError as error:
            row_errors.append(errors.RowError(line, describe_invalid_cells(error, language)))
            continue
        first_row = rows_by_email.setdefault(row.email, row)
        if first_row is not row and first_row.model_copy(update={"line": line}) != row:
            message = CONFLICTING_DUPLICATE.render(language, email=row.email, line=first_row.line)
            row_errors.append(errors.RowError(line, message))
    if row_errors:
        raise errors.InvalidRowsError(row_errors)
    return list(rows_by_email.values())


def parse_member_file(content: bytes, language: Language) -> MemberFile:
    """Parse and validate `content`. `language` is that of the messages about invalid rows."""
    lines = decode_lines(content)
    header, delimiter = find_header(lines)
    all_records = read_records(
        lines[header.line :], delimiter=delimiter, first_line=header.line + 1
    )
    data_records = (record for record in all_records if record.cells != header.cells)
    records = list(islice(data_records, MAX_ROW_COUNT + 1))
    if len(records) > MAX_ROW_COUNT:
        raise errors.TooManyRowsError(max_row_count=MAX_ROW_COUNT)
    if not records:
        raise errors.NoRowsError
    return MemberFile(
        rows=parse_rows(records, header=header, language=language),
        ignored_columns=[cell for cell in header.cells if cell and not find_field(cell)],
    )

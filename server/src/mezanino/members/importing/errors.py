from dataclasses import asdict, dataclass

from mezanino.core.errors import InvalidInputError, TooLargeError
from mezanino.core.i18n import LocalizedText

MAX_REPORTED_ERROR_COUNT = 100


@dataclass(frozen=True)
class RowError:
    line: int
    message: str


class HeaderMissingError(InvalidInputError):
    code = "import_header_missing"
    message = LocalizedText(
        en="We found no header row with the columns Name and E-mail. "
        "Add one, and save the spreadsheet as CSV UTF-8.",
        pt="Não encontramos um cabeçalho com as colunas Nome e E-mail. "
        "Inclua essa linha e salve a planilha como CSV UTF-8.",
    )


class NoRowsError(InvalidInputError):
    code = "import_empty"
    message = LocalizedText(
        en="The file has no members below its header.",
        pt="O arquivo não tem nenhum membro abaixo do cabeçalho.",
    )


class TooManyRowsError(TooLargeError):
    code = "import_too_many_rows"
    message = LocalizedText(
        en="The file has more than 10,000 rows. Split it and import each part.",
        pt="O arquivo tem mais de 10.000 linhas. Divida-o e importe cada parte.",
    )


class MalformedRowError(InvalidInputError):
    code = "import_malformed_row"
    message = LocalizedText(
        en="Nothing was imported. Line {line} cannot be read: check its quotation marks.",
        pt="Nada foi importado. Não foi possível ler a linha {line}: confira as aspas.",
    )


class InvalidRowsError(InvalidInputError):
    code = "import_invalid_rows"
    message = LocalizedText(
        en="Nothing was imported. Line {line}: {cause}",
        pt="Nada foi importado. Linha {line}: {cause}",
    )

    def __init__(self, row_errors: list[RowError]) -> None:
        super().__init__(line=row_errors[0].line, cause=row_errors[0].message)
        self.row_errors = row_errors

    def build_extra_body(self) -> dict[str, object]:
        return {
            "rowErrorCount": len(self.row_errors),
            "rowErrors": [asdict(error) for error in self.row_errors[:MAX_REPORTED_ERROR_COUNT]],
        }

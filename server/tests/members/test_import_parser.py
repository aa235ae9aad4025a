import pytest

from mezanino.core.i18n import Language
from mezanino.members.importing import errors
from mezanino.members.importing.parser import MAX_ROW_COUNT, parse_member_file

HEADER = "name,email,phone,company\n"
ROW = "João D’Ávila,joao@example.com,(11) 91234-5678,Ação & Cia\n"


def parse_text(text):
    return parse_member_file(text.encode(), Language.ENGLISH)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252"])
@pytest.mark.parametrize(
    "text",
    [
        HEADER + ROW,
        (HEADER + ROW).replace(",", ";").replace("\n", "\r\n"),
        (HEADER + ROW).replace(",", "\t").replace("\n", "\r"),
        "EMPRESA;Telefone;E-MAIL;Nome\nAção & Cia;(11) 91234-5678;JOAO@example.com;João D’Ávila",
        f'sep=,\n"Membros, janeiro\n,,,\n{HEADER}\n,,,\n{ROW}\n \n',
        (HEADER + ROW).replace(",", " ,\u00a0 "),
        HEADER + ' "João  D’Ávila" , "joao@example.com" ,(11) 91234-5678, "Ação & Cia" \n',
        (HEADER + ROW) * 2,
    ],
)
def test_file_variants_give_the_same_row(text, encoding):
    (row,) = parse_member_file(text.encode(encoding), Language.ENGLISH).rows

    assert [row.name, row.email, row.phone, row.company] == ROW.strip().split(",")


@pytest.mark.parametrize(
    ("row_text", "expected_message"),
    [
        ("Lia,lia@", 'E-mail "lia@": Enter a valid e-mail address.'),
        (",lia@example.com", "Name: This is required."),
        ("Lia,lia@example.com,1.19E+10", 'Phone "1.19E+10": Enter a phone number'),
        ("Lia,lia@example.com,,Reis, Lima e Cia", "There are more columns than in the header."),
        ("Lia,joao@example.com", "The e-mail joao@example.com is also on line 3"),
    ],
)
def test_invalid_row_is_named_with_its_line_and_cause(row_text, expected_message):
    with pytest.raises(errors.InvalidRowsError) as exception_info:
        parse_text(f"Members\n{HEADER}{ROW}\n{row_text}")

    (row_error,) = exception_info.value.row_errors
    assert row_error.line == 5
    assert row_error.message.startswith(expected_message)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"", errors.HeaderMissingError),
        (ROW.encode(), errors.HeaderMissingError),
        (b"PK\x03\x04\x00\x81\x8d\xff", errors.HeaderMissingError),
        (HEADER.encode(), errors.NoRowsError),
        (b'name,email,note\nA,a@example.com,"unclosed\nB,b@example.com,', errors.MalformedRowError),
    ],
)
def test_unreadable_file_is_refused(content, expected_error):
    with pytest.raises(expected_error):
        parse_member_file(content, Language.ENGLISH)


@pytest.mark.parametrize(
    ("row_count", "expected_error"),
    [(MAX_ROW_COUNT, errors.InvalidRowsError), (MAX_ROW_COUNT + 1, errors.TooManyRowsError)],
)
def test_row_limit_is_checked_before_the_rows(row_count, expected_error):
    with pytest.raises(expected_error):
        parse_text(HEADER + "Lia\n" * row_count)


def test_unknown_columns_are_reported():
    assert parse_text("Nome,Plano,E-mail\nLia,Flex,lia@example.com").ignored_columns == ["Plano"]

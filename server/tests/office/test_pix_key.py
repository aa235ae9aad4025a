import pytest

from mezanino.core.errors import InvalidInputError
from mezanino.office.pix_key import normalize_pix_key


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("", ""),
        ("Financeiro@Example.com", "financeiro@example.com"),
        ("111.444.777-35", "11144477735"),
        ("12.abc.345/01de-35", "12ABC34501DE35"),
        ("+55 (11) 90000-0000", "+5511900000000"),
        ("+5511900000000", "+5511900000000"),
        ("(11) 90000-0000", "+5511900000000"),
        ("123E4567E12B12D1A456426655440000", "123e4567-e12b-12d1-a456-426655440000"),
    ],
)
def test_pix_key_is_normalized(text, expected):
    assert normalize_pix_key(text) == expected


@pytest.mark.parametrize(
    "text",
    ["pix", "11900000000", "111.444.777-36", "(11) 3000-0100", "joão@example.com", "financeiro@"],
)
def test_invalid_or_ambiguous_pix_key_is_refused(text):
    with pytest.raises(InvalidInputError):
        normalize_pix_key(text)

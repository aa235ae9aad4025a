import pytest

from mezanino.core.tax_ids import InvalidTaxIdError, normalize_tax_id


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("", ""),
        ("111.444.777-35", "11144477735"),
        ("00000012360", "00000012360"),
        ("98765432100", "98765432100"),
        ("11.222.333/0001-81", "11222333000181"),
        ("12.abc.345/01de-35", "12ABC34501DE35"),
        ("ZYXWVUTSRQPO27", "ZYXWVUTSRQPO27"),
        ("0000A1B2000172", "0000A1B2000172"),
    ],
)
def test_valid_tax_id_is_normalized(text, expected):
    assert normalize_tax_id(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "11144477745",
        "11144477736",
        "111.111.111-11",
        "00000000000",
        "1114447773",
        "12360",
        "11144477A35",
        "12ABC34501DE36",
        "12ABC34501DE3A",
        "00000000000000",
        "12ABC34501DE3",
        "12ABÇ34501DE35",
        "..-",
    ],
)
def test_invalid_tax_id_is_refused(text):
    with pytest.raises(InvalidTaxIdError):
        normalize_tax_id(text)

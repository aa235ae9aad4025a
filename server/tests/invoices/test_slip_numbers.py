"""The slip numbers here are synthetic."""

from datetime import date

import pytest

from mezanino.invoices import errors
from mezanino.invoices.slip_numbers import parse_slip_number
from tests.support.time import TODAY


@pytest.mark.parametrize(
    ("text", "expected_due_date", "expected_amount_cents"),
    [
        ("23791.23454 67890.123457 67890.000010 4 99990000015000", "2025-02-21", 15000),
        ("23791.23454 67890.123457 67890.000010 1 10000000015000", "2025-02-22", 15000),
        ("34191.23454 67890.123457 67890.000010 9 17180000058830", "2027-02-10", 58830),
        ("03391.23457 67890.123457 67890.000010 1 16840000003580", "2027-01-07", 3580),
        ("10491.23456 67890.123457 67890.000010 5 21020000000001", "2028-02-29", 1),
        ("07791.23454 67890.123457 67890.000010 9 17469999999999", "2027-03-10", 9999999999),
        ("26091.23456 67890.123457 67890.000010 5 00000000000000", None, None),
        ("34199171800000588301234567890123456789000001", "2027-02-10", 58830),
        ("75691.23453 67890.123457 67890.000093 1 17180000025000", "2027-02-10", 25000),
        ("75691.23453 67890.123457 67890.000044 1 17180000025000", "2027-02-10", 25000),
        ("75691.23453 67890.123457 67890.000036 1 17180000025000", "2027-02-10", 25000),
        ("75691.23453 67890.123457 67890.000036 1 17180000075000", "2027-02-10", 75000),
    ],
)
def test_valid_number_gives_due_date_and_amount(text, expected_due_date, expected_amount_cents):
    slip_number = parse_slip_number(text, reference_date=TODAY)

    assert slip_number.due_date == (expected_due_date and date.fromisoformat(expected_due_date))
    assert slip_number.amount_cents == expected_amount_cents


@pytest.mark.parametrize(
    ("barcode", "expected_line"),
    [
        (
            "34199171800000588301234567890123456789000001",
            "34191234546789012345767890000010917180000058830",
        ),
        (
            "26095000000000000001234567890123456789000001",
            "26091234566789012345767890000010500000000000000",
        ),
        (
            "75691171800000250001234567890123456789000003",
            "75691234536789012345767890000036117180000025000",
        ),
    ],
)
def test_barcode_converts_to_the_typeable_line(barcode, expected_line):
    assert parse_slip_number(barcode, reference_date=TODAY).line == expected_line


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        ("34191234556789012345767890000010917180000058830", errors.SlipCheckDigitError),
        ("34191234546789012345867890000010917180000058830", errors.SlipCheckDigitError),
        ("34191234546789012345767890000011917180000058830", errors.SlipCheckDigitError),
        ("34191234546789012345767890000010017180000058830", errors.SlipCheckDigitError),
        ("34191234546789012345767890000010917190000058830", errors.SlipCheckDigitError),
        ("34191234546789012345767890000010917180000059830", errors.SlipCheckDigitError),
        ("75690171800000250001234567890123456789000003", errors.SlipCheckDigitError),
        ("3419123454678901234576789000001091718000005883", errors.SlipLengthError),
        ("341912345467890123457678900000109107180000058830", errors.SlipLengthError),
        ("", errors.SlipLengthError),
        ("3419123454678901234576789000001091718000005883O", errors.SlipCharacterError),
        ("00000000000000000000000000000000000000000000000", errors.SlipCurrencyError),
        ("3419123454678901234576789000001091718000005883²", errors.SlipCharacterError),
    ],
)
def test_invalid_number_is_refused(text, expected_error):
    with pytest.raises(expected_error):
        parse_slip_number(text, reference_date=TODAY)


def test_check_digit_refusal_names_both_digits():
    with pytest.raises(errors.SlipCheckDigitError) as error_info:
        parse_slip_number("34191234556789012345767890000010917180000058830", reference_date=TODAY)

    assert error_info.value.values == {"position": 10, "actual_digit": "5", "expected_digit": "4"}

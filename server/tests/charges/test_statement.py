import codecs
from datetime import date

import pytest

from mezanino.charges.models import ChargeKind
from tests.support.invoices import MONTH, create_charge, get_statement, parse_csv_rows
from tests.support.time import DEFAULT_NOW, build_timestamp


async def test_statement_sums_each_category(member):
    for index, kind in enumerate(ChargeKind):
        await create_charge(member, 2**index, kind=kind)

    statement = await get_statement(member)

    totals = {item["category"]: item["totalCents"] for item in statement["categories"]}
    assert totals == {"rooms": 3, "hours": 60, "items": 64, "prints": 128, "other": 768}
    assert statement["totalCents"] == 1023


@pytest.mark.parametrize(
    ("day", "time_of_day", "expected_total_cents"),
    [
        (date(2026, 11, 30), "23:59", 0),
        (date(2026, 12, 1), "00:00", 600),
        (date(2026, 12, 31), "22:00", 600),
        (date(2027, 1, 1), "00:00", 0),
    ],
)
async def test_month_follows_office_time(member, day, time_of_day, expected_total_cents):
    await create_charge(member, 600, occurred_at=build_timestamp(time_of_day, day=day))

    assert (await get_statement(member, "2026-12"))["totalCents"] == expected_total_cents


async def test_month_defaults_to_the_current_one(member):
    await create_charge(member, 600, occurred_at=DEFAULT_NOW)

    statement = (await member.get("/statement")).json()

    assert (statement["month"], statement["totalCents"]) == ("2027-01", 600)


@pytest.mark.parametrize(
    ("kind", "quantity", "language", "expected_labels"),
    [
        (ChargeKind.RESERVATION, 90, "en", ("{Ipê}, 1 h 30", "Room")),
        (ChargeKind.LATE_CANCELLATION, 60, "en", ("Late cancellation: {Ipê}, 1 h", "Room")),
        (ChargeKind.PACKAGE, 1200, "en", ("20 h package", "Hour package")),
        (ChargeKind.PACKAGE, 1200, "pt-BR", ("Pacote de 20 h", "Pacote de horas")),
        (ChargeKind.PRINT_JOB, 1, "en", ("Printing, 1 page", "Print")),
        (ChargeKind.PRINT_JOB, 2, "pt-BR", ("Impressão, 2 páginas", "Impressão")),
        (ChargeKind.MANUAL, 0, "en", ("{Ipê}", "Manual charge")),
    ],
)
async def test_labels_are_in_the_request_language(
    member, kind, quantity, language, expected_labels
):
    await create_charge(member, 100, kind=kind, quantity=quantity, description="{Ipê}")
    member.headers["Accept-Language"] = language

    (line,) = (await get_statement(member))["lines"]

    assert (line["label"], line["kindLabel"]) == expected_labels


@pytest.mark.parametrize("month", ["2026-13", "2026-1", "0000-01", "2026-12-01", "2026-12\n"])
async def test_invalid_month_is_refused(member, month):
    assert (await member.get("/statement", params={"month": month})).status_code == 422


async def test_staff_read_a_members_statement(member, staff):
    await create_charge(member, 600)

    assert (await get_statement(staff, memberId=member.id))["totalCents"] == 600


async def test_export_has_the_format_of_brazilian_excel(member):
    await create_charge(member, 123456, description='Cópias; "A4"')
    await create_charge(member, -5, description="Desconto")
    member.headers["Accept-Language"] = "pt"

    response = await member.get("/statement/export", params={"month": MONTH})

    expected_text = (
        "Data;Tipo;Descrição;Valor (R$)\r\n"
        '10/12/2026;Cobrança avulsa;"Cópias; ""A4""";1234,56\r\n'
        "10/12/2026;Crédito;Desconto;-0,05\r\n"
        ";;Total;1234,51\r\n"
    )
    assert response.content == codecs.BOM_UTF8 + expected_text.encode()


@pytest.mark.parametrize("label", ["=1+1", "+55 11", "-10% off", "@SUM(A1)", "\t=1+1"])
async def test_export_keeps_formula_like_text_as_text(member, label):
    await create_charge(member, 100, description=label)

    response = await member.get("/statement/export", params={"month": MONTH})

    assert parse_csv_rows(response)[1][2] == f"'{label}"

"""The Pix codes here are synthetic, except the example in the Central Bank's Pix manual."""

import pytest

from mezanino.invoices.pix import append_crc, build_pix_code
from tests.support.database import update_office
from tests.support.invoices import create_invoice, pay_invoice, void_invoice


def test_crc_matches_the_central_bank_example():
    expected_code = (
        "00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-426655440000520400005303"
        "9865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D"
    )

    assert append_crc(expected_code.removesuffix("63041D3D")) == expected_code


@pytest.mark.parametrize(
    ("key", "amount_cents", "transaction_id", "expected_code"),
    [
        (
            "financeiro@example.com",
            58830,
            "FAT2027010001",
            "00020126440014br.gov.bcb.pix0122financeiro@example.com5204000053039865406588.305"
            "802BR5917COWORKING EXEMPLO6009SAO PAULO62170513FAT2027010001630473B7",
        ),
        (
            "+5511900000000",
            1,
            "FAT2027010001",
            "00020126360014br.gov.bcb.pix0114+551190000000052040000530398654040.015802BR5917C"
            "OWORKING EXEMPLO6009SAO PAULO62170513FAT20270100016304C94C",
        ),
        (
            "12ABC34501DE35",
            123450,
            "FAT2027010001",
            "00020126360014br.gov.bcb.pix011412ABC34501DE3552040000530398654071234.505802BR59"
            "17COWORKING EXEMPLO6009SAO PAULO62170513FAT20270100016304FB3F",
        ),
        (
            "financeiro@example.com",
            58830,
            "FAT385",
            "00020126440014br.gov.bcb.pix0122financeiro@example.com5204000053039865406588.305"
            "802BR5917COWORKING EXEMPLO6009SAO PAULO62100506FAT38563040058",
        ),
    ],
)
def test_code_encodes_key_amount_and_transaction_id(
    key, amount_cents, transaction_id, expected_code
):
    code = build_pix_code(
        key=key,
        merchant_name="COWORKING EXEMPLO",
        merchant_city="SÃO PAULO",
        amount_cents=amount_cents,
        transaction_id=transaction_id,
    )

    assert code == expected_code


def test_long_name_and_city_are_truncated():
    code = build_pix_code(
        key="a" * 60 + "@mail.example.com",
        merchant_name="Ñ" * 40,
        merchant_city="Ç" * 40,
        amount_cents=999_999_999_999,
        transaction_id="T" * 25,
    )

    assert code.endswith(f"5925{'N' * 25}6015{'C' * 15}62290525{'T' * 25}630467EE")


async def test_invoice_code_has_its_amount_and_number(admin, member, runtime):
    await update_office(runtime, pix_key="financeiro@example.com")

    invoice = await create_invoice(admin, member, 58830)

    assert "5406588.30" in invoice["pixCode"]
    assert "0511FAT20270001" in invoice["pixCode"]


async def test_invoice_has_no_code_without_an_office_key(admin, member):
    assert (await create_invoice(admin, member, 100))["pixCode"] is None


@pytest.mark.parametrize("send_change", [pay_invoice, void_invoice])
async def test_paid_or_void_invoice_has_no_code(admin, member, runtime, send_change):
    await update_office(runtime, pix_key="financeiro@example.com")
    invoice = await create_invoice(admin, member, 100)

    assert (await send_change(admin, invoice)).json()["pixCode"] is None

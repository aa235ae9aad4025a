import pytest

from mezanino.charges.models import ChargeKind
from mezanino.invoices.models import Invoice
from mezanino.members.models import Company, Member
from tests.support.charges import list_charge_amounts
from tests.support.database import delete_row, insert_row, update_row
from tests.support.invoices import (
    create_charge,
    create_invoice,
    get_invoice,
    list_invoice_totals,
    pay_invoice,
    post_invoice,
    reverse_payment,
    void_invoice,
)
from tests.support.members import create_push_token
from tests.support.responses import get_refusal
from tests.support.time import DEFAULT_NOW, build_timestamp


async def test_invoice_takes_uninvoiced_charges_up_to_month_end_and_added_lines(
    admin, member, other_member
):
    await create_charge(member, 100, occurred_at=build_timestamp("10:00", day_offset=-90))
    await create_charge(member, 200)
    await create_charge(member, 400, occurred_at=DEFAULT_NOW)
    await create_charge(other_member, 800)

    invoice = await create_invoice(admin, member, 5000, -50)

    assert [line["amountCents"] for line in invoice["lines"]] == [100, 200, 5000, -50]
    assert invoice["totalCents"] == 5250


@pytest.mark.parametrize("amounts", [(), (-100,), (100, -100)])
async def test_total_of_zero_or_less_is_refused_and_charges_nothing(
    admin, member, runtime, amounts
):
    response = await post_invoice(admin, member, *amounts)

    assert get_refusal(response) == (422, "nothing_to_invoice")
    assert await list_charge_amounts(runtime) == []


async def test_preview_lists_what_the_invoice_would_take(admin, member):
    await create_invoice(admin, member, 100)
    await create_charge(member, 200)
    await create_charge(member, 400, occurred_at=DEFAULT_NOW)

    params = {"memberId": member.id, "month": "2026-12"}
    response = await admin.get("/invoices/preview", params=params)

    assert response.json()["totalCents"] == 200


async def test_refusal_and_void_leave_no_gap_and_reuse_no_number(admin, member):
    await void_invoice(admin, await create_invoice(admin, member, 100))
    await post_invoice(admin, member, expectedTotalCents=99)

    invoice = await create_invoice(admin, member)

    assert invoice["number"] == "2027-0002"


async def test_number_grows_past_four_digits(admin, member, runtime):
    invoice = await create_invoice(admin, member, 100)
    await update_row(runtime, Invoice, invoice["id"], sequence_number=9999)

    assert (await create_invoice(admin, member, 100))["number"] == "2027-10000"


async def test_retried_request_issues_one_invoice(admin, member):
    for _ in range(2):
        await create_invoice(admin, member, 100, headers={"Idempotency-Key": "key"})

    assert await list_invoice_totals(member) == [100]


async def test_payer_is_the_member_without_a_company(admin, member, runtime):
    await update_row(runtime, Member, member.id, tax_id="98765432100")

    invoice = await create_invoice(admin, member, 100)

    assert (invoice["payerName"], invoice["payerTaxId"]) == ("Ana Souza", "98765432100")


async def test_payer_is_a_copy_of_the_company(admin, member, runtime):
    company = await insert_row(runtime, Company(name="Souza Ltda", tax_id="12ABC34501DE35"))
    await update_row(runtime, Member, member.id, company_id=company.id, tax_id="98765432100")
    invoice = await create_invoice(admin, member, 100)

    await update_row(runtime, Company, company.id, name="Renamed", tax_id="")

    invoice = await get_invoice(member, invoice)
    assert (invoice["payerName"], invoice["payerTaxId"]) == ("Souza Ltda", "12ABC34501DE35")


async def test_lines_are_in_the_readers_language(admin, member):
    await create_charge(member, 58000, kind=ChargeKind.PACKAGE, quantity=1200)
    invoice = await create_invoice(admin, member)
    member.headers["Accept-Language"] = "pt"

    (line,) = (await get_invoice(member, invoice))["lines"]

    assert (invoice["lines"][0]["label"], line["label"]) == ("20 h package", "Pacote de 20 h")


async def test_member_gets_a_push_that_opens_the_invoice(admin, member, fakes):
    await create_push_token(member)

    invoice = await create_invoice(admin, member, 58830)

    (push,) = fakes.push_sender.sent
    assert push.body == "Invoice 2027-0001 for R$\xa0588,30 is due on 15 January 2027."
    assert push.data["link"] == f"/invoices/{invoice['id']}"


async def test_invoice_outlives_its_member_and_cannot_change(admin, member, runtime):
    invoice = (await pay_invoice(admin, await create_invoice(admin, member, 100))).json()

    await delete_row(runtime, Member, member.id)

    assert get_refusal(await reverse_payment(admin, invoice)) == (409, "invoice_member_deleted")
    assert await get_invoice(admin, invoice) == invoice | {"memberId": None}

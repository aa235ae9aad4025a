import pytest

from mezanino.audit.models import AuditEntry
from tests.support.charges import list_charge_amounts
from tests.support.database import fetch_rows
from tests.support.invoices import (
    PAST_DUE_DATE,
    build_lines,
    close_month,
    create_charge,
    create_invoice,
    patch_invoice,
    pay_invoice,
    put_slip,
    reverse_payment,
    void_invoice,
)
from tests.support.responses import get_refusal


async def test_edit_replaces_only_the_lines_that_the_admin_added(admin, member):
    await create_charge(member, 450)
    invoice = await create_invoice(admin, member, 100, 200)

    invoice = (await patch_invoice(admin, invoice, lines=build_lines(200, -30))).json()

    assert [line["amountCents"] for line in invoice["lines"]] == [450, 200, -30]
    assert invoice["totalCents"] == 620


async def test_repeated_edit_appends_one_reversal_and_rewrites_no_charge(admin, member, runtime):
    invoice = await create_invoice(admin, member, 100, 100)

    for _ in range(2):
        await patch_invoice(admin, invoice, lines=build_lines(100, 120))

    assert await list_charge_amounts(runtime) == [-100, 100, 100, 120]


async def test_repeated_edit_is_audited_once(admin, member, runtime):
    invoice = await create_invoice(admin, member, 100)

    for _ in range(2):
        await patch_invoice(admin, invoice, lines=build_lines(60, 40))

    assert len(await fetch_rows(runtime, AuditEntry, action="invoice.updated")) == 1


async def test_edit_that_repeats_a_consumption_line_is_refused(admin, member):
    await create_charge(member, 450)
    invoice = await create_invoice(admin, member, 100)

    response = await patch_invoice(admin, invoice, lines=invoice["lines"])

    assert get_refusal(response) == (422, "invalid_input")


async def test_edit_to_a_total_of_zero_is_refused(admin, member, runtime):
    invoice = await create_invoice(admin, member, 100)

    response = await patch_invoice(admin, invoice, lines=[])

    assert get_refusal(response) == (422, "nothing_to_invoice")
    assert await list_charge_amounts(runtime) == [100]


async def test_void_releases_the_charges_to_the_next_invoice(admin, member):
    await create_charge(member, 450)
    invoice = await create_invoice(admin, member, 100)
    await patch_invoice(admin, invoice, lines=build_lines(120))

    response = await void_invoice(admin, invoice)

    assert response.json()["state"] == "void"
    assert (await create_invoice(admin, member))["totalCents"] == 570


async def test_repeated_void_releases_nothing_from_the_next_invoice(admin, member):
    invoice = await create_invoice(admin, member, 100)
    await void_invoice(admin, invoice)
    await create_invoice(admin, member)

    response = await void_invoice(admin, invoice)

    assert response.status_code == 200
    assert (await close_month(admin)).json()["invoiceCount"] == 0


@pytest.mark.parametrize(
    ("body", "expected_date"), [({}, "2027-01-12"), ({"paidOn": "2027-01-08"}, "2027-01-08")]
)
async def test_payment_records_its_date(admin, member, body, expected_date):
    invoice = await create_invoice(admin, member, 100)

    invoice = (await pay_invoice(admin, invoice, **body)).json()

    assert (invoice["state"], invoice["paidOn"]) == ("paid", expected_date)


async def test_payment_in_the_future_is_refused(admin, member):
    invoice = await create_invoice(admin, member, 100)

    response = await pay_invoice(admin, invoice, paidOn="2027-01-13")

    assert get_refusal(response) == (422, "payment_in_future")


async def test_payment_of_an_outdated_total_is_refused(admin, member):
    invoice = await create_invoice(admin, member, 100)
    await patch_invoice(admin, invoice, lines=build_lines(120))

    response = await pay_invoice(admin, invoice, expectedTotalCents=100)

    assert get_refusal(response) == (409, "total_changed")


async def test_reversed_payment_restores_the_invoice_with_its_slip(admin, member):
    invoice = await create_invoice(admin, member, 100, dueDate=PAST_DUE_DATE)
    invoice = (await put_slip(admin, invoice)).json()
    await pay_invoice(admin, invoice)

    assert (await reverse_payment(admin, invoice)).json() == invoice


@pytest.mark.parametrize("send_change", [patch_invoice, void_invoice, pay_invoice, put_slip])
async def test_paid_invoice_cannot_change(admin, member, send_change):
    invoice = await create_invoice(admin, member, 100)
    await pay_invoice(admin, invoice)

    assert get_refusal(await send_change(admin, invoice)) == (409, "invoice_paid")


@pytest.mark.parametrize("send_change", [patch_invoice, pay_invoice, reverse_payment, put_slip])
async def test_void_invoice_cannot_change(admin, member, send_change):
    invoice = await create_invoice(admin, member, 100)
    await void_invoice(admin, invoice)

    assert get_refusal(await send_change(admin, invoice)) == (409, "invoice_void")


async def test_every_change_is_audited(admin, member, runtime):
    invoice = await create_invoice(admin, member, 100)

    await patch_invoice(admin, invoice, lines=build_lines(60, 40))
    for send_change in (put_slip, pay_invoice, reverse_payment, void_invoice):
        await send_change(admin, invoice)
    await close_month(admin)

    entries = await fetch_rows(runtime, AuditEntry, actor_id=admin.actor.id)
    assert {entry.action for entry in entries} == {
        "invoice.created",
        "invoice.updated",
        "slip.attached",
        "payment.recorded",
        "payment.reversed",
        "invoice.voided",
        "month.closed",
    }

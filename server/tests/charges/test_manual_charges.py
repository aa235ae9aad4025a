import pytest

from mezanino.audit.models import AuditEntry
from tests.support.charges import list_charge_amounts
from tests.support.database import fetch_rows
from tests.support.invoices import MONTH, create_invoice, get_statement, post_invoice
from tests.support.time import build_timestamp


async def post_charge(user, member, amount_cents, *, headers=None, **values):
    body = {"memberId": member.id, "label": "Scanning", "amountCents": amount_cents, **values}
    return await user.post("/charges", json=body, headers=headers)


async def test_staff_charge_appears_on_the_statement(staff, member):
    await post_charge(staff, member, 450)

    (line,) = (await get_statement(member, "2027-01"))["lines"]
    assert (line["label"], line["amountCents"]) == ("Scanning", 450)


async def test_charge_is_audited_with_its_actor(staff, member, runtime):
    await post_charge(staff, member, 450)

    (entry,) = await fetch_rows(runtime, AuditEntry)
    assert (entry.action, entry.actor_id) == ("charge.created", staff.actor.id)


async def test_only_an_admin_enters_a_credit(admin, staff, member):
    responses = [await post_charge(user, member, -450) for user in (admin, staff)]

    assert [response.status_code for response in responses] == [201, 403]


@pytest.mark.parametrize(
    ("month", "expected_timestamp"),
    [(MONTH, "2026-12-31T23:59:59-03:00"), ("2027-03", "2027-01-12T09:00:00-03:00")],
)
async def test_charge_is_dated_in_its_month_but_never_in_the_future(
    admin, member, clock, month, expected_timestamp
):
    clock.fixed_now = build_timestamp("09:00")

    response = await post_charge(admin, member, -450, month=month)

    assert response.json()["occurredAt"] == expected_timestamp


async def test_credit_in_the_month_of_a_void_invoice_waives_it(admin, member):
    invoice = await create_invoice(admin, member, 450)
    (await admin.delete(f"/invoices/{invoice['id']}")).raise_for_status()

    await post_charge(admin, member, -450, month=MONTH)

    assert (await post_invoice(admin, member)).json()["code"] == "nothing_to_invoice"


@pytest.mark.parametrize("amount_cents", [0, 4.5, "450", 100_000_001, -100_000_001])
async def test_invalid_amount_is_refused(admin, member, amount_cents):
    assert "amountCents" in (await post_charge(admin, member, amount_cents)).json()["fields"]


async def test_retried_request_charges_once(staff, member, runtime):
    for _ in range(2):
        await post_charge(staff, member, 450, headers={"Idempotency-Key": "key"})

    assert await list_charge_amounts(runtime) == [450]

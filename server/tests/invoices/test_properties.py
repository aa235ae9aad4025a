"""Random sequences of billing operations never make or lose a cent."""

from random import Random

import pytest

from tests.support.charges import list_charge_amounts
from tests.support.invoice_invariants import assert_billing_invariants
from tests.support.invoices import (
    build_lines,
    close_month,
    create_charge,
    patch_invoice,
    pay_invoice,
    post_invoice,
    reverse_payment,
    void_invoice,
)
from tests.support.responses import list_items
from tests.support.time import build_timestamp

MONTHS = ("2026-11", "2026-12", "2027-01")
STEP_COUNT = 40
EXPECTED_REFUSAL_CODES = ("invoice_paid", "invoice_void", "nothing_to_invoice")


def assert_expected_outcome(response):
    assert response.is_success or response.json()["code"] in EXPECTED_REFUSAL_CODES


class BillingSimulation:
    """Sends random operations, and tracks the sum of charges independently of the server."""

    def __init__(self, seed, admin, members):
        self.random = Random(seed)
        self.admin = admin
        self.members = members
        self.statement_cents = 0
        self.added_cents_by_invoice_id = {}

    @property
    def expected_total_cents(self):
        return self.statement_cents + sum(self.added_cents_by_invoice_id.values())

    def choose_amounts(self):
        return self.random.choices((-700, -1, 1, 250, 999), k=self.random.randint(0, 3))

    async def choose_invoice(self):
        invoices = await list_items(self.admin, "/invoices", limit=3)
        return self.random.choice(invoices) if invoices else None

    async def add_charge(self):
        amount_cents = self.random.randint(-500, 1000)
        occurred_at = build_timestamp("04:00", day_offset=-self.random.randint(0, 70))
        await create_charge(self.random.choice(self.members), amount_cents, occurred_at=occurred_at)
        self.statement_cents += amount_cents

    async def close_month(self):
        (await close_month(self.admin, self.random.choice(MONTHS))).raise_for_status()

    async def create_invoice(self):
        member, month = self.random.choice(self.members), self.random.choice(MONTHS)
        amounts = self.choose_amounts()
        response = await post_invoice(self.admin, member, *amounts, month=month)
        assert_expected_outcome(response)
        if response.is_success:
            self.added_cents_by_invoice_id[response.json()["id"]] = sum(amounts)

    async def edit_invoice(self):
        if invoice := await self.choose_invoice():
            amounts = self.choose_amounts()
            response = await patch_invoice(self.admin, invoice, lines=build_lines(*amounts))
            assert_expected_outcome(response)
            if response.is_success:
                self.added_cents_by_invoice_id[invoice["id"]] = sum(amounts)

    async def change_invoice_state(self):
        if invoice := await self.choose_invoice():
            send_change = self.random.choice((void_invoice, pay_invoice, reverse_payment))
            assert_expected_outcome(await send_change(self.admin, invoice))

    async def run_random_operation(self):
        operations = (
            self.add_charge,
            self.close_month,
            self.create_invoice,
            self.edit_invoice,
            self.change_invoice_state,
        )
        (operation,) = self.random.choices(operations, weights=(3, 1, 1, 2, 3))
        await operation()


@pytest.mark.parametrize("seed", range(4))
async def test_invoiced_plus_uninvoiced_equals_all_charges(
    admin, member, other_member, runtime, seed
):
    simulation = BillingSimulation(seed, admin, [member, other_member])

    for _ in range(STEP_COUNT):
        await simulation.run_random_operation()

        await assert_billing_invariants(runtime)
        assert sum(await list_charge_amounts(runtime)) == simulation.expected_total_cents

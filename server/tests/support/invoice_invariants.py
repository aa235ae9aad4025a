from collections import Counter

from mezanino.charges.models import Charge
from mezanino.invoices.models import Invoice, InvoiceState
from tests.support.database import fetch_rows


async def assert_billing_invariants(runtime):
    """Assert that each cent is on one invoice or uninvoiced."""
    charges = await fetch_rows(runtime, Charge)
    invoices = await fetch_rows(runtime, Invoice)
    valid_invoices = [invoice for invoice in invoices if invoice.state is not InvoiceState.VOID]
    invoice_ids_by_charge_id = {str(charge.id): charge.invoice_id for charge in charges}
    cents_by_invoice_id = Counter()
    for charge in charges:
        cents_by_invoice_id[charge.invoice_id] += charge.amount_cents

    for invoice in valid_invoices:
        assert invoice.total_cents == cents_by_invoice_id[invoice.id]
        assert invoice.total_cents == sum(line["amount_cents"] for line in invoice.lines)
        assert {invoice_ids_by_charge_id[line["id"]] for line in invoice.lines} == {invoice.id}
    sequence_numbers = sorted(invoice.sequence_number for invoice in invoices)
    assert sequence_numbers == list(range(1, len(invoices) + 1))
    invoiced_cents = sum(invoice.total_cents for invoice in valid_invoices)
    assert invoiced_cents + cents_by_invoice_id[None] == cents_by_invoice_id.total()

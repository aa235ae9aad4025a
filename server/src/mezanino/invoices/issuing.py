"""Turns uninvoiced charges into invoices, for one member or for all of them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text

from mezanino.invoices.errors import TotalChangedError
from mezanino.invoices.pushes import INVOICE_ISSUED, InvoiceHeader, enqueue_invoice_pushes
from mezanino.invoices.schemas import BillingRunCreate
from mezanino.office.calendar import get_month_interval
from mezanino.office.context import ServiceContext

# A database sequence would leave a gap after each rollback.
LOCK_NUMBERING_STATEMENT = text("SELECT pg_advisory_xact_lock(hashtext('invoice_numbering'))")

# One statement has one snapshot, so the charges that it sums, copies and links are the same
# ones. A charge that commits meanwhile stays uninvoiced.
ISSUE_STATEMENT = text("""
    WITH totals AS (
        SELECT member_id,
               sum(amount_cents) AS total_cents,
               jsonb_agg(
                   to_jsonb(charges) - ARRAY['member_id', 'invoice_id']
                   ORDER BY occurred_at, amount_cents DESC, id
               ) AS lines
        FROM charges
        WHERE invoice_id IS NULL AND occurred_at < :month_end AND member_id = ANY(:member_ids)
        GROUP BY member_id
        HAVING sum(amount_cents) > 0
    ), numbered AS (
        SELECT totals.*,
               members.name AS member_name,
               coalesce(companies.name, members.name) AS payer_name,
               coalesce(companies.tax_id, members.tax_id) AS payer_tax_id,
               (SELECT coalesce(max(sequence_number), 0) FROM invoices)
                   + row_number() OVER (ORDER BY members.search_text, members.id) AS sequence_number
        FROM totals
        JOIN members ON members.id = totals.member_id
        LEFT JOIN companies ON companies.id = members.company_id
    ), issued AS (
        INSERT INTO invoices (
            id, member_id, member_name, payer_name, payer_tax_id, lines, total_cents,
            sequence_number, number, month, state, issued_at, due_date
        )
        SELECT gen_random_uuid(), member_id, member_name, payer_name, payer_tax_id, lines,
               total_cents, sequence_number,
               :number_prefix || to_char(sequence_number, 'FM9999990000'),
               :month, 'open', :now, :due_date
        FROM numbered
        RETURNING id, member_id, number, total_cents, due_date
    ), linked AS (
        UPDATE charges SET invoice_id = issued.id
        FROM issued
        WHERE charges.member_id = issued.member_id
          AND invoice_id IS NULL AND occurred_at < :month_end
    )
    SELECT id, member_id, number, total_cents, due_date FROM issued
""")


def require_expected_total(total_cents: int, expected_total_cents: int | None) -> None:
    if expected_total_cents not in (None, total_cents):
        raise TotalChangedError(total_cents=total_cents, expected_total_cents=expected_total_cents)


async def issue_invoices(
    context: ServiceContext, *, member_ids: Sequence[UUID], create: BillingRunCreate
) -> list[InvoiceHeader]:
    """Issue an invoice to each member whose uninvoiced total is above zero.

    The caller holds the lock of every member in `member_ids`.
    """
    await context.db_session.flush()
    await context.db_session.execute(LOCK_NUMBERING_STATEMENT)
    parameters = {
        "member_ids": member_ids,
        "month": create.month,
        "month_end": get_month_interval(context.office, create.month).end,
        "due_date": create.due_date,
        "number_prefix": f"{context.today.year}-",
        "now": context.now,
    }
    rows = await context.db_session.execute(ISSUE_STATEMENT, parameters)
    invoices = [InvoiceHeader._make(row) for row in rows]
    total_cents = sum(invoice.total_cents for invoice in invoices)
    require_expected_total(total_cents, create.expected_total_cents)
    await enqueue_invoice_pushes(context, INVOICE_ISSUED, invoices)
    return invoices

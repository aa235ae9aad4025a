"""An invoice's copies of its charges, and the lines that an admin types on it."""

from collections.abc import Sequence
from uuid import UUID

from mezanino.charges.models import Charge, ChargeKind
from mezanino.charges.schemas import ChargeDetails, ManualLine
from mezanino.charges.service import record_charge, record_manual_charge
from mezanino.invoices.errors import NothingToInvoiceError
from mezanino.invoices.models import Invoice
from mezanino.office.context import ServiceContext


class InvoiceLine(ChargeDetails):
    is_editable: bool = False


def load_lines(invoice: Invoice) -> list[InvoiceLine]:
    return [InvoiceLine.model_validate(line) for line in invoice.lines]


def store_lines(invoice: Invoice, lines: Sequence[InvoiceLine]) -> None:
    total_cents = sum(line.amount_cents for line in lines)
    if total_cents <= 0:
        raise NothingToInvoiceError(total_cents=total_cents)
    invoice.lines = [line.model_dump(mode="json") for line in lines]
    invoice.total_cents = total_cents


def build_editable_line(charge: Charge) -> InvoiceLine:
    return InvoiceLine.model_validate(charge).model_copy(update={"is_editable": True})


def replace_editable_lines(
    context: ServiceContext,
    invoice: Invoice,
    *,
    member_id: UUID,
    manual_lines: Sequence[ManualLine],
) -> None:
    """Make `manual_lines` the editable lines. Repeating the call changes nothing.

    A removed line's charge is cancelled by a reversal. Both stay linked to the invoice, and
    appear only on the statement.
    """
    new_lines = list(manual_lines)
    kept_lines = []
    for line in load_lines(invoice):
        if not line.is_editable:
            kept_lines.append(line)
            continue
        equal_lines = [
            new_line
            for new_line in new_lines
            if (new_line.label, new_line.amount_cents) == (line.description, line.amount_cents)
        ]
        if equal_lines:
            new_lines.remove(equal_lines[0])
            kept_lines.append(line)
        else:
            record_charge(
                context,
                member_id=member_id,
                kind=ChargeKind.MANUAL_REVERSAL,
                ref_id=line.id,
                amount_cents=-line.amount_cents,
                occurred_at=line.occurred_at,
                description=line.description,
                invoice_id=invoice.id,
            )
    added_charges = [
        record_manual_charge(
            context, new_line, member_id=member_id, month=invoice.month, invoice_id=invoice.id
        )
        for new_line in new_lines
    ]
    store_lines(invoice, [*kept_lines, *map(build_editable_line, added_charges)])

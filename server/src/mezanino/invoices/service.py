"""Creates and changes invoices. Locks: the member, then the invoice or the numbering."""

from uuid import UUID

from mezanino.charges.service import record_manual_charge, release_charges
from mezanino.core.file_storage import delete_file_after_commit
from mezanino.invoices import audit, errors
from mezanino.invoices.issuing import issue_invoices, require_expected_total
from mezanino.invoices.lines import (
    build_editable_line,
    load_lines,
    replace_editable_lines,
    store_lines,
)
from mezanino.invoices.models import Invoice, InvoiceState
from mezanino.invoices.schemas import InvoiceCreate, InvoiceUpdate, PaymentCreate
from mezanino.members.access import Actor
from mezanino.members.records import get_record, lock_owner
from mezanino.members.service import lock_member
from mezanino.notifications.service import cancel_pushes
from mezanino.office.context import ServiceContext


def require_member_id(invoice: Invoice) -> UUID:
    if invoice.member_id is None:
        raise errors.InvoiceMemberDeletedError(invoice_id=invoice.id)
    return invoice.member_id


async def lock_invoice(context: ServiceContext, *, actor: Actor, invoice_id: UUID) -> Invoice:
    """Lock the invoice's member, then the invoice."""
    await lock_owner(context, Invoice, record_id=invoice_id)
    invoice = await get_record(context, Invoice, actor=actor, record_id=invoice_id, for_update=True)
    require_member_id(invoice)
    return invoice


def require_open(invoice: Invoice) -> None:
    if invoice.state is InvoiceState.PAID:
        raise errors.InvoicePaidError(invoice_id=invoice.id)
    if invoice.state is InvoiceState.VOID:
        raise errors.InvoiceVoidError(invoice_id=invoice.id)


def detach_slip(context: ServiceContext, invoice: Invoice) -> None:
    if invoice.slip_path:
        delete_file_after_commit(context.db_session, file_path=invoice.slip_path)
    invoice.slip_path = invoice.slip_barcode = None


async def create_invoice(
    context: ServiceContext, *, actor: Actor, create: InvoiceCreate
) -> Invoice:
    await lock_member(context, member_id=create.member_id)
    added_lines = [
        build_editable_line(
            record_manual_charge(context, line, member_id=create.member_id, month=create.month)
        )
        for line in create.lines
    ]
    headers = await issue_invoices(context, member_ids=[create.member_id], create=create)
    if not headers:
        raise errors.NothingToInvoiceError(member_id=create.member_id, month=create.month)
    invoice = await context.db_session.get_one(Invoice, headers[0].id)
    added_ids = {line.id for line in added_lines}
    statement_lines = [line for line in load_lines(invoice) if line.id not in added_ids]
    store_lines(invoice, statement_lines + added_lines)
    audit.record_invoice_change(context, audit.INVOICE_CREATED, actor=actor, invoice=invoice)
    return invoice


async def update_invoice(
    context: ServiceContext, *, actor: Actor, invoice_id: UUID, update: InvoiceUpdate
) -> Invoice:
    invoice = await lock_invoice(context, actor=actor, invoice_id=invoice_id)
    require_open(invoice)
    previous_total_cents, previous_due_date = invoice.total_cents, invoice.due_date
    previous_lines = load_lines(invoice)
    if update.lines is not None:
        member_id = require_member_id(invoice)
        replace_editable_lines(context, invoice, member_id=member_id, manual_lines=update.lines)
    invoice.due_date = update.due_date or invoice.due_date
    if (load_lines(invoice), invoice.due_date) == (previous_lines, previous_due_date):
        return invoice
    if invoice.due_date >= context.today:
        invoice.is_overdue_push_sent = False
    if (invoice.total_cents, invoice.due_date) != (previous_total_cents, previous_due_date):
        detach_slip(context, invoice)
        await cancel_pushes(context, record_id=invoice.id)
    audit.record_invoice_change(
        context,
        audit.INVOICE_UPDATED,
        actor=actor,
        invoice=invoice,
        previous_total_cents=previous_total_cents,
        previous_due_date=previous_due_date,
    )
    return invoice


async def void_invoice(context: ServiceContext, *, actor: Actor, invoice_id: UUID) -> Invoice:
    """Void an invoice and release its charges. Repeating the call returns it unchanged."""
    invoice = await lock_invoice(context, actor=actor, invoice_id=invoice_id)
    if invoice.state is InvoiceState.VOID:
        return invoice
    require_open(invoice)
    invoice.state = InvoiceState.VOID
    detach_slip(context, invoice)
    await cancel_pushes(context, record_id=invoice.id)
    await release_charges(context, member_id=require_member_id(invoice), invoice_id=invoice.id)
    audit.record_invoice_change(context, audit.INVOICE_VOIDED, actor=actor, invoice=invoice)
    return invoice


async def record_payment(
    context: ServiceContext, *, actor: Actor, invoice_id: UUID, create: PaymentCreate
) -> Invoice:
    invoice = await lock_invoice(context, actor=actor, invoice_id=invoice_id)
    require_open(invoice)
    require_expected_total(invoice.total_cents, create.expected_total_cents)
    paid_on = create.paid_on or context.today
    if paid_on > context.today:
        raise errors.PaymentInFutureError(paid_on=paid_on, today=context.today)
    invoice.state, invoice.paid_on = InvoiceState.PAID, paid_on
    await cancel_pushes(context, record_id=invoice.id)
    audit.record_invoice_change(
        context, audit.PAYMENT_RECORDED, actor=actor, invoice=invoice, paid_on=paid_on
    )
    return invoice


async def reverse_payment(context: ServiceContext, *, actor: Actor, invoice_id: UUID) -> Invoice:
    """Reopen a paid invoice. Repeating the call returns it unchanged."""
    invoice = await lock_invoice(context, actor=actor, invoice_id=invoice_id)
    if invoice.state is InvoiceState.VOID:
        raise errors.InvoiceVoidError(invoice_id=invoice.id)
    if invoice.state is InvoiceState.PAID:
        invoice.state, invoice.paid_on = InvoiceState.OPEN, None
        audit.record_invoice_change(context, audit.PAYMENT_REVERSED, actor=actor, invoice=invoice)
    return invoice

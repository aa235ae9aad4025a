"""The slips that the bank issues and an admin attaches."""

from uuid import UUID

from sqlalchemy import select

from mezanino.core.file_storage import get_stored_file_type, store_file
from mezanino.core.file_types import FileType, validate_upload
from mezanino.invoices import audit, errors
from mezanino.invoices.models import Invoice, InvoiceState
from mezanino.invoices.queries import derive_state
from mezanino.invoices.schemas import SlipRead, SlipUpload
from mezanino.invoices.service import detach_slip, lock_invoice, require_open
from mezanino.invoices.slip_numbers import parse_slip_number
from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext

SLIP_FILE_TYPES = (FileType.PDF, FileType.JPG, FileType.PNG)


def build_slip_read(invoice: Invoice) -> SlipRead | None:
    """Return the invoice's slip, or None if it has none or cannot be paid."""
    if invoice.state is not InvoiceState.OPEN or not invoice.slip_path or not invoice.slip_barcode:
        return None
    slip_number = parse_slip_number(invoice.slip_barcode, reference_date=invoice.due_date)
    file_name = f"boleto-{invoice.number}.{get_stored_file_type(invoice.slip_path)}"
    return SlipRead.build_from(slip_number, file_name=file_name)


def validate_slip_amount(
    context: ServiceContext, invoice: Invoice, *, slip_cents: int, is_confirmed: bool
) -> None:
    """Accept the invoice's total or, once confirmed, a higher amount for an overdue invoice."""
    if slip_cents == invoice.total_cents:
        return
    amounts = {"slip_cents": slip_cents, "total_cents": invoice.total_cents}
    is_overdue = derive_state(invoice, context.today) is InvoiceState.OVERDUE
    if slip_cents < invoice.total_cents or not is_overdue:
        raise errors.SlipAmountMismatchError(**amounts)
    if not is_confirmed:
        raise errors.SlipAmountUnconfirmedError(**amounts)


async def attach_slip(
    context: ServiceContext, *, actor: Actor, invoice_id: UUID, upload: SlipUpload
) -> Invoice:
    file_type = await validate_upload(upload.file, accepted_types=SLIP_FILE_TYPES)
    invoice = await lock_invoice(context, actor=actor, invoice_id=invoice_id)
    require_open(invoice)
    slip_number = parse_slip_number(upload.slip_barcode, reference_date=invoice.due_date)
    slip_cents = slip_number.amount_cents or invoice.total_cents
    validate_slip_amount(
        context, invoice, slip_cents=slip_cents, is_confirmed=upload.confirm_higher_amount
    )
    detach_slip(context, invoice)
    invoice.slip_barcode = slip_number.line
    invoice.slip_path = await store_file(
        context.db_session, context.settings, source=upload.file.file, file_type=file_type
    )
    audit.record_invoice_change(
        context, audit.SLIP_ATTACHED, actor=actor, invoice=invoice, slip_cents=slip_cents
    )
    return invoice


async def delete_member_slips(context: ServiceContext, *, member_id: UUID) -> None:
    """Delete the slip files of a member who is being deleted. The caller holds their lock."""
    statement = select(Invoice).where(
        Invoice.member_id == member_id, Invoice.slip_path.is_not(None)
    )
    for invoice in await context.db_session.scalars(statement):
        detach_slip(context, invoice)

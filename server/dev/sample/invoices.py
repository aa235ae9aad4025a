"""Closes the earlier months. The last one is left for the admin to close, but for two members."""

from datetime import date
from io import BytesIO

from fastapi import UploadFile
from sqlalchemy import select

from dev.sample.office import SampleOffice
from dev.sample.slips import build_slip_line, build_slip_pdf
from mezanino.charges.schemas import ChargeCreate, ManualLine
from mezanino.charges.service import create_manual_charge
from mezanino.invoices.billing_runs import create_billing_run
from mezanino.invoices.jobs import notify_overdue_invoices
from mezanino.invoices.models import Invoice
from mezanino.invoices.schemas import BillingRunCreate, InvoiceCreate, PaymentCreate, SlipUpload
from mezanino.invoices.service import create_invoice, record_payment
from mezanino.invoices.slips import attach_slip
from mezanino.members.access import Actor
from mezanino.office.calendar import build_timestamp
from mezanino.office.context import ServiceContext

# Member, day offset, label, amount in cents.
MANUAL_CHARGES = (
    ("Ana", -58, "Envio de documentos", 2450),
    ("Ana", -4, "Digitalização", 800),
    ("Marcos", -33, "Cópias", 1800),
    ("Paula", -29, "Cortesia: falha na internet", -3000),
)
CLOSED_MONTH_OFFSETS = (-4, -3, -2)
# Member, month offset.
OVERDUE_INVOICES = (("Ana", -2), ("Marcos", -2))
MAILBOX_LINE = ManualLine(label="Caixa de correspondência", amount_cents=4500)


def get_first_day(sample: SampleOffice, month_offset: int) -> date:
    today = sample.get_date(0)
    year_offset, month_index = divmod(today.month - 1 + month_offset, 12)
    return date(today.year + year_offset, month_index + 1, 1)


async def attach_sample_slip(context: ServiceContext, admin: Actor, invoice: Invoice) -> None:
    slip_line = build_slip_line(amount_cents=invoice.total_cents, due_date=invoice.due_date)
    content = build_slip_pdf(slip_line)
    file = UploadFile(BytesIO(content), size=len(content))
    upload = SlipUpload(file=file, slip_barcode=slip_line)
    await attach_slip(context, actor=admin, invoice_id=invoice.id, upload=upload)


async def add_manual_charges(sample: SampleOffice, admin: Actor) -> None:
    for first_name, day_offset, label, amount_cents in MANUAL_CHARGES:
        member_id = sample.members[first_name].id
        create = ChargeCreate(member_id=member_id, label=label, amount_cents=amount_cents)
        async with sample.open_context_at(sample.get_timestamp(day_offset, "11:20")) as context:
            await create_manual_charge(context, actor=admin, create=create)


async def close_and_settle_month(sample: SampleOffice, admin: Actor, month_offset: int) -> None:
    month = f"{get_first_day(sample, month_offset):%Y-%m}"
    closed_on = get_first_day(sample, month_offset + 1)
    create = BillingRunCreate(month=month, due_date=closed_on.replace(day=15))
    async with sample.open_context_at(
        build_timestamp(sample.office, closed_on, "09:00")
    ) as context:
        await create_billing_run(context, actor=admin, create=create)
    paid_on = closed_on.replace(day=12)
    payment = PaymentCreate(paid_on=paid_on)
    async with sample.open_context_at(build_timestamp(sample.office, paid_on, "17:00")) as context:
        invoices = await context.db_session.scalars(select(Invoice).where(Invoice.month == month))
        for invoice in invoices:
            if (invoice.member_name.split()[0], month_offset) in OVERDUE_INVOICES:
                await attach_sample_slip(context, admin, invoice)
            else:
                await record_payment(context, actor=admin, invoice_id=invoice.id, create=payment)


async def issue_open_invoices(sample: SampleOffice, admin: Actor) -> None:
    issued_at = min(sample.now, build_timestamp(sample.office, get_first_day(sample, 0), "09:00"))
    async with sample.open_context_at(issued_at) as context:
        for first_name, has_slip in (("Ana", True), ("Caio", False)):
            create = InvoiceCreate(
                member_id=sample.members[first_name].id,
                month=f"{get_first_day(sample, -1):%Y-%m}",
                due_date=sample.get_date(3),
                lines=[MAILBOX_LINE],
            )
            invoice = await create_invoice(context, actor=admin, create=create)
            if has_slip:
                await attach_sample_slip(context, admin, invoice)


async def seed_invoices(sample: SampleOffice) -> None:
    admin = sample.get_actor("Helena")
    await add_manual_charges(sample, admin)
    for month_offset in CLOSED_MONTH_OFFSETS:
        await close_and_settle_month(sample, admin, month_offset)
    await issue_open_invoices(sample, admin)
    sample.clock.fixed_now = sample.now
    await notify_overdue_invoices(sample.runtime)

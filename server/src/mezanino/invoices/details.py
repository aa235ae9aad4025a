"""Builds the full response of one invoice: its lines and the ways to pay it."""

from mezanino.charges.labels import build_charge_read
from mezanino.core.i18n import Language
from mezanino.invoices.lines import load_lines
from mezanino.invoices.models import Invoice, InvoiceState
from mezanino.invoices.pix import build_pix_code
from mezanino.invoices.queries import derive_state
from mezanino.invoices.schemas import InvoiceLineRead, InvoiceRead
from mezanino.invoices.slips import build_slip_read
from mezanino.office.context import ServiceContext
from mezanino.office.models import OfficeSettings


def build_invoice_pix_code(office: OfficeSettings, invoice: Invoice) -> str | None:
    if not office.pix_key or invoice.state is not InvoiceState.OPEN:
        return None
    return build_pix_code(
        key=office.pix_key,
        merchant_name=office.name,
        merchant_city=office.city,
        amount_cents=invoice.total_cents,
        transaction_id="FAT" + invoice.number.replace("-", ""),
    )


def build_invoice_read(
    context: ServiceContext, invoice: Invoice, language: Language
) -> InvoiceRead:
    lines = [
        InvoiceLineRead.build_from(build_charge_read(line, language), is_editable=line.is_editable)
        for line in load_lines(invoice)
    ]
    return InvoiceRead.build_from(
        invoice,
        state=derive_state(invoice, context.today),
        lines=lines,
        slip=build_slip_read(invoice),
        pix_code=build_invoice_pix_code(context.office, invoice),
    )

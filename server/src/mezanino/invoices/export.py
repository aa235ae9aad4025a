"""A month's invoices as spreadsheet rows, for the accountant."""

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from mezanino.core.i18n import Language, LocalizedText
from mezanino.core.money import convert_cents_to_reais
from mezanino.core.spreadsheets import Cell
from mezanino.core.tax_ids import format_tax_id
from mezanino.invoices.models import Invoice, InvoiceState
from mezanino.invoices.queries import SUMMARY_ROW, build_invoice_summary
from mezanino.invoices.schemas import InvoiceSummaryRead
from mezanino.office.context import ServiceContext

COLUMN_TITLES = (
    LocalizedText(en="Invoice", pt="Fatura"),
    LocalizedText(en="Member", pt="Membro"),
    LocalizedText(en="Payer", pt="Pagador"),
    LocalizedText(en="CPF/CNPJ", pt="CPF/CNPJ"),
    LocalizedText(en="Issued", pt="Emissão"),
    LocalizedText(en="Due", pt="Vencimento"),
    LocalizedText(en="State", pt="Situação"),
    LocalizedText(en="Paid on", pt="Pagamento"),
    LocalizedText(en="Amount (R$)", pt="Valor (R$)"),
    LocalizedText(en="Voided amount (R$)", pt="Valor cancelado (R$)"),
)
STATE_LABELS = {
    InvoiceState.OPEN: LocalizedText(en="Open", pt="Em aberto"),
    InvoiceState.OVERDUE: LocalizedText(en="Overdue", pt="Vencida"),
    InvoiceState.PAID: LocalizedText(en="Paid", pt="Paga"),
    InvoiceState.VOID: LocalizedText(en="Void", pt="Cancelada"),
}


def build_invoice_row(invoice: InvoiceSummaryRead, language: Language) -> list[Cell]:
    """A void invoice's total has its own column, so the amount column sums to what is billed."""
    total = convert_cents_to_reais(invoice.total_cents)
    is_void = invoice.state is InvoiceState.VOID
    return [
        invoice.number,
        invoice.member_name,
        invoice.payer_name,
        # Without punctuation, a spreadsheet reads a number and drops leading zeros.
        format_tax_id(invoice.payer_tax_id),
        invoice.issued_at.date(),
        invoice.due_date,
        STATE_LABELS[invoice.state].render(language),
        invoice.paid_on,
        None if is_void else total,
        total if is_void else None,
    ]


async def build_invoice_rows(
    context: ServiceContext, *, month: str, language: Language
) -> list[list[Cell]]:
    def build_rows() -> list[list[Cell]]:
        summaries = (build_invoice_summary(context, invoice) for invoice in invoices)
        return [build_invoice_row(summary, language) for summary in summaries]

    statement = select(SUMMARY_ROW).where(Invoice.month == month).order_by(Invoice.sequence_number)
    invoices = (await context.db_session.scalars(statement)).all()
    header: list[Cell] = [title.render(language) for title in COLUMN_TITLES]
    # Thousands of rows would block the event loop for over 100 ms.
    return [header, *await run_in_threadpool(build_rows)]

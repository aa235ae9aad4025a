"""The charges that the next invoices will take."""

from sqlalchemy import ColumnElement, Subquery, and_, func, select

from mezanino.charges.labels import build_charge_read
from mezanino.charges.models import Charge
from mezanino.core.i18n import Language
from mezanino.invoices.schemas import InvoicePreviewQuery, InvoicePreviewRead, InvoiceTotalsRead
from mezanino.office.calendar import get_month_interval
from mezanino.office.context import ServiceContext


def match_uninvoiced(context: ServiceContext, month: str) -> ColumnElement[bool]:
    """Match the uninvoiced charges up to the end of `month`."""
    month_end = get_month_interval(context.office, month).end
    return and_(Charge.invoice_id.is_(None), Charge.occurred_at < month_end)


def select_member_totals(context: ServiceContext, month: str) -> Subquery:
    return (
        select(Charge.member_id, func.sum(Charge.amount_cents).label("total_cents"))
        .where(match_uninvoiced(context, month))
        .group_by(Charge.member_id)
        .subquery()
    )


async def summarize_uninvoiced(context: ServiceContext, *, month: str) -> InvoiceTotalsRead:
    """Count and sum the invoices that closing `month` would issue."""
    member_total = select_member_totals(context, month).c.total_cents
    statement = select(
        func.count().label("invoice_count"),
        func.coalesce(func.sum(member_total), 0).label("total_cents"),
    ).where(member_total > 0)
    return InvoiceTotalsRead.model_validate((await context.db_session.execute(statement)).one())


async def preview_invoice(
    context: ServiceContext, *, query: InvoicePreviewQuery, language: Language
) -> InvoicePreviewRead:
    charges = await context.db_session.scalars(
        select(Charge)
        .where(Charge.member_id == query.member_id, match_uninvoiced(context, query.month))
        .order_by(Charge.occurred_at, Charge.id)
    )
    lines = [build_charge_read(charge, language) for charge in charges]
    return InvoicePreviewRead(lines=lines, total_cents=sum(line.amount_cents for line in lines))

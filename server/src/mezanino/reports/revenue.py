"""Sums of charges. A charge counts in its statement month, invoiced and paid or not."""

from sqlalchemy import (
    BigInteger,
    DateTime,
    Subquery,
    Text,
    and_,
    column,
    func,
    select,
)

from mezanino.charges.models import Charge
from mezanino.charges.statement import sum_by_category
from mezanino.invoices.models import Invoice, InvoiceState
from mezanino.members.models import Company, Member
from mezanino.office.calendar import get_month_interval, get_previous_month
from mezanino.office.context import ServiceContext
from mezanino.reports.schemas import CompanyConsumptionRead, MonthRevenueRead

REVENUE_MONTH_COUNT = 6
INVOICE_LINES = (
    func.jsonb_to_recordset(Invoice.lines)
    .table_valued(
        column("kind", Text),
        column("amount_cents", BigInteger),
        column("occurred_at", DateTime(timezone=True)),
    )
    .render_derived(with_types=True)
)


def select_month_charges(context: ServiceContext, month: str) -> Subquery:
    """Select the charges of `month`. A deleted member's remain only as invoice lines."""
    start, end = get_month_interval(context.office, month)
    charges = select(Charge.member_id, Charge.kind, Charge.amount_cents).where(
        Charge.occurred_at >= start, Charge.occurred_at < end
    )
    line = INVOICE_LINES.c
    deleted_member_lines = (
        select(Invoice.member_id, line.kind, line.amount_cents)
        .join_from(Invoice, INVOICE_LINES, and_(line.occurred_at >= start, line.occurred_at < end))
        .where(
            Invoice.member_id.is_(None), Invoice.state == InvoiceState.PAID, Invoice.month >= month
        )
    )
    return charges.union_all(deleted_member_lines).subquery()


async def get_month_revenue(context: ServiceContext, *, month: str) -> MonthRevenueRead:
    charge = select_month_charges(context, month).c
    rows = await context.db_session.execute(
        select(charge.kind, func.sum(charge.amount_cents)).group_by(charge.kind)
    )
    categories = sum_by_category(rows.all())
    total_cents = sum(category.total_cents for category in categories)
    return MonthRevenueRead(month=month, total_cents=total_cents, categories=categories)


async def list_monthly_revenue(
    context: ServiceContext, *, last_month: str
) -> list[MonthRevenueRead]:
    months = [last_month]
    while len(months) < REVENUE_MONTH_COUNT:
        months.insert(0, get_previous_month(months[0]))
    return [await get_month_revenue(context, month=month) for month in months]


async def list_company_consumption(
    context: ServiceContext, *, month: str
) -> list[CompanyConsumptionRead]:
    """Sum by each member's current company, largest first."""
    charges = select_month_charges(context, month)
    total_cents = func.sum(charges.c.amount_cents).label("total_cents")
    rows = await context.db_session.execute(
        select(Company.id, Company.name, total_cents)
        .outerjoin_from(charges, Member, Member.id == charges.c.member_id)
        .outerjoin(Member.company)
        .group_by(Company.id)
        .order_by(total_cents.desc(), Company.name)
    )
    return [CompanyConsumptionRead.model_validate(row) for row in rows]

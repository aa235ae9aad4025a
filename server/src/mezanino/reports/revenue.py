"""Sums of charges. A charge counts in its statement month, invoiced and paid or not."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, func, select

from mezanino.charges.models import Charge
from mezanino.charges.statement import sum_by_category
from mezanino.members.models import Company, Member
from mezanino.office.calendar import get_month_interval
from mezanino.office.context import ServiceContext
from mezanino.reports.schemas import CompanyConsumptionRead, MonthRevenueRead

REVENUE_MONTH_COUNT = 6


def get_previous_month(month: str) -> str:
    return f"{date.fromisoformat(f'{month}-01') - timedelta(days=1):%Y-%m}"


def match_month(context: ServiceContext, month: str) -> ColumnElement[bool]:
    start, end = get_month_interval(context.office, month)
    return and_(Charge.occurred_at >= start, Charge.occurred_at < end)


async def get_month_revenue(context: ServiceContext, *, month: str) -> MonthRevenueRead:
    rows = await context.db_session.execute(
        select(Charge.kind, func.sum(Charge.amount_cents))
        .where(match_month(context, month))
        .group_by(Charge.kind)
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
    total_cents = func.sum(Charge.amount_cents).label("total_cents")
    rows = await context.db_session.execute(
        select(Company.id, Company.name, total_cents)
        .join_from(Charge, Member)
        .outerjoin(Company)
        .where(match_month(context, month))
        .group_by(Company.id)
        .order_by(total_cents.desc(), Company.name)
    )
    return [CompanyConsumptionRead.model_validate(row) for row in rows]

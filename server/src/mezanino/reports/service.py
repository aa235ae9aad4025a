from sqlalchemy import func, select

from mezanino.checkins.presence import count_sessions
from mezanino.health.heartbeat import get_job_status
from mezanino.invoices.models import IS_UNPAID, Invoice
from mezanino.invoices.queries import summarize_overdue
from mezanino.invoices.uninvoiced import summarize_uninvoiced
from mezanino.members.models import Company, Member, Role
from mezanino.office.calendar import (
    Interval,
    get_day_interval,
    get_month,
    get_month_interval,
    get_previous_month,
)
from mezanino.office.context import ServiceContext
from mezanino.orders.models import Item
from mezanino.packages.directory import match_package_filter
from mezanino.packages.schemas import PackageFilter
from mezanino.reports import revenue
from mezanino.reports.occupancy import get_occupancy
from mezanino.reports.schemas import OfficeCountsRead, OverviewRead, ReportRead
from mezanino.rooms.models import Room


async def count_office_records(context: ServiceContext) -> OfficeCountsRead:
    count = select(func.count())
    is_low_package = match_package_filter(PackageFilter.LOW, today=context.today)
    statement = select(
        count.where(Member.active, Member.role == Role.MEMBER).label("member_count"),
        count.select_from(Company).label("company_count"),
        count.where(Room.active).label("room_count"),
        count.where(Item.active).label("item_count"),
        count.where(is_low_package).label("low_package_count"),
        count.where(Member.deletion_requested).label("deletion_request_count"),
        count.where(IS_UNPAID, Invoice.slip_path.is_(None)).label("missing_slip_count"),
    )
    return OfficeCountsRead.model_validate((await context.db_session.execute(statement)).one())


async def get_overview(context: ServiceContext) -> OverviewRead:
    month = get_month(context.today)
    closing_month = get_previous_month(month)
    month_revenue = await revenue.get_month_revenue(context, month=month)
    occupancy = await get_occupancy(context, period=get_day_interval(context.office, context.today))
    session_counts = await count_sessions(context)
    return OverviewRead(
        now=context.now,
        consumption_cents=month_revenue.total_cents,
        overdue=await summarize_overdue(context),
        room_use_percent=occupancy.percent,
        present_count=session_counts.present_count,
        flagged_session_count=session_counts.flagged_count,
        closing_month=closing_month,
        uninvoiced=await summarize_uninvoiced(context, month=closing_month),
        counts=await count_office_records(context),
        jobs=await get_job_status(context),
    )


async def get_report(context: ServiceContext, *, month: str) -> ReportRead:
    start, end = get_month_interval(context.office, month)
    elapsed_period = Interval(start, min(end, get_day_interval(context.office, context.today).end))
    return ReportRead(
        month=month,
        revenue=await revenue.list_monthly_revenue(context, last_month=month),
        occupancy=await get_occupancy(context, period=elapsed_period),
        companies=await revenue.list_company_consumption(context, month=month),
    )

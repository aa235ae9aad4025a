"""What a month close would issue, and what the admin should settle first."""

from collections import Counter
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Bundle

from mezanino.checkins.models import CheckInSession
from mezanino.core.pagination import fetch_page
from mezanino.invoices.models import BillingRun
from mezanino.invoices.schemas import BillingPreviewQuery, BillingPreviewRead, MemberTotalRead
from mezanino.invoices.uninvoiced import select_member_totals, summarize_uninvoiced
from mezanino.members.models import Company, Member
from mezanino.office.calendar import get_month_interval
from mezanino.office.context import ServiceContext
from mezanino.printing.models import IS_READY_PRINT_JOB, PrintJob


async def count_flagged_sessions(context: ServiceContext, *, month: str) -> Counter[UUID]:
    statement = select(CheckInSession.member_id).where(
        CheckInSession.is_flagged,
        CheckInSession.in_at < get_month_interval(context.office, month).end,
    )
    return Counter(await context.db_session.scalars(statement))


async def count_uncollected_prints(context: ServiceContext, *, month: str) -> Counter[UUID]:
    statement = select(PrintJob.member_id).where(
        IS_READY_PRINT_JOB, PrintJob.created_at < get_month_interval(context.office, month).end
    )
    return Counter(await context.db_session.scalars(statement))


async def find_last_run(context: ServiceContext, *, month: str) -> BillingRun | None:
    """Return the latest close of `month` that issued an invoice."""
    return await context.db_session.scalar(
        select(BillingRun)
        .where(BillingRun.month == month, BillingRun.invoice_count > 0)
        .order_by(BillingRun.created_at.desc())
        .limit(1)
    )


async def preview_billing_run(
    context: ServiceContext, *, query: BillingPreviewQuery
) -> BillingPreviewRead:
    session_counts = await count_flagged_sessions(context, month=query.month)
    print_counts = await count_uncollected_prints(context, month=query.month)
    member_totals = select_member_totals(context, query.month)
    member_row: Bundle[Any] = Bundle(
        "member",
        Member.id,
        Member.name,
        Member.search_text,
        Company.name.label("company_name"),
        member_totals.c.total_cents,
    )
    page = await fetch_page(
        context.db_session,
        select(member_row)
        .join_from(Member, member_totals, member_totals.c.member_id == Member.id)
        .outerjoin(Member.company),
        query=query,
        order_by=[Member.search_text, Member.id],
        build_item=lambda row: MemberTotalRead.build_from(
            row,
            flagged_session_count=session_counts[row.id],
            uncollected_print_count=print_counts[row.id],
        ),
    )
    totals = await summarize_uninvoiced(context, month=query.month)
    return BillingPreviewRead.build_from(
        page,
        invoice_count=totals.invoice_count,
        total_cents=totals.total_cents,
        flagged_session_count=session_counts.total(),
        uncollected_print_count=print_counts.total(),
        last_run=await find_last_run(context, month=query.month),
    )

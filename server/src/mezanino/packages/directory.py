"""Reads packages with their members' names."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, or_, select
from sqlalchemy.orm import Bundle

from mezanino.core.errors import NotFoundError
from mezanino.core.pagination import Page, fetch_page
from mezanino.core.search import match_search_query
from mezanino.members.access import Actor
from mezanino.members.models import Company, Member
from mezanino.office.context import ServiceContext
from mezanino.packages.models import HourPackage
from mezanino.packages.schemas import MemberPackageRead, OfficePackageQuery, PackageFilter
from mezanino.packages.service import LOW_HOURS_PERCENT, get_package_state

REMAINING_MINUTES = HourPackage.total_minutes - HourPackage.used_minutes
PACKAGE_ROW: Bundle[Any] = Bundle(
    "package",
    *HourPackage.__table__.columns,
    REMAINING_MINUTES.label("remaining_minutes"),
    Member.name.label("member_name"),
)
PACKAGE_ROWS_STATEMENT = select(PACKAGE_ROW).join_from(HourPackage, Member)


def match_package_filter(package_filter: PackageFilter, *, today: date) -> ColumnElement[bool]:
    is_usable = and_(HourPackage.valid_until >= today, REMAINING_MINUTES > 0)
    match package_filter:
        case PackageFilter.USABLE:
            return is_usable
        case PackageFilter.LOW:
            low_threshold = HourPackage.total_minutes * LOW_HOURS_PERCENT
            return and_(is_usable, low_threshold >= REMAINING_MINUTES * 100)
        case PackageFilter.ENDED:
            return or_(HourPackage.valid_until < today, REMAINING_MINUTES == 0)


def build_member_package_read(context: ServiceContext, row: Row[Any]) -> MemberPackageRead:
    return MemberPackageRead.build_from(row, state=get_package_state(row, today=context.today))


async def get_package_read(
    context: ServiceContext, *, actor: Actor, package_id: UUID
) -> MemberPackageRead:
    row = await context.db_session.scalar(
        PACKAGE_ROWS_STATEMENT.where(HourPackage.id == package_id)
    )
    if row is None or not actor.can_access(row.member_id):
        raise NotFoundError(package_id=package_id)
    return build_member_package_read(context, row)


async def list_office_packages(
    context: ServiceContext, *, query: OfficePackageQuery
) -> Page[MemberPackageRead]:
    """List every member's packages: usable ones by earliest expiry, ended ones by latest."""
    return await fetch_page(
        context.db_session,
        PACKAGE_ROWS_STATEMENT.outerjoin(Member.company).where(
            match_package_filter(query.filter, today=context.today),
            match_search_query(query.q, Member.search_text, Company.search_text),
        ),
        query=query,
        order_by=[HourPackage.valid_until, HourPackage.sequence_number],
        descending=query.filter is PackageFilter.ENDED,
        build_item=lambda row: build_member_package_read(context, row),
    )

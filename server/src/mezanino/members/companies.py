from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Bundle

from mezanino.core.events import Topic, publish_event
from mezanino.core.pagination import Page, fetch_page
from mezanino.core.search import match_search_query
from mezanino.core.updates import apply_changes
from mezanino.members.errors import CompanyHasMembersError, CompanyNotFoundError
from mezanino.members.models import Company, Member
from mezanino.members.schemas import (
    CompanyCreate,
    CompanyQuery,
    CompanyUpdate,
    DirectoryCompanyRead,
)
from mezanino.office.context import ServiceContext

MEMBER_COUNT = select(func.count()).where(Member.company_id == Company.id).label("member_count")
COMPANY_ROW: Bundle[Any] = Bundle("company", *Company.__table__.columns, MEMBER_COUNT)


async def lock_company(context: ServiceContext, *, company_id: UUID) -> Company:
    """Return a company, locked so that it cannot be deleted while a member joins it."""
    company = await context.db_session.get(Company, company_id, with_for_update={"key_share": True})
    if company is None:
        raise CompanyNotFoundError(company_id=company_id)
    return company


async def get_company_read(context: ServiceContext, *, company_id: UUID) -> DirectoryCompanyRead:
    row = await context.db_session.scalar(select(COMPANY_ROW).where(Company.id == company_id))
    if row is None:
        raise CompanyNotFoundError(company_id=company_id)
    return DirectoryCompanyRead.model_validate(row)


async def list_companies(
    context: ServiceContext, *, query: CompanyQuery
) -> Page[DirectoryCompanyRead]:
    return await fetch_page(
        context.db_session,
        select(COMPANY_ROW).where(match_search_query(query.q, Company.search_text)),
        query=query,
        order_by=[Company.search_text, Company.id],
        build_item=DirectoryCompanyRead.model_validate,
    )


async def create_company(context: ServiceContext, *, create: CompanyCreate) -> DirectoryCompanyRead:
    company = Company(**create.model_dump())
    context.db_session.add(company)
    await context.db_session.flush()
    publish_event(context.db_session, Topic.MEMBERS, member_id=None)
    return DirectoryCompanyRead.build_from(company, member_count=0)


async def update_company(
    context: ServiceContext, *, company_id: UUID, update: CompanyUpdate
) -> DirectoryCompanyRead:
    apply_changes(await lock_company(context, company_id=company_id), update.get_changes())
    publish_event(context.db_session, Topic.MEMBERS, member_id=None)
    return await get_company_read(context, company_id=company_id)


async def delete_company(context: ServiceContext, *, company_id: UUID) -> DirectoryCompanyRead:
    company = await lock_company(context, company_id=company_id)
    company_read = await get_company_read(context, company_id=company_id)
    if company_read.member_count:
        raise CompanyHasMembersError(member_count=company_read.member_count)
    await context.db_session.delete(company)
    publish_event(context.db_session, Topic.MEMBERS, member_id=None)
    return company_read

"""Member search for staff."""

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, undefer

from mezanino.core.pagination import Page, fetch_page
from mezanino.core.search import match_search_query
from mezanino.members.models import Company, Member
from mezanino.members.schemas import DirectoryMemberRead, MemberQuery
from mezanino.office.context import ServiceContext


async def list_members(context: ServiceContext, *, query: MemberQuery) -> Page[DirectoryMemberRead]:
    statement = (
        select(Member)
        .outerjoin(Member.company)
        .options(contains_eager(Member.company))
        .where(match_search_query(query.q, Member.search_text, Company.search_text))
    )
    if query.role:
        statement = statement.where(Member.role == query.role)
    if query.active is not None:
        statement = statement.where(Member.active == query.active)
    if query.company_id:
        statement = statement.where(Member.company_id == query.company_id)
    if query.is_invitation_pending is not None:
        statement = statement.where(Member.password_hash.is_(None) == query.is_invitation_pending)
    return await fetch_page(
        context.db_session,
        statement.options(undefer(Member.search_text)),
        query=query,
        order_by=[Member.search_text, Member.id],
        build_item=DirectoryMemberRead.model_validate,
    )

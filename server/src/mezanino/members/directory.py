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
    return await fetch_page(
        context.db_session,
        statement.options(undefer(Member.search_text)),
        query=query,
        order_by=[Member.search_text, Member.id],
        build_item=DirectoryMemberRead.model_validate,
    )

"""The audit log, with the names of the people in it."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Bundle, aliased

from mezanino.audit.models import AuditEntry
from mezanino.audit.schemas import AuditEntryRead
from mezanino.core.i18n import Language
from mezanino.core.pagination import Page, fetch_page
from mezanino.members.models import Member
from mezanino.members.schemas import MemberPageQuery
from mezanino.office.context import ServiceContext

ACTOR = aliased(Member)
ENTRY_ROW: Bundle[Any] = Bundle(
    "entry",
    *AuditEntry.__table__.columns,
    ACTOR.name.label("actor_name"),
    Member.name.label("member_name"),
)
ENTRY_ROWS_STATEMENT = (
    select(ENTRY_ROW)
    .outerjoin_from(AuditEntry, ACTOR, ACTOR.id == AuditEntry.actor_id)
    .outerjoin(Member, Member.id == AuditEntry.member_id)
)


async def list_audit_entries(
    context: ServiceContext, *, query: MemberPageQuery, language: Language
) -> Page[AuditEntryRead]:
    statement = ENTRY_ROWS_STATEMENT
    if query.member_id:
        statement = statement.where(AuditEntry.member_id == query.member_id)
    return await fetch_page(
        context.db_session,
        statement,
        query=query,
        order_by=[AuditEntry.created_at, AuditEntry.id],
        descending=True,
        build_item=lambda row: AuditEntryRead.build_from(
            row, description=row.descriptions[language]
        ),
    )

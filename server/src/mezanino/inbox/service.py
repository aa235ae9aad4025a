"""Counts what a member has not read, across front-desk alerts and notices."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from mezanino.front_desk.models import Alert
from mezanino.inbox.schemas import UnreadCountsRead
from mezanino.members.models import Member
from mezanino.notices.models import Notice
from mezanino.notices.queries import IS_UNREAD
from mezanino.office.context import ServiceContext

UNREAD_ALERT_COUNT = (
    select(func.count())
    .where(Alert.member_id == Member.id, Alert.read_at.is_(None))
    .correlate(Member)
    .scalar_subquery()
)
UNREAD_NOTICE_COUNT = (
    select(func.count()).select_from(Notice).where(IS_UNREAD).correlate(Member).scalar_subquery()
)
UNREAD_COUNTS_STATEMENT = select(
    UNREAD_ALERT_COUNT.label("alerts"), UNREAD_NOTICE_COUNT.label("notices")
).where(Member.id == bindparam("member_id"))


async def get_unread_counts(context: ServiceContext, *, member_id: UUID) -> UnreadCountsRead:
    parameters = {"member_id": member_id, "now": context.now}
    result = await context.db_session.execute(UNREAD_COUNTS_STATEMENT, parameters)
    return UnreadCountsRead.model_validate(result.one())

"""Who is in the office."""

from uuid import UUID

from sqlalchemy import any_, bindparam, select

from mezanino.checkins.models import CheckInSession
from mezanino.office.context import ServiceContext

CHECKED_IN_STATEMENT = select(CheckInSession.member_id).where(
    CheckInSession.out_at.is_(None),
    CheckInSession.auto_close_at > bindparam("now"),
    CheckInSession.member_id == any_(bindparam("member_ids")),
)


async def filter_checked_in(context: ServiceContext, *, member_ids: list[UUID]) -> set[UUID]:
    parameters = {"now": context.now, "member_ids": member_ids}
    return set(await context.db_session.scalars(CHECKED_IN_STATEMENT, parameters))

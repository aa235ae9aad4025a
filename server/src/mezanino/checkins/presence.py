"""Who is in the office."""

from uuid import UUID

from sqlalchemy import and_, any_, bindparam, func, not_, select

from mezanino.checkins.models import CheckInSession
from mezanino.checkins.schemas import SessionCountsRead, SessionRead
from mezanino.office.context import ServiceContext

# A session past its automatic closing time has ended, even if the closing job has not run yet.
IS_PRESENT = and_(CheckInSession.out_at.is_(None), CheckInSession.auto_close_at > bindparam("now"))

CHECKED_IN_STATEMENT = select(CheckInSession.member_id).where(
    IS_PRESENT, CheckInSession.member_id == any_(bindparam("member_ids"))
)
CURRENT_SESSION_STATEMENT = select(CheckInSession).where(
    IS_PRESENT, CheckInSession.member_id == bindparam("member_id")
)
COUNTS_STATEMENT = select(
    select(func.count()).where(IS_PRESENT).label("present_count"),
    select(func.count())
    .where(IS_PRESENT, not_(CheckInSession.is_confirmed))
    .label("unconfirmed_count"),
    select(func.count()).where(CheckInSession.is_flagged).label("flagged_count"),
)


async def filter_checked_in(context: ServiceContext, *, member_ids: list[UUID]) -> set[UUID]:
    parameters = {"now": context.now, "member_ids": member_ids}
    return set(await context.db_session.scalars(CHECKED_IN_STATEMENT, parameters))


async def find_current_session(context: ServiceContext, *, member_id: UUID) -> SessionRead | None:
    parameters = {"now": context.now, "member_id": member_id}
    session = await context.db_session.scalar(CURRENT_SESSION_STATEMENT, parameters)
    return SessionRead.model_validate(session) if session else None


async def count_sessions(context: ServiceContext) -> SessionCountsRead:
    result = await context.db_session.execute(COUNTS_STATEMENT, {"now": context.now})
    return SessionCountsRead.model_validate(result.one())

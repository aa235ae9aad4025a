from datetime import timedelta

from sqlalchemy import select

from mezanino.checkins.models import CheckInSession
from mezanino.checkins.service import close_overdue_session
from mezanino.core.jobs import Job
from mezanino.core.runtime import Runtime
from mezanino.office.context import open_context


async def auto_close_check_in_sessions(runtime: Runtime) -> None:
    """Close every session that is due. Each has its own transaction, with one member lock."""
    async with open_context(runtime) as context:
        statement = select(CheckInSession.member_id).where(
            CheckInSession.out_at.is_(None), CheckInSession.auto_close_at <= context.now
        )
        member_ids = (await context.db_session.scalars(statement)).all()
    for member_id in member_ids:
        async with open_context(runtime) as context:
            await close_overdue_session(context, member_id=member_id)


JOBS = (Job(auto_close_check_in_sessions, timedelta(minutes=1)),)

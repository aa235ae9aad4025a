"""Route dependency that makes billing independent of the job scheduler."""

from fastapi import Depends
from sqlalchemy import select

from mezanino.auth.dependencies import (
    BearerDep,
    authenticate_in_own_transaction,
    require_admin,
)
from mezanino.checkins.jobs import auto_close_check_in_sessions
from mezanino.core.runtime import RuntimeDep
from mezanino.office.context import open_context
from mezanino.reservations.jobs import complete_reservations
from mezanino.reservations.models import IS_ACTIVE, Reservation


async def record_due_charges(bearer: BearerDep, runtime: RuntimeDep) -> None:
    """Run the jobs that write charges, so that a late job alters no invoice or deletion.

    It runs before the request's transaction opens and so checks the role itself: requests that
    hold one connection while they wait for a second would exhaust the pool.
    """
    await require_admin(await authenticate_in_own_transaction(bearer, runtime))
    await auto_close_check_in_sessions(runtime)
    await complete_reservations(runtime)
    # complete_reservations skips the rows that a concurrent run has locked. Wait for its commit.
    async with open_context(runtime) as context:
        ended_reservations = select(Reservation.id).where(IS_ACTIVE, Reservation.end <= context.now)
        await context.db_session.execute(ended_reservations.with_for_update(read=True))


RECORD_DUE_CHARGES = Depends(record_due_charges)

from datetime import timedelta

from sqlalchemy import delete, select

from mezanino.charges.models import ChargeKind
from mezanino.core.events import Topic, publish_event
from mezanino.core.jobs import Job
from mezanino.core.runtime import Runtime
from mezanino.office.calendar import get_day_interval, get_office_date
from mezanino.office.context import ServiceContext, open_context
from mezanino.reservations.models import IS_ACTIVE, Reservation, ReservationState
from mezanino.reservations.service import charge_reservation
from mezanino.reservations.waitlist.models import WaitlistEntry
from mezanino.rooms.models import Room

BATCH_SIZE = 500


async def complete_reservation_batch(context: ServiceContext) -> int:
    """Complete and charge up to BATCH_SIZE ended reservations, and return their count."""
    statement = (
        select(Reservation, Room.name)
        .join(Room)
        .where(IS_ACTIVE, Reservation.end <= context.now)
        .limit(BATCH_SIZE)
        .with_for_update(of=Reservation, skip_locked=True)
    )
    rows = (await context.db_session.execute(statement)).all()
    for reservation, room_name in rows:
        reservation.state = ReservationState.COMPLETED
        reservation.updated_at = reservation.end
        # An end at 24:00 must not move the charge to the next day, or to the next month.
        day = get_office_date(context.office, reservation.start)
        charge_reservation(
            context,
            reservation,
            kind=ChargeKind.RESERVATION,
            room_name=room_name,
            occurred_at=min(reservation.end, get_day_interval(context.office, day).last_second),
        )
        publish_event(context.db_session, Topic.RESERVATIONS, member_id=reservation.member_id)
    return len(rows)


async def complete_reservations(runtime: Runtime) -> None:
    completed_count = BATCH_SIZE
    while completed_count == BATCH_SIZE:
        async with open_context(runtime) as context:
            completed_count = await complete_reservation_batch(context)


async def delete_expired_waitlist_entries(runtime: Runtime) -> None:
    async with open_context(runtime) as context:
        await context.db_session.execute(
            delete(WaitlistEntry).where(WaitlistEntry.start <= context.now)
        )


JOBS = (
    Job(complete_reservations, timedelta(minutes=1)),
    Job(delete_expired_waitlist_entries, timedelta(hours=1)),
)

"""Reminders before the end of free cancellation and before the start of a reservation."""

from datetime import timedelta

from sqlalchemy import ColumnElement

from mezanino.core.i18n import LocalizedText
from mezanino.members.models import Member
from mezanino.notifications.service import NotificationTemplate, Push
from mezanino.office.context import ServiceContext
from mezanino.reminders.service import Reminder, enqueue_unsent_reminders
from mezanino.reservations.models import IS_ACTIVE, Reservation
from mezanino.reservations.queries import RESERVATION_ROWS_STATEMENT, build_reservation_read
from mezanino.reservations.rules import FREE_CANCELLATION_NOTICE
from mezanino.reservations.schemas import ReservationRead

DEADLINE_LEAD_TIME = timedelta(minutes=30)
START_LEAD_TIME = timedelta(minutes=15)

DEADLINE_PUSH = NotificationTemplate(
    title=LocalizedText(
        en="Free cancellation ends at {deadline:%H:%M}",
        pt="O cancelamento grátis termina às {deadline:%H:%M}",
    ),
    body=LocalizedText(
        en="{title}, in {room_name} at {start:%H:%M}. Cancel by then if you no longer need it.",
        pt="{title}, em {room_name} às {start:%H:%M}. Cancele até lá se não precisar mais.",
    ),
    time_to_live=DEADLINE_LEAD_TIME,
)
START_PUSH = NotificationTemplate(
    title=LocalizedText(
        en="Your booking starts at {start:%H:%M}", pt="Sua reserva começa às {start:%H:%M}"
    ),
    body=LocalizedText(en="{title}, in {room_name}.", pt="{title}, em {room_name}."),
    time_to_live=START_LEAD_TIME,
)


async def list_active_reservations(
    context: ServiceContext, *conditions: ColumnElement[bool]
) -> list[ReservationRead]:
    statement = RESERVATION_ROWS_STATEMENT.where(IS_ACTIVE, *conditions)
    return [build_reservation_read(row) for row in await context.db_session.scalars(statement)]


def build_reminder(
    reservation: ReservationRead, *, kind: str, template: NotificationTemplate
) -> Reminder:
    return Reminder(
        key=f"{kind}:{reservation.id}:{reservation.start.timestamp():.0f}",
        expires_at=reservation.end,
        push=Push(
            member_id=reservation.member_id,
            template=template,
            link=f"/bookings?reservationId={reservation.id}",
            values={
                "title": reservation.title,
                "room_name": reservation.room_name,
                "start": reservation.start,
                "deadline": reservation.free_cancellation_until,
            },
        ),
    )


async def enqueue_deadline_reminders(context: ServiceContext) -> None:
    earliest_start = context.now + FREE_CANCELLATION_NOTICE
    reservations = await list_active_reservations(
        context,
        ~Reservation.is_cost_due,
        Reservation.start > earliest_start,
        Reservation.start <= earliest_start + DEADLINE_LEAD_TIME,
    )
    await enqueue_unsent_reminders(
        context,
        [build_reminder(item, kind="deadline", template=DEADLINE_PUSH) for item in reservations],
        preference=Member.notify_cancellation_deadline,
    )


async def enqueue_start_reminders(context: ServiceContext) -> None:
    reservations = await list_active_reservations(
        context, Reservation.start > context.now, Reservation.start <= context.now + START_LEAD_TIME
    )
    await enqueue_unsent_reminders(
        context,
        [build_reminder(item, kind="start", template=START_PUSH) for item in reservations],
        preference=Member.notify_reservation_start,
    )

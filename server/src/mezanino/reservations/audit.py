"""Audit entries for reservations that staff make, change or cancel."""

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.members.access import Actor
from mezanino.office.calendar import convert_to_office_time
from mezanino.office.context import ServiceContext
from mezanino.reservations.models import Reservation
from mezanino.rooms.models import Room

RESERVATION_CREATED = AuditAction(
    code="reservation.created",
    en="Booked {room_name} for {minutes:duration} on {start:date} at {start:%H:%M}",
    pt="Reservou {room_name} por {minutes:duration} em {start:date} às {start:%H:%M}",
)
RESERVATION_CHANGED = AuditAction(
    code="reservation.changed",
    en="Changed a booking to {room_name}, {minutes:duration} on {start:date} at {start:%H:%M}",
    pt="Alterou uma reserva para {room_name}, {minutes:duration} em {start:date} às {start:%H:%M}",
)
RESERVATION_CANCELLED = AuditAction(
    code="reservation.cancelled",
    en="Cancelled the booking of {room_name} on {start:date} at {start:%H:%M}",
    pt="Cancelou a reserva de {room_name} em {start:date} às {start:%H:%M}",
)


def audit_reservation_change(
    context: ServiceContext,
    action: AuditAction,
    *,
    actor: Actor,
    reservation: Reservation,
    room: Room,
) -> None:
    if actor.is_staff:
        record_audit_entry(
            context,
            action,
            actor_id=actor.id,
            member_id=reservation.member_id,
            room_name=room.name,
            minutes=reservation.interval.duration_minutes,
            start=convert_to_office_time(context.office, reservation.start),
        )

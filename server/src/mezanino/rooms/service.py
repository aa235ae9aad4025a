from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.core.events import Topic, publish_event
from mezanino.core.pagination import Page, fetch_page
from mezanino.core.updates import apply_changes
from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext
from mezanino.rooms.errors import RoomHasReservationsError, RoomNotFoundError
from mezanino.rooms.models import Room, RoomType
from mezanino.rooms.schemas import RoomCreate, RoomQuery, RoomRead, RoomUpdate

DEFAULT_EQUIPMENT = {RoomType.MEETING: ("tv", "projector", "conferencing"), RoomType.EXECUTIVE: ()}
ROOM_STATEMENT = select(Room).where(Room.id == bindparam("room_id"))
ROOM_LOCK_STATEMENT = ROOM_STATEMENT.with_for_update(key_share=True)
ROOMS_LOCK_STATEMENT = (
    select(Room)
    .where(Room.id == any_(bindparam("room_ids")))
    .order_by(Room.id)
    .with_for_update(key_share=True)
)

ROOM_CREATED = AuditAction(
    code="room.created",
    en="Created the room {name} at {price_cents:money} an hour",
    pt="Criou a sala {name} por {price_cents:money} a hora",
)
ROOM_REPRICED = AuditAction(
    code="room.repriced",
    en="Changed the room {name} from {previous_cents:money} to {price_cents:money} an hour",
    pt="Alterou a sala {name} de {previous_cents:money} para {price_cents:money} a hora",
)
PACKAGE_USE_ALLOWED = AuditAction(
    code="package_use.allowed",
    en="Allowed hour packages in the room {name}",
    pt="Liberou o uso de pacotes de horas na sala {name}",
)
PACKAGE_USE_DISALLOWED = AuditAction(
    code="package_use.disallowed",
    en="Stopped the use of hour packages in the room {name}",
    pt="Encerrou o uso de pacotes de horas na sala {name}",
)
ROOM_ARCHIVED = AuditAction(
    code="room.archived", en="Archived the room {name}", pt="Arquivou a sala {name}"
)
ROOM_RESTORED = AuditAction(
    code="room.restored", en="Reopened the room {name}", pt="Reabriu a sala {name}"
)
ROOM_DELETED = AuditAction(
    code="room.deleted", en="Deleted the room {name}", pt="Excluiu a sala {name}"
)


class RoomUsage(NamedTuple):
    upcoming_reservation_count: int
    has_history: bool


async def get_room(context: ServiceContext, *, room_id: UUID, lock: bool = False) -> Room:
    """Return a room. Lock rooms after the member, in id order."""
    statement = ROOM_LOCK_STATEMENT if lock else ROOM_STATEMENT
    room = await context.db_session.scalar(statement, {"room_id": room_id})
    if room is None:
        raise RoomNotFoundError(room_id=room_id)
    return room


async def lock_rooms(context: ServiceContext, room_ids: set[UUID]) -> dict[UUID, Room]:
    rooms = await context.db_session.scalars(ROOMS_LOCK_STATEMENT, {"room_ids": list(room_ids)})
    rooms_by_id = {room.id: room for room in rooms}
    if missing_room_ids := room_ids - rooms_by_id.keys():
        raise RoomNotFoundError(room_ids=missing_room_ids)
    return rooms_by_id


async def list_rooms(context: ServiceContext, *, actor: Actor, query: RoomQuery) -> Page[RoomRead]:
    includes_archived = query.include_archived and actor.is_staff
    return await fetch_page(
        context.db_session,
        select(Room) if includes_archived else select(Room).where(Room.active),
        query=query,
        order_by=[Room.name, Room.id],
        build_item=RoomRead.model_validate,
    )


async def create_room(context: ServiceContext, *, actor: Actor, create: RoomCreate) -> Room:
    room = Room(**create.model_dump())
    if create.equipment is None:
        room.equipment = list(DEFAULT_EQUIPMENT[create.type])
    context.db_session.add(room)
    await context.db_session.flush()
    record_audit_entry(
        context, ROOM_CREATED, actor_id=actor.id, name=room.name, price_cents=room.hourly_price
    )
    publish_event(context.db_session, Topic.ROOMS, member_id=None)
    return room


async def update_room(
    context: ServiceContext, *, actor: Actor, room_id: UUID, update: RoomUpdate
) -> Room:
    """Update a room. Its reservations keep their slots and prices, even if it is archived."""
    room = await get_room(context, room_id=room_id, lock=True)
    previous_values = apply_changes(room, update.get_changes())
    actions_by_attribute = {
        "hourly_price": ROOM_REPRICED,
        "package_eligible": (
            PACKAGE_USE_ALLOWED if room.package_eligible else PACKAGE_USE_DISALLOWED
        ),
        "active": ROOM_RESTORED if room.active else ROOM_ARCHIVED,
    }
    for attribute in actions_by_attribute.keys() & previous_values:
        record_audit_entry(
            context,
            actions_by_attribute[attribute],
            actor_id=actor.id,
            name=room.name,
            previous_cents=previous_values.get("hourly_price"),
            price_cents=room.hourly_price,
        )
    publish_event(context.db_session, Topic.ROOMS, member_id=None)
    return room


async def delete_room(
    context: ServiceContext, *, actor: Actor, room: Room, usage: RoomUsage
) -> None:
    """Delete or archive `room`. The caller locks it before reading `usage`."""
    if usage.upcoming_reservation_count:
        raise RoomHasReservationsError(reservation_count=usage.upcoming_reservation_count)
    room.active = False
    if not usage.has_history:
        await context.db_session.delete(room)
    action = ROOM_ARCHIVED if usage.has_history else ROOM_DELETED
    record_audit_entry(context, action, actor_id=actor.id, name=room.name)
    publish_event(context.db_session, Topic.ROOMS, member_id=None)

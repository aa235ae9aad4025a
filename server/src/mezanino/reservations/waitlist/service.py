"""Tells members when a taken slot becomes free. The first of them to book it gets it."""

from datetime import timedelta
from typing import Any
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Bundle

from mezanino.core.errors import NotFoundError
from mezanino.core.events import Topic, publish_event
from mezanino.core.i18n import LocalizedText
from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.access import Actor
from mezanino.members.service import lock_member
from mezanino.notifications.service import NotificationTemplate, Push, enqueue_pushes
from mezanino.office.calendar import Interval
from mezanino.office.context import ServiceContext
from mezanino.reservations.availability import build_overlap_parameters, match_overlap
from mezanino.reservations.models import Reservation
from mezanino.reservations.pricing import validate_slot
from mezanino.reservations.schemas import SlotRequest
from mezanino.reservations.waitlist import errors
from mezanino.reservations.waitlist.models import WaitlistEntry
from mezanino.reservations.waitlist.schemas import WaitlistEntryRead
from mezanino.rooms.models import Room
from mezanino.rooms.service import get_room

MAX_ENTRY_COUNT = 10

CLASHES = select(Reservation.id).where(
    Reservation.room_id == WaitlistEntry.room_id,
    match_overlap(WaitlistEntry.start, WaitlistEntry.end),
)
IS_BOOKED_BY_MEMBER = CLASHES.where(Reservation.member_id == WaitlistEntry.member_id).exists()
ENTRY_ROW: Bundle[Any] = Bundle(
    "entry",
    *WaitlistEntry.__table__.columns,
    Room.name.label("room_name"),
    (~CLASHES.exists()).label("is_free"),
)
ENTRY_ROWS_STATEMENT = select(ENTRY_ROW).join_from(WaitlistEntry, Room).where(Room.active)
# Booking the slot hides its entry instead of deleting it, which saves one statement.
WAITING_ENTRIES_STATEMENT = ENTRY_ROWS_STATEMENT.where(
    WaitlistEntry.member_id == bindparam("member_id"),
    WaitlistEntry.start > bindparam("now"),
    ~IS_BOOKED_BY_MEMBER,
)
OVERLAPPING_ENTRIES_STATEMENT = ENTRY_ROWS_STATEMENT.where(
    WaitlistEntry.room_id == bindparam("room_id"),
    WaitlistEntry.start > bindparam("now"),
    WaitlistEntry.start < bindparam("interval_end"),
    WaitlistEntry.end > bindparam("interval_start"),
)
INSERT_STATEMENT = insert(WaitlistEntry).on_conflict_do_nothing()

SLOT_FREED_PUSH = NotificationTemplate(
    title=LocalizedText(en="{room_name} is free", pt="{room_name} ficou livre"),
    body=LocalizedText(
        en="{start:date}, {start:%H:%M}–{end:%H:%M}. Tap to book it.",
        pt="{start:date}, {start:%H:%M}–{end:%H:%M}. Toque para reservar.",
    ),
    time_to_live=timedelta(minutes=30),
)


async def list_entries(
    context: ServiceContext, *, member_id: UUID, query: PageQuery
) -> Page[WaitlistEntryRead]:
    return await fetch_page(
        context.db_session,
        WAITING_ENTRIES_STATEMENT.params(member_id=member_id, now=context.now),
        query=query,
        order_by=[WaitlistEntry.start, WaitlistEntry.id],
        build_item=WaitlistEntryRead.model_validate,
    )


async def create_entry(
    context: ServiceContext, *, actor: Actor, create: SlotRequest
) -> WaitlistEntryRead:
    """Add an entry, or return the member's existing entry for the same slot."""
    member_id = actor.resolve_member_id(create.member_id)
    await lock_member(context, member_id=member_id, require_active=True)
    # Under the room lock, a concurrent cancellation either sees this entry or precedes it.
    room = await get_room(context, room_id=create.room_id, lock=True)
    validate_slot(context, room=room, interval=Interval(create.start, create.end))
    values = {"member_id": member_id, "room_id": room.id, "start": create.start, "end": create.end}
    await context.db_session.execute(INSERT_STATEMENT, values)
    parameters = {"member_id": member_id, "now": context.now}
    entries = (await context.db_session.scalars(WAITING_ENTRIES_STATEMENT, parameters)).all()
    if len(entries) > MAX_ENTRY_COUNT:
        raise errors.WaitlistFullError(max_entry_count=MAX_ENTRY_COUNT)
    entries_by_slot = {(entry.room_id, entry.start, entry.end): entry for entry in entries}
    entry = entries_by_slot.get((room.id, create.start, create.end))
    if entry is None:
        raise errors.OwnSlotError(room_id=room.id, start=create.start)
    if entry.is_free:
        raise errors.SlotFreeError(room_id=room.id, start=create.start)
    publish_event(context.db_session, Topic.WAITLIST, member_id=member_id)
    return WaitlistEntryRead.model_validate(entry)


async def remove_entry(context: ServiceContext, entry: WaitlistEntryRead) -> None:
    await context.db_session.execute(delete(WaitlistEntry).where(WaitlistEntry.id == entry.id))
    publish_event(context.db_session, Topic.WAITLIST, member_id=entry.member_id)


async def get_entry(context: ServiceContext, *, actor: Actor, entry_id: UUID) -> WaitlistEntryRead:
    row = await context.db_session.scalar(ENTRY_ROWS_STATEMENT.where(WaitlistEntry.id == entry_id))
    if row is None or not actor.can_access(row.member_id):
        raise NotFoundError(entry_id=entry_id)
    return WaitlistEntryRead.model_validate(row)


def build_slot_freed_push(entry: WaitlistEntryRead) -> Push:
    slot = {"roomId": entry.room_id, "start": entry.start.isoformat(), "end": entry.end.isoformat()}
    return Push(
        member_id=entry.member_id,
        template=SLOT_FREED_PUSH,
        link=f"/book?{urlencode(slot)}",
        values={"room_name": entry.room_name, "start": entry.start, "end": entry.end},
    )


async def announce_released_slot(
    context: ServiceContext,
    *,
    room_id: UUID,
    interval: Interval,
    former_member_id: UUID | None = None,
) -> None:
    """Notify each entry that the release of `interval` made entirely free.

    The entries of `former_member_id`, who gave the slot up, are removed instead.
    """
    parameters = {**build_overlap_parameters(interval), "room_id": room_id, "now": context.now}
    pushes = []
    for row in await context.db_session.scalars(OVERLAPPING_ENTRIES_STATEMENT, parameters):
        entry = WaitlistEntryRead.model_validate(row)
        if entry.member_id == former_member_id:
            await remove_entry(context, entry)
        elif entry.is_free:
            pushes.append(build_slot_freed_push(entry))
            publish_event(context.db_session, Topic.WAITLIST, member_id=entry.member_id)
    if pushes:
        await enqueue_pushes(context, pushes)

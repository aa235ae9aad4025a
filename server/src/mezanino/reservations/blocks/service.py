"""Takes a room out of service. A block belongs to no member and costs nothing."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Bundle

from mezanino.core.errors import NotFoundError
from mezanino.core.events import Topic, publish_event
from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.office.calendar import Interval, convert_to_office_time
from mezanino.office.context import ServiceContext
from mezanino.reservations.availability import OVERLAPS_INTERVAL, build_overlap_parameters
from mezanino.reservations.blocks import errors
from mezanino.reservations.blocks.schemas import RoomBlockCreate, RoomBlockRead
from mezanino.reservations.models import Reservation, RoomBlock
from mezanino.reservations.rules import MAX_DURATION, validate_steps
from mezanino.reservations.waitlist.service import announce_released_slot
from mezanino.rooms.models import Room
from mezanino.rooms.service import get_room

MAX_BLOCK_DURATION = timedelta(days=90)

BLOCK_ROW: Bundle[Any] = Bundle("block", *RoomBlock.__table__.columns, Room.name.label("room_name"))
BLOCK_ROWS_STATEMENT = select(BLOCK_ROW).join_from(RoomBlock, Room)


def validate_block_interval(context: ServiceContext, interval: Interval) -> None:
    validate_steps(context.office, interval)
    if interval.end <= max(interval.start, context.now):
        raise errors.BlockEndError(start=interval.start, end=interval.end, now=context.now)
    if interval.end - interval.start > MAX_BLOCK_DURATION:
        raise errors.BlockTooLongError(
            duration_minutes=interval.duration_minutes, max_days=MAX_BLOCK_DURATION.days
        )


def split_interval(interval: Interval) -> list[Interval]:
    """Split `interval` into parts of at most MAX_DURATION, as the overlap queries assume."""
    parts = []
    start = interval.start
    while start < interval.end:
        parts.append(Interval(start, min(start + MAX_DURATION, interval.end)))
        start += MAX_DURATION
    return parts


async def require_free_room(context: ServiceContext, *, room_id: UUID, interval: Interval) -> None:
    statement = (
        select(Reservation.start, Member.name)
        .outerjoin(Member)
        .where(OVERLAPS_INTERVAL, Reservation.room_id == room_id)
        .order_by(Reservation.start)
        .limit(1)
    )
    rows = await context.db_session.execute(statement, build_overlap_parameters(interval))
    if clash := rows.first():
        start, member_name = clash
        if member_name is None:
            raise errors.BlockOverlapsBlockError(start=start)
        raise errors.BlockOverlapsReservationError(
            start=convert_to_office_time(context.office, start), member_name=member_name
        )


async def list_blocks(context: ServiceContext, *, query: PageQuery) -> Page[RoomBlockRead]:
    """List the blocks that have not ended."""
    return await fetch_page(
        context.db_session,
        BLOCK_ROWS_STATEMENT.where(RoomBlock.end > context.now),
        query=query,
        order_by=[RoomBlock.start, RoomBlock.id],
        build_item=RoomBlockRead.model_validate,
    )


async def create_block(
    context: ServiceContext, *, actor: Actor, create: RoomBlockCreate
) -> RoomBlockRead:
    interval = Interval(create.start, create.end)
    validate_block_interval(context, interval)
    room = await get_room(context, room_id=create.room_id, lock=True)
    await require_free_room(context, room_id=room.id, interval=interval)
    block = RoomBlock(**create.model_dump(), created_by_id=actor.id)
    context.db_session.add(block)
    await context.db_session.flush()
    await context.db_session.execute(
        insert(Reservation).values(
            block_id=block.id, room_id=room.id, title="", price_cents=0, updated_at=context.now
        ),
        [{"start": start, "end": end} for start, end in split_interval(interval)],
    )
    publish_event(context.db_session, Topic.AVAILABILITY, member_id=None)
    return RoomBlockRead.build_from(block, room_name=room.name)


async def delete_block(context: ServiceContext, *, block_id: UUID) -> RoomBlockRead:
    block = await context.db_session.scalar(BLOCK_ROWS_STATEMENT.where(RoomBlock.id == block_id))
    if block is None:
        raise NotFoundError(block_id=block_id)
    await get_room(context, room_id=block.room_id, lock=True)
    statement = delete(RoomBlock).where(RoomBlock.id == block_id).returning(RoomBlock.id)
    # A concurrent request can delete the block while this one waits for the room lock.
    if await context.db_session.scalar(statement):
        interval = Interval(block.start, block.end)
        await announce_released_slot(context, room_id=block.room_id, interval=interval)
        publish_event(context.db_session, Topic.AVAILABILITY, member_id=None)
    return RoomBlockRead.model_validate(block)

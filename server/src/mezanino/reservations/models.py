from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity
from mezanino.office.calendar import Interval


class ReservationState(StrEnum):
    BOOKED = "booked"
    CHANGED = "changed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


# Literal SQL: the planner cannot match a partial index against bound parameters.
IS_ACTIVE = text("reservations.state IN ('booked', 'changed')")
OCCUPIES_ROOM = text("reservations.state IS DISTINCT FROM 'cancelled'")


class RoomBlock(Entity):
    """A period in which staff took a room out of service."""

    __tablename__ = "room_blocks"

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"))
    created_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL")
    )
    reason: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime] = mapped_column(index=True)


class Reservation(Entity):
    """`is_cost_due` is set by a late change or a late cancellation: the cost is then kept.

    An exclusion constraint covers one table, so the slots of a RoomBlock are rows here too. They
    have a `block_id`, and NULL `member_id` and `state`: a condition on either excludes them.
    """

    __tablename__ = "reservations"
    __table_args__ = (
        CheckConstraint('start < "end"', name="start_before_end"),
        CheckConstraint(
            "num_nulls(member_id, block_id) = 1 AND num_nulls(state, block_id) = 1",
            name="member_or_block",
        ),
        ExcludeConstraint(
            (func.tstzrange(column("start"), column("end")), "&&"),
            ("room_id", "="),
            name="ex_reservations_overlap",
            where=OCCUPIES_ROOM,
        ),
        Index(None, "room_id", "start"),
        Index(None, "member_id", "start", "id"),
        Index(None, "block_id", postgresql_where=text("block_id IS NOT NULL")),
        Index("ix_reservations_active_end", "end", postgresql_where=IS_ACTIVE),
    )

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), nullable=True
    )
    block_id: Mapped[UUID | None] = mapped_column(ForeignKey("room_blocks.id", ondelete="CASCADE"))
    series_id: Mapped[UUID | None]
    title: Mapped[str]
    start: Mapped[datetime] = mapped_column(index=True)
    end: Mapped[datetime]
    state: Mapped[ReservationState] = mapped_column(nullable=True)
    package_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("hour_packages.id", ondelete="SET NULL"), index=True
    )
    price_cents: Mapped[int]
    is_cost_due: Mapped[bool] = mapped_column(default=False)
    # Counts changes and the cancellation. A calendar app updates an event when it increases.
    revision: Mapped[int] = mapped_column(default=0, server_default="0")
    updated_at: Mapped[datetime]

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)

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


class Reservation(Entity):
    """`is_cost_due` is set by a late change or a late cancellation: the cost is then kept."""

    __tablename__ = "reservations"
    __table_args__ = (
        CheckConstraint('start < "end"', name="start_before_end"),
        ExcludeConstraint(
            (func.tstzrange(column("start"), column("end")), "&&"),
            ("room_id", "="),
            name="ex_reservations_overlap",
            where=text("state <> 'cancelled'"),
        ),
        Index(None, "room_id", "start"),
        Index(None, "member_id", "start", "id"),
        Index("ix_reservations_active_end", "end", postgresql_where=IS_ACTIVE),
    )

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    title: Mapped[str]
    start: Mapped[datetime] = mapped_column(index=True)
    end: Mapped[datetime]
    state: Mapped[ReservationState]
    package_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("hour_packages.id", ondelete="SET NULL"), index=True
    )
    price_cents: Mapped[int]
    is_cost_due: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity


class WaitlistEntry(Entity):
    """A request to be told when a room is free from `start` to `end`. It expires at `start`."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (
        UniqueConstraint("member_id", "start", "end", "room_id"),
        Index(None, "room_id", "start"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"))
    start: Mapped[datetime]
    end: Mapped[datetime]

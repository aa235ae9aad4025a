from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity


class CheckInSession(Entity):
    """A stay in the coworking area. It is open while `out_at` is None."""

    __tablename__ = "check_in_sessions"
    __table_args__ = (
        Index(
            "uq_check_in_sessions_open",
            "member_id",
            unique=True,
            postgresql_where=text("out_at IS NULL"),
        ),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    in_at: Mapped[datetime]
    out_at: Mapped[datetime | None]
    auto_close_at: Mapped[datetime]

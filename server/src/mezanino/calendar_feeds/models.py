from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity


class CalendarFeed(Entity):
    """A member's private link. `token` is not hashed, because the app shows the link again."""

    __tablename__ = "calendar_feeds"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]

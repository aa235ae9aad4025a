from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Base


class SentReminder(Base):
    """Prevents a second push with the same `key`. It is deleted at `expires_at`, if that is set."""

    __tablename__ = "sent_reminders"

    key: Mapped[str] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

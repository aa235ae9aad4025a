from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Base, Entity


class NoticeCategory(StrEnum):
    EVENT = "event"
    LECTURE = "lecture"
    COURSE = "course"
    NOTICE = "notice"
    PROMOTION = "promotion"


class Notice(Entity):
    """`sequence_number` orders rows that have the same `created_at`."""

    __tablename__ = "notices"
    __table_args__ = (Index(None, "created_at", "sequence_number"),)

    sequence_number: Mapped[int] = mapped_column(Identity())
    category: Mapped[NoticeCategory]
    title: Mapped[str]
    body: Mapped[str]
    event_at: Mapped[datetime | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    created_at: Mapped[datetime]


class NoticeReceipt(Base):
    """Records that a member has read a notice."""

    __tablename__ = "notice_receipts"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    notice_id: Mapped[UUID] = mapped_column(
        ForeignKey("notices.id", ondelete="CASCADE"), primary_key=True, index=True
    )

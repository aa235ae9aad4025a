from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from mezanino.core.database import Entity
from mezanino.core.search import build_search_column
from mezanino.members.models import Member

VISITOR_REPLY_WINDOW = timedelta(hours=1)


class AlertKind(StrEnum):
    CALL = "call"
    VISITOR = "visitor"
    MAIL = "mail"


class VisitorReply(StrEnum):
    ON_MY_WAY = "onMyWay"
    FIVE_MINUTES = "fiveMinutes"
    NOT_AVAILABLE = "notAvailable"


# Literal SQL: the planner cannot match a partial index against bound parameters.
IS_WAITING_MAIL = text("alerts.kind = 'mail' AND alerts.collected_at IS NULL")


class Message(Entity):
    """`sequence_number` orders rows that have the same `created_at`."""

    __tablename__ = "messages"
    __table_args__ = (Index(None, "member_id", "created_at", "sequence_number"),)

    sequence_number: Mapped[int] = mapped_column(Identity())
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    sender: Mapped[str]
    phone: Mapped[str]
    body: Mapped[str]
    taken_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    search_text: Mapped[str] = build_search_column("sender", "body")


class Alert(Entity):
    """An entry of reception's log. The call alert of a message repeats its text and `phone`."""

    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "member_id", "created_at", "sequence_number"),
        Index(None, "created_at", "sequence_number"),
        Index("ix_alerts_unread", "member_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "ix_alerts_waiting_mail",
            "created_at",
            "sequence_number",
            postgresql_where=IS_WAITING_MAIL,
        ),
    )

    sequence_number: Mapped[int] = mapped_column(Identity())
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    kind: Mapped[AlertKind]
    sender: Mapped[str]
    detail: Mapped[str]
    phone: Mapped[str] = mapped_column(default="")
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    photo_path: Mapped[str | None]
    reply: Mapped[VisitorReply | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    collected_at: Mapped[datetime | None]

    member_name: Mapped[str] = column_property(
        select(Member.name).where(Member.id == member_id).scalar_subquery(), deferred=True
    )

    @property
    def has_photo(self) -> bool:
        return self.photo_path is not None

    @property
    def reply_until(self) -> datetime | None:
        return self.created_at + VISITOR_REPLY_WINDOW if self.kind is AlertKind.VISITOR else None

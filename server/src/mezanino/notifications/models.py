from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Base
from mezanino.core.services import PushPlatform


class OutboxKind(StrEnum):
    EMAIL = "email"
    PUSH = "push"


class PushToken(Base):
    """A device's push address. It is deleted with the AuthSession that registered it last."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform]
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )


class OutboxEntry(Base):
    """One e-mail, or one push to one device. The row is deleted once sent or expired."""

    __tablename__ = "outbox_entries"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    kind: Mapped[OutboxKind]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    push_token: Mapped[str | None] = mapped_column(
        ForeignKey("push_tokens.token", ondelete="CASCADE"), index=True
    )
    record_id: Mapped[UUID | None] = mapped_column(index=True)
    payload: Mapped[dict[str, Any]]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]

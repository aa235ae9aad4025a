from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Base, Entity


class AuthSession(Entity):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    refresh_token_hash: Mapped[str]
    previous_refresh_token_hash: Mapped[str | None]
    expires_at: Mapped[datetime]


class PasswordToken(Base):
    """The single-use token of a reset link or an invitation link."""

    __tablename__ = "password_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]

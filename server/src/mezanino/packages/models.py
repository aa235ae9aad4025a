from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity


class UsageKind(StrEnum):
    RESERVATION = "reservation"
    SESSION = "session"


class HourPackage(Entity):
    __tablename__ = "hour_packages"
    __table_args__ = (
        CheckConstraint("used_minutes BETWEEN 0 AND total_minutes", name="used_minutes_range"),
        Index(None, "member_id", "valid_until"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    total_minutes: Mapped[int]
    used_minutes: Mapped[int] = mapped_column(default=0)
    price_cents: Mapped[int] = mapped_column(default=0)
    valid_until: Mapped[date]
    created_at: Mapped[datetime]
    # Orders packages that have the same created_at.
    sequence_number: Mapped[int] = mapped_column(Identity())

    @property
    def remaining_minutes(self) -> int:
        return self.total_minutes - self.used_minutes


class PackageUsage(Entity):
    """Minutes that the reservation or check-in session `ref_id` drew from a package."""

    __tablename__ = "package_usages"
    __table_args__ = (
        CheckConstraint("minutes > 0", name="positive_minutes"),
        UniqueConstraint("ref_id", "package_id"),
        Index(None, "package_id", "occurred_at"),
    )

    package_id: Mapped[UUID] = mapped_column(ForeignKey("hour_packages.id", ondelete="CASCADE"))
    kind: Mapped[UsageKind]
    ref_id: Mapped[UUID]
    minutes: Mapped[int]
    occurred_at: Mapped[datetime]

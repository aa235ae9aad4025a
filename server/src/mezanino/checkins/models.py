from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity


class CheckInSession(Entity):
    """A stay in the coworking area. It is open while `out_at` is None.

    `hourly_price_cents` is the pay-per-use price at `in_at`. `package_id` is the first package
    that the session drew on. `is_flagged` is set by an automatic close, until staff review it.
    """

    __tablename__ = "check_in_sessions"
    __table_args__ = (
        CheckConstraint("out_at BETWEEN in_at AND auto_close_at", name="out_at_range"),
        CheckConstraint("minutes = package_minutes + pay_per_use_minutes", name="minutes_sum"),
        Index(
            "uq_check_in_sessions_open",
            "member_id",
            unique=True,
            postgresql_where=text("out_at IS NULL"),
        ),
        Index("ix_check_in_sessions_flagged", "in_at", postgresql_where=text("is_flagged")),
        Index(None, "member_id", "in_at", "id"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    in_at: Mapped[datetime] = mapped_column(index=True)
    out_at: Mapped[datetime | None]
    auto_close_at: Mapped[datetime]
    hourly_price_cents: Mapped[int]
    minutes: Mapped[int | None]
    package_minutes: Mapped[int] = mapped_column(default=0)
    pay_per_use_minutes: Mapped[int] = mapped_column(default=0)
    price_cents: Mapped[int] = mapped_column(default=0)
    package_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("hour_packages.id", ondelete="SET NULL"), index=True
    )
    is_confirmed: Mapped[bool] = mapped_column(default=False)
    is_auto_closed: Mapped[bool] = mapped_column(default=False)
    is_flagged: Mapped[bool] = mapped_column(default=False)

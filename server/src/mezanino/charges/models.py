from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity


class ChargeKind(StrEnum):
    RESERVATION = "reservation"
    LATE_CANCELLATION = "late_cancellation"
    PAY_PER_USE = "pay_per_use"
    PAY_PER_USE_ADJUSTMENT = "pay_per_use_adjustment"
    PACKAGE = "package"
    PACKAGE_ADJUSTMENT = "package_adjustment"
    ORDER = "order"
    PRINT_JOB = "print_job"
    MANUAL = "manual"


class Charge(Entity):
    """One statement line. Its amount never changes; a correction appends an adjustment.

    `ref_id` is the id of the record that caused it. `description` is a room name, a list of
    items or a typed label. `quantity` is minutes or pages.
    """

    __tablename__ = "charges"
    __table_args__ = (
        Index(
            "uq_charges_event",
            "ref_id",
            unique=True,
            postgresql_where=text("kind NOT IN ('pay_per_use_adjustment', 'package_adjustment')"),
        ),
        Index(None, "member_id", "occurred_at"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    kind: Mapped[ChargeKind]
    ref_id: Mapped[UUID | None]
    description: Mapped[str] = mapped_column(default="")
    quantity: Mapped[int] = mapped_column(default=0)
    is_covered_by_package: Mapped[bool] = mapped_column(default=False)
    amount_cents: Mapped[int]
    occurred_at: Mapped[datetime]

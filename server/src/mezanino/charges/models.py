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
    MANUAL_REVERSAL = "manual_reversal"


class ChargeCategory(StrEnum):
    ROOMS = "rooms"
    HOURS = "hours"
    ITEMS = "items"
    PRINTS = "prints"
    OTHER = "other"


CATEGORIES_BY_KIND = {
    ChargeKind.RESERVATION: ChargeCategory.ROOMS,
    ChargeKind.LATE_CANCELLATION: ChargeCategory.ROOMS,
    ChargeKind.PAY_PER_USE: ChargeCategory.HOURS,
    ChargeKind.PAY_PER_USE_ADJUSTMENT: ChargeCategory.HOURS,
    ChargeKind.PACKAGE: ChargeCategory.HOURS,
    ChargeKind.PACKAGE_ADJUSTMENT: ChargeCategory.HOURS,
    ChargeKind.ORDER: ChargeCategory.ITEMS,
    ChargeKind.PRINT_JOB: ChargeCategory.PRINTS,
    ChargeKind.MANUAL: ChargeCategory.OTHER,
    ChargeKind.MANUAL_REVERSAL: ChargeCategory.OTHER,
}


class Charge(Entity):
    """One statement line. Its amount never changes; a correction appends an adjustment.

    `ref_id` is the id of the record that caused it. `description` is a room name, a list of
    items or a typed label. `quantity` is minutes or pages. `invoice_id` is None while the charge
    is uninvoiced, and changes only under the member's lock.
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
        Index(
            "ix_charges_uninvoiced",
            "member_id",
            "occurred_at",
            postgresql_where=text("invoice_id IS NULL"),
        ),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    kind: Mapped[ChargeKind]
    ref_id: Mapped[UUID | None]
    description: Mapped[str] = mapped_column(default="")
    quantity: Mapped[int] = mapped_column(default=0)
    is_covered_by_package: Mapped[bool] = mapped_column(default=False)
    amount_cents: Mapped[int]
    occurred_at: Mapped[datetime] = mapped_column(index=True)
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"))

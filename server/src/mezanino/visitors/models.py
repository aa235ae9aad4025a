from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity


class ExpectedVisitor(Entity):
    """`alert_id` is the alert sent on arrival. Withdrawing that alert undoes the arrival."""

    __tablename__ = "expected_visitors"
    __table_args__ = (Index(None, "member_id", "expected_at", "id"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    name: Mapped[str]
    note: Mapped[str]
    expected_at: Mapped[datetime] = mapped_column(index=True)
    alert_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("alerts.id", ondelete="SET NULL"), index=True
    )

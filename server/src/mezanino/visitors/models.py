from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from mezanino.core.database import Entity
from mezanino.members.models import Member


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
    member_name: Mapped[str] = column_property(
        select(Member.name).where(Member.id == member_id).scalar_subquery(), expire_on_flush=False
    )

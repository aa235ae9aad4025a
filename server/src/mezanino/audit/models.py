from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity


class AuditEntry(Entity):
    """A staff or admin change to money, hours or roles.

    `descriptions` maps a language to a sentence. People appear only as `actor_id` and
    `member_id`, so deleting a member leaves no personal data here.
    """

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[str]
    descriptions: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]

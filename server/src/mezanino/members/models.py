from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from mezanino.core.database import Entity
from mezanino.core.i18n import Language
from mezanino.core.search import build_search_column


class Role(StrEnum):
    MEMBER = "member"
    STAFF = "staff"
    ADMIN = "admin"


class Company(Entity):
    __tablename__ = "companies"

    name: Mapped[str]
    tax_id: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = build_search_column("name")


class Member(Entity):
    """A person with an account. `password_hash` is None until the invitation is accepted."""

    __tablename__ = "members"
    __table_args__ = (Index(None, "search_text", "id"),)

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    name: Mapped[str]
    phone: Mapped[str] = mapped_column(default="")
    tax_id: Mapped[str] = mapped_column(default="")
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"), index=True)
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    active: Mapped[bool] = mapped_column(default=True)
    language: Mapped[Language] = mapped_column(default=Language.PORTUGUESE)
    notify_front_desk: Mapped[bool] = mapped_column(default=True)
    notify_notices: Mapped[bool] = mapped_column(default=True)
    notify_cancellation_deadline: Mapped[bool] = mapped_column(default=True)
    notify_reservation_start: Mapped[bool] = mapped_column(default=True)
    notify_package_balance: Mapped[bool] = mapped_column(default=True)
    deletion_requested: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    search_text: Mapped[str] = build_search_column("name", "email")

    company: Mapped[Company | None] = relationship(lazy="joined")

    @property
    def auth_id(self) -> UUID:
        """The `sub` claim of the member's access tokens."""
        return self.id

    @property
    def is_invitation_pending(self) -> bool:
        return self.password_hash is None

    @property
    def prefs(self) -> dict[str, bool]:
        return {
            "front_desk": self.notify_front_desk,
            "notices": self.notify_notices,
            "cancellation_deadline": self.notify_cancellation_deadline,
            "reservation_start": self.notify_reservation_start,
            "package_balance": self.notify_package_balance,
        }

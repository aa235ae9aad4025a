"""Who may act on whose records."""

from dataclasses import dataclass
from uuid import UUID

from mezanino.core.errors import NotFoundError
from mezanino.members.models import Role


@dataclass(frozen=True)
class Actor:
    """The signed-in caller."""

    id: UUID
    role: Role
    auth_session_id: UUID

    @property
    def is_staff(self) -> bool:
        return self.role in (Role.STAFF, Role.ADMIN)

    def can_access(self, member_id: UUID | None) -> bool:
        return self.is_staff or member_id == self.id

    def resolve_member_id(self, member_id: UUID | None) -> UUID:
        """Return the member that a request acts for: `member_id` if given, else the caller."""
        if member_id is None:
            return self.id
        if not self.can_access(member_id):
            raise NotFoundError(member_id=member_id)
        return member_id

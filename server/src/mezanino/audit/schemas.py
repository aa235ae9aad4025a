from uuid import UUID

from mezanino.core.schemas import OfficeTimestamp, ResponseModel


class AuditEntryRead(ResponseModel):
    """`actorName` is null once that account is deleted."""

    id: UUID
    action: str
    description: str
    actor_name: str | None
    member_id: UUID | None
    member_name: str | None
    created_at: OfficeTimestamp

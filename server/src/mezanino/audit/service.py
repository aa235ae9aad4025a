from dataclasses import dataclass
from uuid import UUID

from mezanino.audit.models import AuditEntry
from mezanino.core.i18n import Language, LocalizedText
from mezanino.office.context import ServiceContext


@dataclass(frozen=True, kw_only=True)
class AuditAction(LocalizedText):
    """A sentence about a change. `code` is `<subject>.<past participle>`."""

    code: str


def record_audit_entry(
    context: ServiceContext,
    action: AuditAction,
    *,
    actor_id: UUID,
    member_id: UUID | None = None,
    **values: object,
) -> None:
    """Append to the audit log. `values` fill the sentence and must hold no personal data."""
    context.db_session.add(
        AuditEntry(
            actor_id=actor_id,
            member_id=member_id,
            action=action.code,
            descriptions={language: action.render(language, **values) for language in Language},
            created_at=context.now,
        )
    )

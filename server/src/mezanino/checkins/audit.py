"""Audit entries for check-in sessions that staff open, close or review."""

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.checkins.models import CheckInSession
from mezanino.members.access import Actor
from mezanino.office.calendar import convert_to_office_time
from mezanino.office.context import ServiceContext

SESSION_OPENED = AuditAction(
    code="session.opened",
    en="Checked the member in on {in_at:date} at {in_at:%H:%M}",
    pt="Fez o check-in do membro em {in_at:date} às {in_at:%H:%M}",
)
SESSION_CLOSED = AuditAction(
    code="session.closed",
    en="Checked the member out on {out_at:date} at {out_at:%H:%M} ({minutes:duration})",
    pt="Fez o check-out do membro em {out_at:date} às {out_at:%H:%M} ({minutes:duration})",
)
SESSION_ACCEPTED = AuditAction(
    code="session.accepted",
    en="Accepted the automatic check-out of {in_at:date} ({minutes:duration})",
    pt="Aceitou o check-out automático de {in_at:date} ({minutes:duration})",
)
SESSION_CORRECTED = AuditAction(
    code="session.corrected",
    en="Corrected the check-out of {in_at:date} to {out_at:%H:%M}, crediting "
    "{credited_cents:money} and returning {returned_minutes:duration} to packages",
    pt="Corrigiu o check-out de {in_at:date} para {out_at:%H:%M}, com crédito de "
    "{credited_cents:money} e devolução de {returned_minutes:duration} aos pacotes",
)


def audit_session_change(
    context: ServiceContext,
    action: AuditAction,
    *,
    actor: Actor,
    session: CheckInSession,
    **values: int,
) -> None:
    if not actor.is_staff:
        return
    record_audit_entry(
        context,
        action,
        actor_id=actor.id,
        member_id=session.member_id,
        in_at=convert_to_office_time(context.office, session.in_at),
        out_at=session.out_at and convert_to_office_time(context.office, session.out_at),
        minutes=session.minutes,
        **values,
    )

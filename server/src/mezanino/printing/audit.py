"""Audit entries for what staff do to the price of a print job."""

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext
from mezanino.printing.models import PrintJob

PRINT_JOB_CREATED = AuditAction(
    code="print_job.created",
    en="Sent a print job at {job.page_price_cents:money} a page",
    pt="Enviou uma impressão a {job.page_price_cents:money} por página",
)
PRINT_JOB_COUNTED = AuditAction(
    code="print_job.counted",
    en="Set the page count of a print job to {job.pages} ({job.price_cents:money})",
    pt="Definiu o número de páginas de uma impressão como {job.pages} ({job.price_cents:money})",
)
PRINT_JOB_COLLECTED = AuditAction(
    code="print_job.collected",
    en="Handed over a print job of {job.price_cents:money}",
    pt="Entregou uma impressão de {job.price_cents:money}",
)


def audit_print_job(
    context: ServiceContext, action: AuditAction, *, actor: Actor, job: PrintJob
) -> None:
    record_audit_entry(context, action, actor_id=actor.id, member_id=job.member_id, job=job)

"""Audit entries for changes to invoices."""

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.core.events import Topic, publish_event
from mezanino.invoices.models import Invoice
from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext

INVOICE_CREATED = AuditAction(
    code="invoice.created",
    en="Issued invoice {number} for {total_cents:money}, due {due_date:date}",
    pt="Emitiu a fatura {number} de {total_cents:money}, com vencimento em {due_date:date}",
)
INVOICE_UPDATED = AuditAction(
    code="invoice.updated",
    en="Changed invoice {number} from {previous_total_cents:money}, due "
    "{previous_due_date:date}, to {total_cents:money}, due {due_date:date}",
    pt="Alterou a fatura {number} de {previous_total_cents:money}, com vencimento em "
    "{previous_due_date:date}, para {total_cents:money}, com vencimento em {due_date:date}",
)
INVOICE_VOIDED = AuditAction(
    code="invoice.voided",
    en="Voided invoice {number} for {total_cents:money}",
    pt="Cancelou a fatura {number} de {total_cents:money}",
)
PAYMENT_RECORDED = AuditAction(
    code="payment.recorded",
    en="Marked invoice {number} for {total_cents:money} as paid on {paid_on:date}",
    pt="Marcou a fatura {number} de {total_cents:money} como paga em {paid_on:date}",
)
PAYMENT_REVERSED = AuditAction(
    code="payment.reversed",
    en="Reversed the payment of invoice {number} for {total_cents:money}",
    pt="Marcou como não paga a fatura {number} de {total_cents:money}",
)
SLIP_ATTACHED = AuditAction(
    code="slip.attached",
    en="Attached a slip for {slip_cents:money} to invoice {number}",
    pt="Anexou um boleto de {slip_cents:money} à fatura {number}",
)
MONTH_CLOSED = AuditAction(
    code="month.closed",
    en="Closed the month {first_day:%m/%Y} with {total_cents:money} (invoices: {invoice_count})",
    pt="Fechou o mês {first_day:%m/%Y} com {total_cents:money} (faturas: {invoice_count})",
)


def record_invoice_change(
    context: ServiceContext,
    action: AuditAction,
    *,
    actor: Actor,
    invoice: Invoice,
    **values: object,
) -> None:
    """Write the audit entry of a change, and publish its live event."""
    record_audit_entry(
        context,
        action,
        actor_id=actor.id,
        member_id=invoice.member_id,
        number=invoice.number,
        total_cents=invoice.total_cents,
        due_date=invoice.due_date,
        **values,
    )
    publish_event(context.db_session, Topic.INVOICES, member_id=invoice.member_id)

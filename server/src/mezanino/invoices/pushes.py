"""The pushes about an invoice. Each opens the invoice's screen."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from mezanino.core.i18n import LocalizedText
from mezanino.notifications.service import NotificationTemplate, Push, enqueue_pushes
from mezanino.office.context import ServiceContext

INVOICE_ISSUED = NotificationTemplate(
    title=LocalizedText(en="New invoice", pt="Nova fatura"),
    body=LocalizedText(
        en="Invoice {number} for {total_cents:money} is due on {due_date:date}.",
        pt="A fatura {number}, de {total_cents:money}, vence em {due_date:date}.",
    ),
    time_to_live=timedelta(days=3),
)
INVOICE_OVERDUE = NotificationTemplate(
    title=LocalizedText(en="Invoice overdue", pt="Fatura vencida"),
    body=LocalizedText(
        en="Invoice {number} for {total_cents:money} was due on {due_date:date}.",
        pt="A fatura {number}, de {total_cents:money}, venceu em {due_date:date}.",
    ),
    time_to_live=timedelta(days=1),
)


class InvoiceHeader(NamedTuple):
    id: UUID
    member_id: UUID
    number: str
    total_cents: int
    due_date: date


async def enqueue_invoice_pushes(
    context: ServiceContext, template: NotificationTemplate, invoices: Sequence[InvoiceHeader]
) -> None:
    pushes = [
        Push(
            member_id=invoice.member_id,
            record_id=invoice.id,
            template=template,
            link=f"/invoices/{invoice.id}",
            values=invoice._asdict(),
        )
        for invoice in invoices
    ]
    await enqueue_pushes(context, pushes)

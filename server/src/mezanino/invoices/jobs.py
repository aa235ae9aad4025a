from datetime import timedelta

from sqlalchemy import update

from mezanino.core.events import Topic, publish_event
from mezanino.core.jobs import Job
from mezanino.core.runtime import Runtime
from mezanino.invoices.models import Invoice, InvoiceState
from mezanino.invoices.pushes import INVOICE_OVERDUE, InvoiceHeader, enqueue_invoice_pushes
from mezanino.invoices.queries import match_state
from mezanino.office.context import open_context


async def notify_overdue_invoices(runtime: Runtime) -> None:
    async with open_context(runtime) as context:
        rows = await context.db_session.execute(
            update(Invoice)
            .where(match_state(InvoiceState.OVERDUE, context.today), ~Invoice.is_overdue_push_sent)
            .values(is_overdue_push_sent=True)
            .returning(
                Invoice.id, Invoice.member_id, Invoice.number, Invoice.total_cents, Invoice.due_date
            )
        )
        if invoices := [InvoiceHeader._make(row) for row in rows]:
            await enqueue_invoice_pushes(context, INVOICE_OVERDUE, invoices)
            publish_event(context.db_session, Topic.INVOICES, member_id=None)


JOBS = (Job(notify_overdue_invoices, timedelta(minutes=15)),)

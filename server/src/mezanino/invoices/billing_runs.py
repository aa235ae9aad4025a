"""Month close."""

from uuid import uuid4

from sqlalchemy import select

from mezanino.audit.service import record_audit_entry
from mezanino.charges.models import Charge
from mezanino.core.events import Topic, publish_event
from mezanino.invoices.audit import MONTH_CLOSED
from mezanino.invoices.issuing import issue_invoices
from mezanino.invoices.models import BillingRun
from mezanino.invoices.schemas import BillingRunCreate
from mezanino.invoices.uninvoiced import match_uninvoiced
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.office.calendar import get_first_day
from mezanino.office.context import ServiceContext


async def create_billing_run(
    context: ServiceContext, *, actor: Actor, create: BillingRunCreate
) -> BillingRun:
    """Issue every member's invoice. Members are locked in id order, so two runs cannot deadlock."""
    charged_member_ids = select(Charge.member_id).where(match_uninvoiced(context, create.month))
    locked_member_ids = await context.db_session.scalars(
        select(Member.id)
        .where(Member.id.in_(charged_member_ids))
        .order_by(Member.id)
        .with_for_update(key_share=True)
    )
    invoices = await issue_invoices(context, member_ids=locked_member_ids.all(), create=create)
    billing_run = BillingRun(
        id=uuid4(),
        month=create.month,
        due_date=create.due_date,
        invoice_count=len(invoices),
        total_cents=sum(invoice.total_cents for invoice in invoices),
        created_at=context.now,
    )
    context.db_session.add(billing_run)
    record_audit_entry(
        context,
        MONTH_CLOSED,
        actor_id=actor.id,
        first_day=get_first_day(create.month),
        invoice_count=billing_run.invoice_count,
        total_cents=billing_run.total_cents,
    )
    publish_event(context.db_session, Topic.INVOICES, member_id=None)
    return billing_run

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import update

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.charges.errors import CreditForbiddenError
from mezanino.charges.models import Charge, ChargeKind
from mezanino.charges.schemas import ChargeCreate, ManualLine
from mezanino.core.events import Topic, publish_event
from mezanino.members.access import Actor
from mezanino.members.models import Role
from mezanino.members.service import lock_member
from mezanino.office.calendar import get_month, get_month_interval
from mezanino.office.context import ServiceContext

CHARGE_CREATED = AuditAction(
    code="charge.created",
    en="Added a charge of {amount_cents:money}",
    pt="Lançou uma cobrança de {amount_cents:money}",
)
CREDIT_CREATED = AuditAction(
    code="credit.created",
    en="Added a credit of {amount_cents:money}",
    pt="Lançou um crédito de {amount_cents:money}",
)


def record_charge(
    context: ServiceContext,
    *,
    member_id: UUID,
    kind: ChargeKind,
    ref_id: UUID | None,
    amount_cents: int,
    occurred_at: datetime,
    description: str = "",
    quantity: int = 0,
    is_covered_by_package: bool = False,
    invoice_id: UUID | None = None,
) -> Charge:
    """Add the charge of a billable event. `occurred_at` decides its statement month."""
    charge = Charge(
        id=uuid4(),
        member_id=member_id,
        kind=kind,
        ref_id=ref_id,
        amount_cents=amount_cents,
        occurred_at=occurred_at,
        description=description,
        quantity=quantity,
        is_covered_by_package=is_covered_by_package,
        invoice_id=invoice_id,
    )
    context.db_session.add(charge)
    publish_event(context.db_session, Topic.CHARGES, member_id=member_id)
    return charge


def record_manual_charge(
    context: ServiceContext,
    manual_line: ManualLine,
    *,
    member_id: UUID,
    month: str,
    invoice_id: UUID | None = None,
) -> Charge:
    """Add a typed charge. It is never dated after `month`, so that month's invoice takes it."""
    return record_charge(
        context,
        member_id=member_id,
        kind=ChargeKind.MANUAL,
        ref_id=None,
        amount_cents=manual_line.amount_cents,
        occurred_at=min(context.now, get_month_interval(context.office, month).last_second),
        description=manual_line.label,
        invoice_id=invoice_id,
    )


async def create_manual_charge(
    context: ServiceContext, *, actor: Actor, create: ChargeCreate
) -> Charge:
    is_credit = create.amount_cents < 0
    if is_credit and actor.role is not Role.ADMIN:
        raise CreditForbiddenError(role=actor.role, amount_cents=create.amount_cents)
    await lock_member(context, member_id=create.member_id)
    record_audit_entry(
        context,
        CREDIT_CREATED if is_credit else CHARGE_CREATED,
        actor_id=actor.id,
        member_id=create.member_id,
        amount_cents=abs(create.amount_cents),
    )
    month = create.month or get_month(context.today)
    return record_manual_charge(context, create, member_id=create.member_id, month=month)


async def release_charges(context: ServiceContext, *, member_id: UUID, invoice_id: UUID) -> None:
    """Make an invoice's charges uninvoiced again. The caller holds the member's lock."""
    await context.db_session.execute(
        update(Charge)
        .where(Charge.member_id == member_id, Charge.invoice_id == invoice_id)
        .values(invoice_id=None)
    )

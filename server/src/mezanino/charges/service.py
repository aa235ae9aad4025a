from datetime import datetime
from uuid import UUID, uuid4

from mezanino.charges.models import Charge, ChargeKind
from mezanino.core.events import Topic, publish_event
from mezanino.office.context import ServiceContext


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
    )
    context.db_session.add(charge)
    publish_event(context.db_session, Topic.CHARGES, member_id=member_id)
    return charge

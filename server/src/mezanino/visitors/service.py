from datetime import datetime
from uuid import UUID

from mezanino.core.events import Topic, publish_event
from mezanino.core.updates import apply_changes
from mezanino.front_desk.models import Alert, AlertKind
from mezanino.front_desk.service import insert_alert
from mezanino.members.access import Actor
from mezanino.members.records import lock_record
from mezanino.members.service import lock_member
from mezanino.office.calendar import get_office_date
from mezanino.office.context import ServiceContext
from mezanino.visitors.errors import VisitInPastError, VisitorArrivedError
from mezanino.visitors.models import ExpectedVisitor
from mezanino.visitors.schemas import VisitorCreate, VisitorUpdate


def validate_expected_at(context: ServiceContext, expected_at: datetime) -> None:
    if get_office_date(context.office, expected_at) < context.today:
        raise VisitInPastError(expected_at=expected_at, today=context.today)


async def create_visitor(
    context: ServiceContext, *, actor: Actor, create: VisitorCreate
) -> ExpectedVisitor:
    member_id = actor.resolve_member_id(create.member_id)
    validate_expected_at(context, create.expected_at)
    await lock_member(context, member_id=member_id, require_active=True)
    visitor = ExpectedVisitor(**create.model_dump(exclude={"member_id"}), member_id=member_id)
    context.db_session.add(visitor)
    await context.db_session.flush()
    publish_event(context.db_session, Topic.VISITORS, member_id=member_id)
    return visitor


async def lock_pending_visitor(
    context: ServiceContext, *, actor: Actor, visitor_id: UUID, require_active: bool = False
) -> ExpectedVisitor:
    """Lock the visitor's member, and return the visitor unless they have arrived."""
    visitor = await lock_record(
        context, ExpectedVisitor, actor=actor, record_id=visitor_id, require_active=require_active
    )
    if visitor.alert_id:
        raise VisitorArrivedError(visitor_id=visitor_id, alert_id=visitor.alert_id)
    return visitor


async def update_visitor(
    context: ServiceContext, *, actor: Actor, visitor_id: UUID, update: VisitorUpdate
) -> None:
    visitor = await lock_pending_visitor(context, actor=actor, visitor_id=visitor_id)
    if update.expected_at:
        validate_expected_at(context, update.expected_at)
    apply_changes(visitor, update.get_changes())
    publish_event(context.db_session, Topic.VISITORS, member_id=visitor.member_id)


async def delete_visitor(context: ServiceContext, *, actor: Actor, visitor_id: UUID) -> None:
    visitor = await lock_pending_visitor(context, actor=actor, visitor_id=visitor_id)
    await context.db_session.delete(visitor)
    publish_event(context.db_session, Topic.VISITORS, member_id=visitor.member_id)


async def record_arrival(
    context: ServiceContext, *, actor: Actor, visitor_id: UUID
) -> tuple[ExpectedVisitor, Alert]:
    """Return the visitor and the alert that their arrival raises."""
    visitor = await lock_pending_visitor(
        context, actor=actor, visitor_id=visitor_id, require_active=True
    )
    alert = await insert_alert(
        context, member_id=visitor.member_id, kind=AlertKind.VISITOR, sender=visitor.name, detail=""
    )
    visitor.alert_id = alert.id
    publish_event(context.db_session, Topic.VISITORS, member_id=visitor.member_id)
    return visitor, alert

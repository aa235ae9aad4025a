"""Creates orders and moves them through their states."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, text

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.charges.models import ChargeKind
from mezanino.charges.service import record_charge
from mezanino.core.errors import ForbiddenError
from mezanino.core.events import Topic, publish_event
from mezanino.core.pagination import Page
from mezanino.members.access import Actor
from mezanino.members.records import lock_record
from mezanino.members.service import lock_member
from mezanino.office.context import ServiceContext
from mezanino.orders import errors
from mezanino.orders.models import IS_OPEN_ORDER, Item, Order, OrderState
from mezanino.orders.queue import list_entries
from mezanino.orders.schemas import (
    MemberOrderRead,
    OrderCreate,
    OrderLineCreate,
    OrderLineRead,
    OrderQuery,
    OrderRead,
    OrderView,
)

NEXT_STATES = {
    OrderState.SENT: {OrderState.PREPARING, OrderState.DELIVERED, OrderState.CANCELLED},
    OrderState.PREPARING: {OrderState.DELIVERED},
}
VIEW_CONDITIONS = {
    OrderView.PENDING: IS_OPEN_ORDER,
    OrderView.DONE_TODAY: text("orders.state IN ('delivered', 'cancelled')"),
}
# FOR KEY SHARE makes a concurrent deletion wait for the order, and so archive the item.
ITEMS_STATEMENT = (
    select(Item)
    .where(Item.id.in_(bindparam("item_ids")))
    .with_for_update(read=True, key_share=True)
)

ORDER_CREATED = AuditAction(
    code="order.created",
    en="Placed an order of {total_cents:money}",
    pt="Fez um pedido de {total_cents:money}",
)
ORDER_DELIVERED = AuditAction(
    code="order.delivered",
    en="Delivered an order of {total_cents:money}",
    pt="Entregou um pedido de {total_cents:money}",
)


def audit_order(
    context: ServiceContext, action: AuditAction, *, actor: Actor, order: Order
) -> None:
    record_audit_entry(
        context, action, actor_id=actor.id, member_id=order.member_id, total_cents=order.total_cents
    )


async def list_orders(
    context: ServiceContext, *, actor: Actor, query: OrderQuery
) -> Page[MemberOrderRead]:
    return await list_entries(
        context,
        Order,
        actor=actor,
        query=query,
        state_condition=VIEW_CONDITIONS[query.view] if query.view else None,
        is_done_today=query.view is OrderView.DONE_TODAY,
        build_item=MemberOrderRead.model_validate,
    )


async def price_lines(
    context: ServiceContext, *, lines: Sequence[OrderLineCreate]
) -> list[dict[str, Any]]:
    """Return the value of `Order.lines`, at the catalogue's current prices."""
    parameters = {"item_ids": [line.item_id for line in lines]}
    items = {
        item.id: item for item in await context.db_session.scalars(ITEMS_STATEMENT, parameters)
    }
    priced_lines = []
    for line in lines:
        item = items.get(line.item_id)
        if item is None:
            raise errors.ItemNotFoundError(item_id=line.item_id)
        if not item.active:
            raise errors.ItemInactiveError(name=item.name)
        priced_line = OrderLineRead.build_from(item, item_id=item.id, qty=line.qty)
        priced_lines.append(priced_line.model_dump(mode="json", by_alias=False))
    return priced_lines


async def create_order(context: ServiceContext, *, actor: Actor, create: OrderCreate) -> OrderRead:
    member_id = actor.resolve_member_id(create.member_id)
    await lock_member(context, member_id=member_id, require_active=True)
    lines = await price_lines(context, lines=create.lines)
    total_cents = sum(line["qty"] * line["price_cents"] for line in lines)
    if create.expected_total_cents not in (None, total_cents):
        raise errors.TotalChangedError(
            total_cents=total_cents, expected_total_cents=create.expected_total_cents
        )
    order = Order(
        id=uuid4(),
        member_id=member_id,
        lines=lines,
        note=create.note,
        state=OrderState.SENT,
        total_cents=total_cents,
        created_at=context.now,
        updated_at=context.now,
    )
    context.db_session.add(order)
    if actor.is_staff:
        audit_order(context, ORDER_CREATED, actor=actor, order=order)
    publish_event(context.db_session, Topic.ORDERS, member_id=member_id)
    return OrderRead.model_validate(order)


async def change_order_state(
    context: ServiceContext, *, actor: Actor, order_id: UUID, state: OrderState
) -> OrderRead:
    """Move an order to `state`. A member can only cancel; delivery writes the charge."""
    order = await lock_record(context, Order, actor=actor, record_id=order_id)
    if not actor.is_staff and state is not OrderState.CANCELLED:
        raise ForbiddenError(role=actor.role, state=state)
    if state not in NEXT_STATES.get(order.state, ()):
        raise errors.OrderStateError(state=order.state)
    order.state = state
    order.updated_at = context.now
    if state is OrderState.DELIVERED:
        record_charge(
            context,
            member_id=order.member_id,
            kind=ChargeKind.ORDER,
            ref_id=order.id,
            amount_cents=order.total_cents,
            occurred_at=context.now,
            description=", ".join(f"{line['qty']} × {line['name']}" for line in order.lines),
        )
        audit_order(context, ORDER_DELIVERED, actor=actor, order=order)
    publish_event(context.db_session, Topic.ORDERS, member_id=order.member_id)
    return OrderRead.model_validate(order)

"""The catalogue of items."""

from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.orm import undefer

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.core.events import Topic, publish_event
from mezanino.core.pagination import Page, fetch_page
from mezanino.core.updates import apply_changes
from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext
from mezanino.orders.errors import ItemNotFoundError
from mezanino.orders.models import Item, Order
from mezanino.orders.schemas import DeletedItemRead, ItemCreate, ItemQuery, ItemRead, ItemUpdate

ITEM_CREATED = AuditAction(
    code="item.created",
    en="Created the item {name} at {price_cents:money}",
    pt="Criou o item {name} por {price_cents:money}",
)
ITEM_REPRICED = AuditAction(
    code="item.repriced",
    en="Changed the price of {name} from {previous_price_cents:money} to {price_cents:money}",
    pt="Alterou o preço de {name} de {previous_price_cents:money} para {price_cents:money}",
)
ITEM_ARCHIVED = AuditAction(
    code="item.archived", en="Archived the item {name}", pt="Arquivou o item {name}"
)
ITEM_DELETED = AuditAction(
    code="item.deleted", en="Deleted the item {name}", pt="Excluiu o item {name}"
)


async def get_item(context: ServiceContext, *, item_id: UUID, lock: bool = False) -> Item:
    item = await context.db_session.get(Item, item_id, with_for_update=lock)
    if item is None:
        raise ItemNotFoundError(item_id=item_id)
    return item


async def list_items(context: ServiceContext, *, actor: Actor, query: ItemQuery) -> Page[ItemRead]:
    includes_inactive = query.include_inactive and actor.is_staff
    statement = select(Item).options(undefer(Item.search_text))
    return await fetch_page(
        context.db_session,
        statement if includes_inactive else statement.where(Item.active),
        query=query,
        order_by=[Item.search_text, Item.id],
        build_item=ItemRead.model_validate,
    )


async def create_item(context: ServiceContext, *, actor: Actor, create: ItemCreate) -> ItemRead:
    item = Item(id=uuid4(), **create.model_dump())
    context.db_session.add(item)
    record_audit_entry(
        context, ITEM_CREATED, actor_id=actor.id, name=item.name, price_cents=item.price_cents
    )
    publish_event(context.db_session, Topic.ITEMS, member_id=None)
    return ItemRead.model_validate(item)


async def update_item(
    context: ServiceContext, *, actor: Actor, item_id: UUID, update: ItemUpdate
) -> ItemRead:
    item = await get_item(context, item_id=item_id, lock=True)
    previous_values = apply_changes(item, update.get_changes())
    if "price_cents" in previous_values:
        record_audit_entry(
            context,
            ITEM_REPRICED,
            actor_id=actor.id,
            name=item.name,
            previous_price_cents=previous_values["price_cents"],
            price_cents=item.price_cents,
        )
    publish_event(context.db_session, Topic.ITEMS, member_id=None)
    return ItemRead.model_validate(item)


async def delete_item(context: ServiceContext, *, actor: Actor, item_id: UUID) -> DeletedItemRead:
    """Delete an item, or archive it if an order refers to it."""
    item = await get_item(context, item_id=item_id, lock=True)
    statement = select(exists().where(Order.lines.contains([{"item_id": str(item.id)}])))
    has_orders = await context.db_session.scalar(statement)
    item.active = False
    if not has_orders:
        await context.db_session.delete(item)
    action = ITEM_ARCHIVED if has_orders else ITEM_DELETED
    record_audit_entry(context, action, actor_id=actor.id, name=item.name)
    publish_event(context.db_session, Topic.ITEMS, member_id=None)
    return DeletedItemRead.build_from(item, is_archived=has_orders)

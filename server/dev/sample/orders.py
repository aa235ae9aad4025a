from datetime import datetime, timedelta
from uuid import UUID

from dev.sample.office import SampleOffice
from mezanino.orders.items import create_item
from mezanino.orders.models import ItemIcon, OrderState
from mezanino.orders.schemas import ItemCreate, OrderCreate, OrderLineCreate
from mezanino.orders.service import change_order_state, create_order

HANDLING_TIME = timedelta(minutes=4)
ITEMS = (
    ("Espresso", 600, ItemIcon.COFFEE),
    ("Cappuccino", 950, ItemIcon.COFFEE),
    ("Guaraná", 700, ItemIcon.SOFT_DRINK),
    ("Água com gás", 500, ItemIcon.WATER),
    ("Pão de queijo", 800, ItemIcon.PASTRY),
    ("Cookies", 650, ItemIcon.COOKIE),
)
# Day offset, time, member, quantities, state; oldest first.
PAST_ORDERS = (
    (-97, "10:05", "Ana", {"Espresso": 4, "Água com gás": 4}, OrderState.DELIVERED),
    (-70, "15:20", "Marcos", {"Espresso": 8, "Cookies": 8}, OrderState.DELIVERED),
    (-62, "09:10", "Ana", {"Cappuccino": 1, "Pão de queijo": 2}, OrderState.DELIVERED),
    (-36, "10:15", "Ana", {"Espresso": 3, "Água com gás": 2}, OrderState.DELIVERED),
    (-30, "08:45", "Paula", {"Cappuccino": 2}, OrderState.DELIVERED),
    (-7, "09:05", "Ana", {"Cappuccino": 1, "Pão de queijo": 1}, OrderState.DELIVERED),
    (-4, "10:10", "Ana", {"Guaraná": 2}, OrderState.CANCELLED),
    (-2, "11:10", "Caio", {"Espresso": 5}, OrderState.DELIVERED),
    (-1, "14:10", "Ana", {"Espresso": 1, "Cookies": 1}, OrderState.DELIVERED),
)
# Minutes ago, member, quantities, state, note; oldest first.
RECENT_ORDERS = (
    (45, "Paula", {"Espresso": 1}, OrderState.DELIVERED, ""),
    (9, "Caio", {"Cappuccino": 1, "Pão de queijo": 1}, OrderState.PREPARING, ""),
    (2, "Lia", {"Guaraná": 1}, OrderState.SENT, "Com gelo, na sala Jatobá"),
)


async def seed_items(sample: SampleOffice) -> dict[str, UUID]:
    item_ids = {}
    async with sample.open_context_at(sample.get_timestamp(-200, "09:00")) as context:
        for name, price_cents, icon in ITEMS:
            create = ItemCreate(name=name, price_cents=price_cents, icon=icon)
            item = await create_item(context, actor=sample.get_actor("Helena"), create=create)
            item_ids[name] = item.id
    return item_ids


async def seed_orders(sample: SampleOffice) -> None:
    item_ids = await seed_items(sample)

    async def place_order(
        sent_at: datetime, first_name: str, quantities: dict[str, int], state: OrderState, note: str
    ) -> None:
        lines = [
            OrderLineCreate(item_id=item_ids[name], qty=qty) for name, qty in quantities.items()
        ]
        async with sample.open_context_at(sent_at) as context:
            create = OrderCreate(lines=lines, note=note)
            order = await create_order(context, actor=sample.get_actor(first_name), create=create)
        if state is not OrderState.SENT:
            async with sample.open_context_at(sent_at + HANDLING_TIME) as context:
                staff = sample.get_actor("Rafael")
                await change_order_state(context, actor=staff, order_id=order.id, state=state)

    for day_offset, time_of_day, first_name, quantities, state in PAST_ORDERS:
        sent_at = sample.get_timestamp(day_offset, time_of_day)
        await place_order(sent_at, first_name, quantities, state, note="")
    for minutes_ago, first_name, quantities, state, note in RECENT_ORDERS:
        sent_at = sample.now - timedelta(minutes=minutes_ago)
        await place_order(sent_at, first_name, quantities, state, note)

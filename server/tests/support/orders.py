from mezanino.orders.models import Item, ItemIcon
from tests.support.database import insert_row


async def create_item(runtime, **values):
    defaults = {"name": "Espresso", "price_cents": 600, "icon": ItemIcon.COFFEE}
    return await insert_row(runtime, Item(**defaults | values))


async def post_order(user, item, qty=2, *, headers=None, **values):
    body = {"lines": [{"itemId": str(item.id), "qty": qty}], **values}
    return await user.post("/orders", json=body, headers=headers)


async def create_order(user, item=None, qty=2, **values):
    item = item or await create_item(user.runtime)
    return (await post_order(user, item, qty, **values)).raise_for_status().json()


async def move_order(user, order, state):
    return await user.patch(f"/orders/{order['id']}", json={"state": state})

import asyncio

import pytest

from mezanino.charges.models import Charge
from tests.support.charges import list_charge_amounts
from tests.support.database import fetch_rows
from tests.support.orders import create_item, create_order, move_order
from tests.support.responses import count_statuses, list_items
from tests.support.time import build_timestamp


async def list_order_ids(user, **params):
    return [order["id"] for order in await list_items(user, "/orders", **params)]


@pytest.mark.parametrize(
    ("previous_state", "state", "expected_status"),
    [
        (None, "sent", 409),
        (None, "preparing", 200),
        (None, "delivered", 200),
        (None, "cancelled", 200),
        ("preparing", "delivered", 200),
        ("preparing", "cancelled", 409),
        ("delivered", "cancelled", 409),
        ("cancelled", "delivered", 409),
    ],
)
async def test_only_a_valid_transition_is_accepted(
    member, staff, previous_state, state, expected_status
):
    order = await create_order(member)
    if previous_state:
        await move_order(staff, order, previous_state)

    assert (await move_order(staff, order, state)).status_code == expected_status


@pytest.mark.parametrize(
    ("state", "expected_status"), [("cancelled", 200), ("preparing", 403), ("delivered", 403)]
)
async def test_member_can_only_cancel(member, state, expected_status):
    order = await create_order(member)

    assert (await move_order(member, order, state)).status_code == expected_status


async def test_delivery_charges_the_ordered_price_on_the_delivery_date(
    member, admin, runtime, clock
):
    item = await create_item(runtime)
    order = await create_order(member, item)
    await admin.patch(f"/items/{item.id}", json={"name": "Café", "priceCents": 900})
    clock.fixed_now = build_timestamp("09:00", day_offset=1)

    await move_order(admin, order, "delivered")

    (charge,) = await fetch_rows(runtime, Charge, member_id=member.actor.id)
    assert (charge.description, charge.amount_cents) == ("2 × Espresso", 1200)
    assert charge.occurred_at == clock.fixed_now


async def test_cancellation_against_preparing_has_one_winner(member, staff):
    orders = [await create_order(member) for _ in range(4)]

    for order in orders:
        responses = await asyncio.gather(
            move_order(member, order, "cancelled"), move_order(staff, order, "preparing")
        )

        assert count_statuses(responses) == {200: 1, 409: 1}


async def test_simultaneous_deliveries_charge_once(member, staff, admin, runtime):
    order = await create_order(member)

    responses = await asyncio.gather(
        *(move_order(user, order, "delivered") for user in (staff, admin) * 3)
    )

    codes = [response.json()["code"] for response in responses if response.is_error]
    assert codes == ["order_state_conflict"] * 5
    assert await list_charge_amounts(runtime) == [1200]


async def test_history_holds_only_own_orders_newest_first(member, other_member):
    first, _, second = [await create_order(user) for user in (member, other_member, member)]

    assert await list_order_ids(member) == [second["id"], first["id"]]


async def test_queue_holds_open_orders_of_every_member_oldest_first(member, other_member, staff):
    preparing, delivered, _ = [await create_order(user) for user in (member, member, other_member)]
    await move_order(staff, delivered, "delivered")
    await move_order(staff, preparing, "preparing")

    queue = await list_items(staff, "/orders", view="pending")

    assert [(order["memberName"], order["state"]) for order in queue] == [
        ("Ana Souza", "preparing"),
        ("Caio Reis", "sent"),
    ]


async def test_done_today_starts_at_the_office_midnight(member, staff, clock):
    orders = [await create_order(member) for _ in range(2)]
    clock.fixed_now = build_timestamp("23:59")
    await move_order(staff, orders[0], "delivered")
    clock.fixed_now = build_timestamp("00:00", day_offset=1)
    await move_order(staff, orders[1], "delivered")

    assert await list_order_ids(staff, view="done_today") == [orders[1]["id"]]

import asyncio

import pytest

from tests.support.charges import list_charge_amounts
from tests.support.orders import create_item, create_order, post_order
from tests.support.responses import get_refusal, list_items


@pytest.fixture
async def item(runtime):
    return await create_item(runtime)


async def test_total_is_the_sum_of_the_lines(member, item, runtime):
    water = await create_item(runtime, name="Água", price_cents=500)
    lines = [{"itemId": str(item.id), "qty": 2}, {"itemId": str(water.id), "qty": 1}]

    order = await create_order(member, item, lines=lines)

    assert (order["state"], order["totalCents"]) == ("sent", 1700)


async def test_sending_an_order_charges_nothing(member, runtime):
    await create_order(member)

    assert await list_charge_amounts(runtime) == []


@pytest.mark.parametrize(
    ("qty", "expected_status"), [(0, 422), (1, 201), (20, 201), (21, 422), (1.5, 422)]
)
async def test_quantity_is_from_1_to_20(member, item, qty, expected_status):
    assert (await post_order(member, item, qty)).status_code == expected_status


async def test_order_without_lines_is_refused(member, item):
    assert get_refusal(await post_order(member, item, lines=[])) == (422, "invalid_input")


async def test_archived_item_is_refused_by_name(member, runtime):
    response = await post_order(member, await create_item(runtime, active=False))

    assert response.json()["message"] == "Espresso is no longer on the menu."


async def test_deleted_item_is_refused(admin, member, item):
    await admin.delete(f"/items/{item.id}")

    assert get_refusal(await post_order(member, item)) == (404, "item_not_found")


@pytest.mark.parametrize(
    ("expected_total_cents", "expected_status"), [(1200, 201), (1100, 409), (0, 409)]
)
async def test_total_must_equal_the_expected_total(
    member, item, expected_total_cents, expected_status
):
    response = await post_order(member, item, expectedTotalCents=expected_total_cents)

    assert response.status_code == expected_status


async def test_staff_order_for_a_member(staff, member):
    order = await create_order(staff, memberId=member.id)

    assert [row["id"] for row in await list_items(member, "/orders")] == [order["id"]]


async def test_retries_with_one_idempotency_key_create_one_order(member, item):
    headers = {"Idempotency-Key": "retry"}

    orders = await asyncio.gather(*(create_order(member, item, headers=headers) for _ in range(3)))

    (stored_order,) = await list_items(member, "/orders")
    assert {order["id"] for order in orders} == {stored_order["id"]}

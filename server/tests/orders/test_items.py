from mezanino.audit.models import AuditEntry
from tests.support.database import fetch_rows
from tests.support.orders import create_item, create_order
from tests.support.responses import get_refusal, list_items


async def test_created_item_is_in_the_catalogue(admin, member):
    body = {"name": "Guaraná", "priceCents": 700, "icon": "soft_drink"}

    response = await admin.post("/items", json=body)

    assert await list_items(member, "/items") == [
        {"id": response.json()["id"], "active": True, **body}
    ]


async def test_catalogue_is_sorted_with_accents_and_case_ignored(member, runtime):
    for name in ("Espresso", "Água", "bolo"):
        await create_item(runtime, name=name)

    items = await list_items(member, "/items")

    assert [item["name"] for item in items] == ["Água", "bolo", "Espresso"]


async def test_only_staff_can_list_inactive_items(admin, member, runtime):
    await create_item(runtime, active=False)

    assert await list_items(member, "/items", includeInactive=True) == []
    assert len(await list_items(admin, "/items", includeInactive=True)) == 1


async def test_price_change_is_audited_with_both_prices(admin, runtime):
    item = await create_item(runtime)

    await admin.patch(f"/items/{item.id}", json={"priceCents": 750})

    (entry,) = await fetch_rows(runtime, AuditEntry, actor_id=admin.actor.id)
    assert entry.descriptions["en"] == "Changed the price of Espresso from R$\xa06,00 to R$\xa07,50"


async def test_deleting_an_item_without_orders_removes_it(admin, member, runtime):
    await create_order(member)
    item = await create_item(runtime, name="Cookies")

    response = await admin.delete(f"/items/{item.id}")

    assert response.json()["isArchived"] is False
    assert get_refusal(await admin.get(f"/items/{item.id}")) == (404, "item_not_found")


async def test_deleting_an_item_with_orders_archives_it(admin, member, runtime):
    item = await create_item(runtime)
    await create_order(member, item)

    response = await admin.delete(f"/items/{item.id}")

    assert response.json()["isArchived"] is True
    assert (await admin.get(f"/items/{item.id}")).json()["active"] is False

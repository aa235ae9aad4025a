import asyncio

from tests.support.accounts import list_audit_descriptions
from tests.support.reservations import create_reservation, create_room, post_reservation
from tests.support.responses import get_refusal, list_items
from tests.support.time import build_timestamp


async def test_price_change_keeps_the_price_of_existing_reservations(admin, member, room):
    reservation = await create_reservation(member, room)

    response = await admin.patch(f"/rooms/{room.id}", json={"hourlyPrice": 12000})

    assert response.json()["hourlyPrice"] == 12000
    assert (await member.get(f"/reservations/{reservation['id']}")).json()["priceCents"] == 9000


async def test_price_change_is_audited_with_both_prices(admin, room, runtime):
    await admin.patch(f"/rooms/{room.id}", json={"hourlyPrice": 12000, "active": True})

    assert await list_audit_descriptions(runtime) == [
        "Changed the room Ipê from R$\u00a090,00 to R$\u00a0120,00 an hour"
    ]


async def test_room_without_history_is_deleted(admin, room):
    await admin.delete(f"/rooms/{room.id}")

    assert get_refusal(await admin.get(f"/rooms/{room.id}")) == (404, "room_not_found")


async def test_room_with_history_is_archived(admin, member, room, clock):
    await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp("11:00")

    response = await admin.delete(f"/rooms/{room.id}")

    assert response.json()["isArchived"] is True
    assert (await admin.get(f"/rooms/{room.id}")).json()["active"] is False


async def test_room_with_a_future_reservation_cannot_be_deleted(admin, member, room):
    await create_reservation(member, room)

    response = await admin.delete(f"/rooms/{room.id}")

    assert get_refusal(response) == (409, "room_has_future_reservations")


async def test_room_lists_the_reservations_that_prevent_its_deletion(admin, member, room, clock):
    await create_reservation(member, room, "10:00", "11:00")
    upcoming = await create_reservation(member, room, "14:00", "15:00")
    clock.fixed_now = build_timestamp("11:00")

    reservations = await list_items(admin, f"/rooms/{room.id}/reservations")

    assert [reservation["id"] for reservation in reservations] == [upcoming["id"]]


async def test_only_one_of_a_simultaneous_deletion_and_reservation_succeeds(admin, member, room):
    responses = await asyncio.gather(
        post_reservation(member, room), admin.delete(f"/rooms/{room.id}")
    )

    assert [response.status_code for response in responses] in ([201, 409], [404, 200])


async def test_only_staff_can_list_archived_rooms(staff, member, runtime):
    await create_room(runtime, active=False)

    assert len(await list_items(staff, "/rooms", includeArchived=True)) == 1
    assert await list_items(member, "/rooms", includeArchived=True) == []

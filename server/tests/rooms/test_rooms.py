from tests.support.reservations import create_room
from tests.support.responses import list_items


async def test_new_meeting_room_starts_with_tv_projector_and_conferencing(admin):
    body = {"name": "Ipê", "type": "meeting", "capacity": 8, "hourlyPrice": 9000}

    response = await admin.post("/rooms", json=body)

    assert response.json()["equipment"] == ["tv", "projector", "conferencing"]


async def test_room_list_omits_inactive_rooms(member, runtime):
    await create_room(runtime, name="Ipê")
    await create_room(runtime, name="Cedro", active=False)

    assert [room["name"] for room in await list_items(member, "/rooms")] == ["Ipê"]

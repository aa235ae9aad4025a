from mezanino.rooms.models import Room, RoomType
from tests.support.database import insert_row
from tests.support.time import build_timestamp


async def create_room(runtime, **values):
    defaults = {
        "name": "Ipê",
        "type": RoomType.MEETING,
        "capacity": 8,
        "equipment": ["tv"],
        "hourly_price": 9000,
    }
    return await insert_row(runtime, Room(**defaults | values))


def build_interval(start, end, *, day_offset=0):
    return {
        "start": build_timestamp(start, day_offset=day_offset).isoformat(),
        "end": build_timestamp(end, day_offset=day_offset).isoformat(),
    }


def build_slot(room, start, end, *, day_offset=0):
    return {"roomId": str(room.id), **build_interval(start, end, day_offset=day_offset)}


async def post_reservation(
    user, room, start="10:00", end="11:00", *, day_offset=0, headers=None, **values
):
    slot = build_slot(room, start, end, day_offset=day_offset)
    body = {"title": "Client meeting", **slot, **values}
    return await user.post("/reservations", json=body, headers=headers)


async def create_reservation(user, room, start="10:00", end="11:00", **options):
    return (await post_reservation(user, room, start, end, **options)).raise_for_status().json()


async def move_reservation(user, reservation, start, end, *, day_offset=0, **values):
    body = build_interval(start, end, day_offset=day_offset) | values
    return await user.patch(f"/reservations/{reservation['id']}", json=body)


async def cancel_reservation(user, reservation, **params):
    return await user.delete(f"/reservations/{reservation['id']}", params=params)

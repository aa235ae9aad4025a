from tests.support.time import build_timestamp


async def post_block(user, room, start="10:00", end="12:00", *, end_day_offset=0):
    body = {
        "roomId": str(room.id),
        "start": build_timestamp(start).isoformat(),
        "end": build_timestamp(end, day_offset=end_day_offset).isoformat(),
        "reason": "Painting",
    }
    return await user.post("/room-blocks", json=body)


async def create_block(user, room, *times, **options):
    return (await post_block(user, room, *times, **options)).raise_for_status().json()

from dev.sample.office import SampleOffice
from mezanino.rooms.models import RoomType
from mezanino.rooms.schemas import RoomCreate
from mezanino.rooms.service import create_room

ROOMS = (
    RoomCreate(name="Ipê", type=RoomType.MEETING, capacity=8, hourly_price=9000),
    RoomCreate(
        name="Jatobá",
        type=RoomType.EXECUTIVE,
        capacity=3,
        equipment=["desk", "phone"],
        hourly_price=5500,
    ),
    RoomCreate(
        name="Jequitibá",
        type=RoomType.MEETING,
        capacity=14,
        hourly_price=14000,
        package_eligible=False,
    ),
    RoomCreate(
        name="Manacá",
        type=RoomType.EXECUTIVE,
        capacity=2,
        equipment=["desk", "whiteboard"],
        hourly_price=4555,
    ),
)


async def seed_rooms(sample: SampleOffice) -> None:
    async with sample.open_context_at(sample.get_timestamp(-200, "10:00")) as context:
        for create in ROOMS:
            room = await create_room(context, actor=sample.get_actor("Helena"), create=create)
            sample.room_ids[room.name] = room.id

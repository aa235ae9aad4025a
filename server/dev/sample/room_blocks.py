from dev.sample.office import SampleOffice
from mezanino.reservations.blocks.schemas import RoomBlockCreate
from mezanino.reservations.blocks.service import create_block

# Room, day offset and time of the start, day offset and time of the end, reason.
BLOCKS = (
    ("Jequitibá", (2, "08:00"), (2, "12:00"), "Troca do projetor"),
    ("Manacá", (8, "08:00"), (9, "20:00"), "Pintura"),
)


async def seed_room_blocks(sample: SampleOffice) -> None:
    async with sample.open_context_at(sample.now) as context:
        for room_name, start, end, reason in BLOCKS:
            create = RoomBlockCreate(
                room_id=sample.room_ids[room_name],
                start=sample.get_timestamp(*start),
                end=sample.get_timestamp(*end),
                reason=reason,
            )
            await create_block(context, actor=sample.get_actor("Rafael"), create=create)

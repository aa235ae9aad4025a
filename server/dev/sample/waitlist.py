from dev.sample.office import SampleOffice
from mezanino.reservations.schemas import SlotRequest
from mezanino.reservations.waitlist.service import create_entry


async def seed_waitlist(sample: SampleOffice) -> None:
    create = SlotRequest(
        room_id=sample.room_ids["Jatobá"],
        start=sample.get_timestamp(2, "14:00"),
        end=sample.get_timestamp(2, "15:00"),
    )
    async with sample.open_context_at(sample.now) as context:
        await create_entry(context, actor=sample.get_actor("Ana"), create=create)

from dev.sample.office import SampleOffice
from mezanino.privacy.requests import set_deletion_requested


async def seed_privacy(sample: SampleOffice) -> None:
    async with sample.open_context_at(sample.get_timestamp(-5, "16:00")) as context:
        await set_deletion_requested(
            context, member_id=sample.members["Marcos"].id, is_requested=True
        )

from dev.sample.office import SampleOffice
from mezanino.auth.accounts import invite_member
from mezanino.members.schemas import MemberCreate


async def seed_invitations(sample: SampleOffice) -> None:
    create = MemberCreate(name="Otávio Nóbrega", email="otavio@example.com", tax_id="11144477735")
    async with sample.open_context_at(sample.get_timestamp(-2, "11:00")) as context:
        await invite_member(context, actor=sample.get_actor("Helena"), create=create)

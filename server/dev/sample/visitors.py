from dev.sample.office import SampleOffice
from mezanino.visitors.schemas import VisitorCreate
from mezanino.visitors.service import create_visitor

# Member, visitor, day offset, time, note.
VISITORS = (
    ("Caio", "Beatriz Tavares", 0, "11:00", "Pode levar direto à sala Ipê"),
    ("Ana", "Renata Figueiredo", 0, "14:00", "Vem com o sócio"),
    ("Lia", "Sérgio Matos", 2, "14:00", ""),
    ("Ana", "Otávio Brandão", 7, "09:00", ""),
)


async def seed_visitors(sample: SampleOffice) -> None:
    async with sample.open_context_at(sample.now) as context:
        for first_name, name, day_offset, time_of_day, note in VISITORS:
            expected_at = sample.get_timestamp(day_offset, time_of_day)
            create = VisitorCreate(name=name, expected_at=expected_at, note=note)
            await create_visitor(context, actor=sample.get_actor(first_name), create=create)

from dev.sample.office import SampleOffice
from mezanino.reservations.series.schemas import ExpectedOccurrence, SeriesCreate, SeriesQuery
from mezanino.reservations.series.service import create_series, preview_series


async def seed_reservation_series(sample: SampleOffice) -> None:
    actor = sample.get_actor("Ana")
    query = SeriesQuery(
        room_id=sample.room_ids["Jequitibá"],
        start=sample.get_timestamp(3, "09:00"),
        end=sample.get_timestamp(3, "10:00"),
        week_count=3,
    )
    async with sample.open_context_at(sample.get_timestamp(-2, "17:00")) as context:
        preview = await preview_series(context, actor=actor, query=query)
        occurrences = [
            ExpectedOccurrence(start=occurrence.start, **occurrence.quote.model_dump())
            for occurrence in preview.occurrences
            if occurrence.quote
        ]
        create = SeriesCreate(
            **query.model_dump(), title="Comitê jurídico", expected_occurrences=occurrences
        )
        await create_series(context, actor=actor, create=create)

from dev.sample.office import SampleOffice
from mezanino.reservations.jobs import complete_reservations
from mezanino.reservations.schemas import ReservationCreate
from mezanino.reservations.service import create_reservation

# Member, room, day offsets, start, end, title.
RESERVATIONS = (
    ("Ana", "Jatobá", (-104, -90, -76, -62, -48, -7, 7), "09:00", "10:00", "Planejamento semanal"),
    ("Ana", "Jequitibá", (-118, -97, -67, -36, -25), "10:00", "12:00", "Audiência de conciliação"),
    ("Ana", "Jequitibá", (-4,), "10:00", "11:00", "Reunião de sócios"),
    ("Ana", "Ipê", (-55, -1, 0), "14:00", "15:30", "Revisão de contrato"),
    ("Caio", "Ipê", range(-12, 7), "11:00", "12:00", "Reunião de projeto"),
    ("Lia", "Jatobá", (0, 2), "14:00", "16:00", "Atendimento"),
    ("Lia", "Jatobá", (0,), "10:00", "10:30", "Retorno"),
    ("Marcos", "Jequitibá", range(-112, 8, 7), "15:00", "18:00", "Treinamento"),
    ("Paula", "Ipê", range(-90, 7, 3), "16:30", "17:30", "Fechamento fiscal"),
    ("Paula", "Manacá", range(-40, 6, 5), "08:30", "11:00", "Entrevistas"),
)


async def seed_reservations(sample: SampleOffice) -> None:
    for first_name, room_name, day_offsets, start_time, end_time, title in RESERVATIONS:
        booked_at = sample.get_timestamp(min(day_offsets) - 2, "12:00")
        async with sample.open_context_at(booked_at) as context:
            for day_offset in day_offsets:
                create = ReservationCreate(
                    room_id=sample.room_ids[room_name],
                    start=sample.get_timestamp(day_offset, start_time),
                    end=sample.get_timestamp(day_offset, end_time),
                    title=title,
                )
                await create_reservation(context, actor=sample.get_actor(first_name), create=create)
    sample.clock.fixed_now = sample.now
    await complete_reservations(sample.runtime)

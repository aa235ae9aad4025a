from datetime import datetime, timedelta

from dev.sample.office import SampleOffice
from mezanino.checkins.jobs import auto_close_check_in_sessions
from mezanino.checkins.service import check_in_member, check_out_member

# Member, day offsets, check-in time, check-out time.
CLOSED_SESSIONS = (
    ("Ana", (-83,), "13:10", "15:02"),
    ("Ana", (-5,), "16:20", "17:31"),
    ("Ana", (-1,), "09:00", "10:07"),
    ("Caio", (-9, -6, -2), "13:30", "17:10"),
    ("Marcos", (-80, -52, -24, -3), "08:45", "12:20"),
    ("Paula", (-66, -38, -10), "13:05", "16:15"),
)
# Member, who checked the member in, minutes since the check-in.
OPEN_SESSIONS = (("Caio", "Rafael", 86), ("Lia", "Lia", 22), ("Paula", "Paula", 9))


async def open_session(
    sample: SampleOffice, first_name: str, *, actor_name: str, in_at: datetime
) -> None:
    async with sample.open_context_at(in_at) as context:
        member_id = sample.members[first_name].id
        await check_in_member(context, actor=sample.get_actor(actor_name), member_id=member_id)


async def seed_checkins(sample: SampleOffice) -> None:
    for first_name, day_offsets, in_time, out_time in CLOSED_SESSIONS:
        actor = sample.get_actor(first_name)
        for day_offset in day_offsets:
            in_at = sample.get_timestamp(day_offset, in_time)
            out_at = sample.get_timestamp(day_offset, out_time)
            await open_session(sample, first_name, actor_name=first_name, in_at=in_at)
            async with sample.open_context_at(out_at) as context:
                await check_out_member(context, actor=actor, member_id=actor.id)
    # This session has no check-out, so the closing job flags it.
    in_at = sample.get_timestamp(-1, "14:10")
    await open_session(sample, "Marcos", actor_name="Marcos", in_at=in_at)
    for first_name, actor_name, elapsed_minutes in OPEN_SESSIONS:
        in_at = sample.now - timedelta(minutes=elapsed_minutes)
        await open_session(sample, first_name, actor_name=actor_name, in_at=in_at)
    sample.clock.fixed_now = sample.now
    await auto_close_check_in_sessions(sample.runtime)

from sqlalchemy import text

from dev.minute_invariants import MINUTE_VIOLATIONS_SQL
from mezanino.checkins.jobs import auto_close_check_in_sessions
from mezanino.core.runtime import open_transaction
from tests.support.time import build_timestamp


def set_clock(runtime, time_of_day, *, day_offset=0):
    runtime.services.clock.fixed_now = build_timestamp(time_of_day, day_offset=day_offset)


async def check_in_at(user, time_of_day, *, day_offset=0, **body):
    set_clock(user.runtime, time_of_day, day_offset=day_offset)
    return (await user.post("/sessions/checkin", json=body)).raise_for_status().json()


async def check_out_at(user, time_of_day, *, day_offset=0, **body):
    set_clock(user.runtime, time_of_day, day_offset=day_offset)
    return (await user.post("/sessions/checkout", json=body)).raise_for_status().json()


async def create_closed_session(user, in_time="09:00", out_time="10:07", *, day_offset=0):
    await check_in_at(user, in_time, day_offset=day_offset)
    return await check_out_at(user, out_time, day_offset=day_offset)


async def create_flagged_session(user, in_time="18:00"):
    """Check in today, and run the closing job at 07:00 on the next day."""
    session = await check_in_at(user, in_time)
    set_clock(user.runtime, "07:00", day_offset=1)
    await auto_close_check_in_sessions(user.runtime)
    return (await user.get(f"/sessions/{session['id']}")).json()


async def correct_session(user, session, out_time):
    body = {"outAt": build_timestamp(out_time).isoformat()}
    return await user.patch(f"/sessions/{session['id']}", json=body)


async def list_minute_violations(runtime):
    async with open_transaction(runtime) as db_session:
        return (await db_session.execute(text(MINUTE_VIOLATIONS_SQL))).all()

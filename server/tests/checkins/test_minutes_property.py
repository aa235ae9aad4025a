"""Random sequences of operations never lose, create or overdraw a minute."""

from datetime import datetime, timedelta
from functools import partial

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from mezanino.checkins.jobs import auto_close_check_in_sessions
from mezanino.members.models import Role
from mezanino.reservations.jobs import complete_reservations
from tests.support.checkins import list_minute_violations, set_clock
from tests.support.database import reset_office, update_office
from tests.support.members import create_user
from tests.support.packages import create_package
from tests.support.reservations import cancel_reservation, create_room
from tests.support.responses import list_items
from tests.support.time import TODAY

SLOT_DURATION = timedelta(minutes=30)


class OfficeSimulation:
    """Each operation returns its response, or None if no record exists for it to act on."""

    def __init__(self, *, member, staff, room):
        self.member = member
        self.staff = staff
        self.room = room
        self.runtime = member.runtime
        self.clock = member.runtime.services.clock

    def build_slot(self, start_offset, slot_count):
        start = self.clock.fixed_now.replace(minute=30) + start_offset * SLOT_DURATION
        end = start + slot_count * SLOT_DURATION
        return {"roomId": str(self.room.id), "start": start.isoformat(), "end": end.isoformat()}

    async def choose_reservation(self, index):
        return choose_item(await list_items(self.member, "/reservations", period="upcoming"), index)

    async def create_reservation(self, slot):
        return await self.member.post("/reservations", json=self.build_slot(*slot))

    async def move_reservation(self, index, slot):
        reservation = await self.choose_reservation(index)
        return reservation and await self.member.patch(
            f"/reservations/{reservation['id']}", json=self.build_slot(*slot)
        )

    async def cancel_reservation(self, index):
        reservation = await self.choose_reservation(index)
        return reservation and await cancel_reservation(self.member, reservation)

    async def check_in_member(self):
        return await self.member.post("/sessions/checkin")

    async def check_out_member(self, delay_minutes):
        self.clock.fixed_now += timedelta(minutes=delay_minutes)
        return await self.member.post("/sessions/checkout")

    async def correct_session(self, index, retained_percent):
        sessions = await list_items(self.member, "/sessions")
        session = choose_item([item for item in sessions if item["isAutoClosed"]], index)
        if session is None:
            return None
        in_at, out_at = (datetime.fromisoformat(session[name]) for name in ("inAt", "outAt"))
        body = {"outAt": (in_at + (out_at - in_at) * retained_percent / 100).isoformat()}
        return (await self.staff.patch(f"/sessions/{session['id']}", json=body)).raise_for_status()

    async def start_next_day(self, runs_jobs):
        self.clock.fixed_now = self.clock.fixed_now.replace(hour=8) + timedelta(days=1)
        if runs_jobs:
            await complete_reservations(self.runtime)
            await auto_close_check_in_sessions(self.runtime)


def choose_item(items, index):
    return items[index % len(items)] if items else None


def build_operation_strategy(method, **argument_strategies):
    return st.builds(partial, st.just(method), **argument_strategies)


INDEXES = st.integers(0, 5)
SLOTS = st.tuples(st.integers(1, 16), st.integers(1, 4))
PACKAGE_TERMS = st.tuples(st.integers(20, 900), st.integers(0, 6))
OPERATIONS = st.one_of(
    build_operation_strategy(OfficeSimulation.create_reservation, slot=SLOTS),
    build_operation_strategy(OfficeSimulation.move_reservation, index=INDEXES, slot=SLOTS),
    build_operation_strategy(OfficeSimulation.cancel_reservation, index=INDEXES),
    build_operation_strategy(OfficeSimulation.check_in_member),
    build_operation_strategy(OfficeSimulation.check_out_member, delay_minutes=st.integers(0, 200)),
    build_operation_strategy(
        OfficeSimulation.correct_session, index=INDEXES, retained_percent=st.integers(0, 100)
    ),
    build_operation_strategy(OfficeSimulation.start_next_day, runs_jobs=st.booleans()),
)


async def create_simulation(app, package_terms):
    runtime = app.state.runtime
    await reset_office(runtime)
    await update_office(runtime, pay_per_use_hourly_price_cents=4555)
    set_clock(runtime, "08:00")
    member = await create_user(app)
    for total_minutes, validity_days in package_terms:
        valid_until = TODAY + timedelta(days=validity_days)
        await create_package(member, total_minutes=total_minutes, valid_until=valid_until)
    staff = await create_user(app, role=Role.STAFF)
    return OfficeSimulation(member=member, staff=staff, room=await create_room(runtime))


# create_simulation resets the database, so the examples can share the function-scoped `app`.
@seed(20270112)
@settings(
    max_examples=15,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    package_terms=st.lists(PACKAGE_TERMS, min_size=1, max_size=3),
    operations=st.lists(OPERATIONS, min_size=20, max_size=40),
)
async def test_minutes_are_never_lost_created_or_overdrawn(app, package_terms, operations):
    simulation = await create_simulation(app, package_terms)

    for run_operation in operations:
        response = await run_operation(simulation)

        assert response is None or response.status_code in (200, 201, 409, 422)
        assert await list_minute_violations(simulation.runtime) == []

"""State shared by the seed steps, which write history through the real services."""

from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from dev.fakes import FakeClock
from mezanino.core.runtime import Runtime
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.office.calendar import build_timestamp, get_office_date
from mezanino.office.context import ServiceContext, open_context
from mezanino.office.models import OfficeSettings


@dataclass
class SampleOffice:
    """`members` is keyed by first name and `room_ids` by room name."""

    runtime: Runtime
    clock: FakeClock
    office: OfficeSettings
    now: datetime
    members: dict[str, Member] = field(default_factory=dict)
    room_ids: dict[str, UUID] = field(default_factory=dict)

    def get_date(self, day_offset: int) -> date:
        return get_office_date(self.office, self.now) + timedelta(days=day_offset)

    def get_timestamp(self, day_offset: int, time_of_day: str) -> datetime:
        return build_timestamp(self.office, self.get_date(day_offset), time_of_day)

    def get_actor(self, first_name: str) -> Actor:
        member = self.members[first_name]
        return Actor(member.id, member.role, auth_session_id=uuid4())

    def open_context_at(self, now: datetime) -> AbstractAsyncContextManager[ServiceContext]:
        self.clock.fixed_now = now
        return open_context(self.runtime)

from typing import Any
from zoneinfo import ZoneInfo

from mezanino.core.events import Topic, publish_event
from mezanino.core.schemas import response_time_zone
from mezanino.core.updates import apply_changes
from mezanino.office.context import ServiceContext
from mezanino.office.models import OFFICE_ID, OfficeSettings
from mezanino.office.schemas import OfficeUpdate


async def lock_office(context: ServiceContext) -> OfficeSettings:
    """Serialize office-wide changes, and return the current settings. Take it after a member."""
    return await context.db_session.get_one(
        OfficeSettings, OFFICE_ID, with_for_update=True, populate_existing=True
    )


async def update_office(context: ServiceContext, *, update: OfficeUpdate) -> dict[str, Any]:
    """Update `context.office`, and return the previous value of each changed setting."""
    office = await lock_office(context)
    previous_values = apply_changes(office, update.get_changes())
    response_time_zone.set(ZoneInfo(office.time_zone))
    publish_event(context.db_session, Topic.OFFICE, member_id=None)
    return previous_values

from typing import Annotated

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import StaffDep
from mezanino.core.pagination import Page
from mezanino.office.context import ContextDep
from mezanino.office.schemas import AffectedReservationRead
from mezanino.reservations.day_schedule import service
from mezanino.reservations.day_schedule.schemas import DayScheduleQuery

router = APIRouter(tags=["reservations"])


@router.get("/day-schedule")
async def list_day_schedule(
    query: Annotated[DayScheduleQuery, Query()], context: ContextDep, _actor: StaffDep
) -> Page[AffectedReservationRead]:
    return await service.list_day_schedule(context, query=query)

from fastapi import APIRouter

from mezanino.audit.office_changes import audit_office_changes
from mezanino.auth.dependencies import ActorDep, AdminDep
from mezanino.core.pagination import Page
from mezanino.office import service
from mezanino.office.context import ContextDep
from mezanino.office.schemas import (
    OfficeRead,
    OfficeUpdate,
    ScheduleEntryRead,
    UpdatedOfficeRead,
)
from mezanino.reservations.room_schedule import list_reservations_outside_opening_hours

router = APIRouter(prefix="/office", tags=["office"])


@router.get("")
async def get_office(context: ContextDep, _actor: ActorDep) -> OfficeRead:
    return OfficeRead.build_from(context.office, now=context.now)


@router.patch("")
async def update_office(
    body: OfficeUpdate, context: ContextDep, actor: AdminDep
) -> UpdatedOfficeRead:
    """Change settings. Reservations outside the resulting hours are listed, not cancelled."""
    previous_values = await service.update_office(context, update=body)
    audit_office_changes(context, actor_id=actor.id, previous_values=previous_values)
    return UpdatedOfficeRead.build_from(
        context.office,
        now=context.now,
        affected_reservations=await list_reservations_outside_opening_hours(context),
    )


@router.get("/affected-reservations")
async def list_affected_reservations(
    context: ContextDep, _actor: AdminDep
) -> Page[ScheduleEntryRead]:
    """List, in one page, the upcoming reservations that are outside opening hours."""
    return Page(items=await list_reservations_outside_opening_hours(context), next_cursor=None)

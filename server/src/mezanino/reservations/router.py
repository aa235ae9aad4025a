from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, IdempotencyDep, StaffDep
from mezanino.core.pagination import Page
from mezanino.office.context import ContextDep
from mezanino.office.schemas import ScheduleEntryRead
from mezanino.reservations import availability, cancellation, queries, room_schedule, service
from mezanino.reservations.schemas import (
    AvailabilityQuery,
    AvailabilityRead,
    DayScheduleQuery,
    QuoteQuery,
    QuoteRead,
    ReservationCreate,
    ReservationQuery,
    ReservationRead,
    ReservationUpdate,
    TakenSlotRead,
)

router = APIRouter(tags=["reservations"])


@router.get("/availability")
async def get_availability(
    query: Annotated[AvailabilityQuery, Query()], context: ContextDep, actor: ActorDep
) -> AvailabilityRead:
    return await availability.get_availability(
        context, member_id=actor.resolve_member_id(query.member_id), day=query.date or context.today
    )


@router.get("/day-schedule")
async def list_day_schedule(
    query: Annotated[DayScheduleQuery, Query()], context: ContextDep, _actor: StaffDep
) -> Page[ScheduleEntryRead]:
    day = query.date or context.today
    return await room_schedule.list_day_schedule(context, day=day, query=query)


@router.get("/reservations", response_model=Page[ReservationRead | TakenSlotRead])
async def list_reservations(
    query: Annotated[ReservationQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[Any]:
    """List a member's reservations or, with `roomId`, one room's day."""
    if query.room_id:
        day = query.date or context.today
        return await queries.list_room_reservations(
            context, actor=actor, room_id=query.room_id, day=day, query=query
        )
    member_id = actor.resolve_member_id(query.member_id)
    return await queries.list_member_reservations(context, member_id=member_id, query=query)


@router.get("/reservations/quote")
async def quote_reservation(
    query: Annotated[QuoteQuery, Query()], context: ContextDep, actor: ActorDep
) -> QuoteRead:
    return await service.quote_reservation(context, actor=actor, query=query)


@router.post("/reservations", status_code=201)
async def create_reservation(
    body: ReservationCreate, context: ContextDep, actor: ActorDep, idempotency: IdempotencyDep
) -> ReservationRead:
    reservation = await service.create_reservation(context, actor=actor, create=body)
    return await idempotency.save_result(reservation)


@router.get("/reservations/{id}")
async def get_reservation(id: UUID, context: ContextDep, actor: ActorDep) -> ReservationRead:
    return await queries.get_reservation_read(context, actor=actor, reservation_id=id)


@router.patch("/reservations/{id}")
async def update_reservation(
    id: UUID, body: ReservationUpdate, context: ContextDep, actor: ActorDep
) -> ReservationRead:
    return await service.update_reservation(context, actor=actor, reservation_id=id, update=body)


@router.delete("/reservations/{id}")
async def cancel_reservation(
    id: UUID,
    context: ContextDep,
    actor: ActorDep,
    expect_no_charge: Annotated[bool, Query(alias="expectNoCharge")] = False,
) -> ReservationRead:
    return await cancellation.cancel_reservation(
        context, actor=actor, reservation_id=id, expect_no_charge=expect_no_charge
    )

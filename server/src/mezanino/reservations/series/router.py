from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, IdempotencyDep
from mezanino.office.context import ContextDep
from mezanino.reservations.series import cancellation, service
from mezanino.reservations.series.schemas import (
    SeriesCancellationQuery,
    SeriesCancellationRead,
    SeriesCreate,
    SeriesPreviewRead,
    SeriesQuery,
    SeriesRead,
)

router = APIRouter(tags=["reservation series"])


@router.get("/reservation-series/preview")
async def preview_series(
    query: Annotated[SeriesQuery, Query()], context: ContextDep, actor: ActorDep
) -> SeriesPreviewRead:
    return await service.preview_series(context, actor=actor, query=query)


@router.post("/reservation-series", status_code=201)
async def create_series(
    body: SeriesCreate, context: ContextDep, actor: ActorDep, idempotency: IdempotencyDep
) -> SeriesRead:
    series = await service.create_series(context, actor=actor, create=body)
    return await idempotency.save_result(series)


@router.get("/reservations/{id}/following")
async def preview_series_cancellation(
    id: UUID, context: ContextDep, actor: ActorDep
) -> SeriesCancellationRead:
    """Tell what cancelling this reservation and the later ones of its series would cost."""
    return await cancellation.preview_series_cancellation(context, actor=actor, reservation_id=id)


@router.delete("/reservations/{id}/following")
async def cancel_following_reservations(
    id: UUID,
    query: Annotated[SeriesCancellationQuery, Query()],
    context: ContextDep,
    actor: ActorDep,
) -> SeriesCancellationRead:
    """Answer 409 if more than `expectedLateCount` of the reservations would be charged."""
    return await cancellation.cancel_following_reservations(
        context, actor=actor, reservation_id=id, expected_late_count=query.expected_late_count
    )

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, IdempotencyDep, StaffDep
from mezanino.checkins import presence, queries, review, service
from mezanino.checkins.models import CheckInSession
from mezanino.checkins.schemas import (
    AttendanceQuery,
    CheckInStatusRead,
    CorrectionQuoteRead,
    MemberSessionRead,
    SessionCorrection,
    SessionCountsRead,
    SessionRead,
    SessionTarget,
)
from mezanino.core.pagination import Page
from mezanino.members.records import get_record
from mezanino.members.schemas import MemberPageQuery
from mezanino.office.context import ContextDep

router = APIRouter(prefix="/sessions", tags=["sessions"])


@router.get("")
async def list_sessions(
    query: Annotated[MemberPageQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[MemberSessionRead]:
    member_id = actor.resolve_member_id(query.member_id)
    return await queries.list_member_sessions(context, member_id=member_id, query=query)


@router.get("/current")
async def get_check_in_status(
    query: Annotated[SessionTarget, Query()], context: ContextDep, actor: ActorDep
) -> CheckInStatusRead:
    member_id = actor.resolve_member_id(query.member_id)
    return await queries.get_check_in_status(context, member_id=member_id)


@router.get("/attendance")
async def list_attendance(
    query: Annotated[AttendanceQuery, Query()], context: ContextDep, _actor: StaffDep
) -> Page[MemberSessionRead]:
    """List who is in, who left today, or the flagged sessions of any day."""
    return await queries.list_attendance(context, query=query)


@router.get("/counts")
async def get_session_counts(context: ContextDep, _actor: StaffDep) -> SessionCountsRead:
    return await presence.count_sessions(context)


@router.post("/checkin", status_code=201)
async def check_in_member(
    context: ContextDep,
    actor: ActorDep,
    idempotency: IdempotencyDep,
    body: SessionTarget | None = None,
) -> SessionRead:
    member_id = actor.resolve_member_id(body.member_id if body else None)
    session = await service.check_in_member(context, actor=actor, member_id=member_id)
    return await idempotency.save_result(SessionRead.model_validate(session))


@router.post("/checkout")
async def check_out_member(
    context: ContextDep,
    actor: ActorDep,
    idempotency: IdempotencyDep,
    body: SessionTarget | None = None,
) -> SessionRead:
    member_id = actor.resolve_member_id(body.member_id if body else None)
    session = await service.check_out_member(context, actor=actor, member_id=member_id)
    return await idempotency.save_result(SessionRead.model_validate(session))


@router.get("/{id}")
async def get_session(id: UUID, context: ContextDep, actor: ActorDep) -> MemberSessionRead:
    return await queries.get_session_read(context, actor=actor, session_id=id)


@router.post("/{id}/confirm")
async def confirm_session(id: UUID, context: ContextDep, actor: StaffDep) -> SessionRead:
    session = await review.confirm_session(context, actor=actor, session_id=id)
    return SessionRead.model_validate(session)


@router.post("/{id}/accept")
async def accept_session(id: UUID, context: ContextDep, actor: StaffDep) -> SessionRead:
    session = await review.accept_session(context, actor=actor, session_id=id)
    return SessionRead.model_validate(session)


@router.get("/{id}/quote")
async def quote_session_correction(
    id: UUID, query: Annotated[SessionCorrection, Query()], context: ContextDep, actor: StaffDep
) -> CorrectionQuoteRead:
    session = await get_record(context, CheckInSession, actor=actor, record_id=id)
    return review.quote_correction(context, session, out_at=query.out_at)


@router.patch("/{id}")
async def correct_session(
    id: UUID, body: SessionCorrection, context: ContextDep, actor: StaffDep
) -> SessionRead:
    session = await review.correct_session(context, actor=actor, session_id=id, out_at=body.out_at)
    return SessionRead.model_validate(session)

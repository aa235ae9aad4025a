from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, IdempotencyDep, StaffDep
from mezanino.core.pagination import Page, PageQuery
from mezanino.inbox.pushes import enqueue_alert_push
from mezanino.members.schemas import MemberPageQuery
from mezanino.office.context import ContextDep
from mezanino.visitors import queries, service
from mezanino.visitors.schemas import TodayVisitorPage, VisitorCreate, VisitorRead, VisitorUpdate

router = APIRouter(prefix="/visitors", tags=["visitors"])


@router.get("")
async def list_visitors(
    query: Annotated[MemberPageQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[VisitorRead]:
    """List the visitors that a member expects today or later."""
    member_id = actor.resolve_member_id(query.member_id)
    return await queries.list_member_visitors(context, member_id=member_id, query=query)


@router.post("", status_code=201)
async def create_visitor(
    body: VisitorCreate, context: ContextDep, actor: ActorDep, idempotency: IdempotencyDep
) -> VisitorRead:
    visitor = await service.create_visitor(context, actor=actor, create=body)
    return await idempotency.save_result(
        await queries.get_visitor_read(context, actor=actor, visitor_id=visitor.id)
    )


@router.get("/today")
async def list_today_visitors(
    query: Annotated[PageQuery, Query()], context: ContextDep, _actor: StaffDep
) -> TodayVisitorPage:
    """List today's expected visitors of every member."""
    return await queries.list_today_visitors(context, query=query)


@router.get("/{id}")
async def get_visitor(id: UUID, context: ContextDep, actor: ActorDep) -> VisitorRead:
    return await queries.get_visitor_read(context, actor=actor, visitor_id=id)


@router.patch("/{id}")
async def update_visitor(
    id: UUID, body: VisitorUpdate, context: ContextDep, actor: ActorDep
) -> VisitorRead:
    await service.update_visitor(context, actor=actor, visitor_id=id, update=body)
    return await queries.get_visitor_read(context, actor=actor, visitor_id=id)


@router.delete("/{id}")
async def delete_visitor(id: UUID, context: ContextDep, actor: ActorDep) -> VisitorRead:
    visitor = await queries.get_visitor_read(context, actor=actor, visitor_id=id)
    await service.delete_visitor(context, actor=actor, visitor_id=id)
    return visitor


@router.post("/{id}/arrival")
async def record_visitor_arrival(
    id: UUID, context: ContextDep, actor: StaffDep, idempotency: IdempotencyDep
) -> VisitorRead:
    """Send the visitor alert to the member who expects this visitor."""
    visitor, alert = await service.record_arrival(context, actor=actor, visitor_id=id)
    await enqueue_alert_push(context, alert=alert)
    return await idempotency.save_result(
        VisitorRead.build_from(visitor, arrived_at=alert.created_at, reply=None)
    )

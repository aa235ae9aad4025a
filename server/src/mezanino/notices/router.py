from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, IdempotencyDep, StaffDep
from mezanino.core.pagination import Page, PageQuery
from mezanino.inbox.pushes import enqueue_notice_pushes
from mezanino.notices import queries, service
from mezanino.notices.schemas import NoticeCreate, NoticeRead, NoticeUpdate
from mezanino.office.context import ContextDep

router = APIRouter(prefix="/notices", tags=["notices"])


@router.get("")
async def list_notices(
    query: Annotated[PageQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[NoticeRead]:
    return await queries.list_notices(context, member_id=actor.id, query=query)


@router.post("", status_code=201)
async def create_notice(
    body: NoticeCreate, context: ContextDep, actor: StaffDep, idempotency: IdempotencyDep
) -> NoticeRead:
    """Post a notice. Its pushes are queued here, and sent after the response."""
    notice = await service.create_notice(context, actor=actor, create=body)
    await enqueue_notice_pushes(context, notice=notice)
    return await idempotency.save_result(NoticeRead.build_from(notice, is_unread=False))


@router.post("/read", status_code=204)
async def mark_all_notices_read(context: ContextDep, actor: ActorDep) -> None:
    await service.mark_notices_read(context, member_id=actor.id)


@router.get("/{id}")
async def get_notice(id: UUID, context: ContextDep, actor: ActorDep) -> NoticeRead:
    return await queries.get_notice_read(context, member_id=actor.id, notice_id=id)


@router.patch("/{id}")
async def update_notice(
    id: UUID, body: NoticeUpdate, context: ContextDep, _actor: StaffDep
) -> NoticeRead:
    """Edit a notice. No new push is sent."""
    notice = await service.update_notice(context, notice_id=id, update=body)
    return NoticeRead.build_from(notice, is_unread=False)


@router.delete("/{id}")
async def withdraw_notice(id: UUID, context: ContextDep, _actor: StaffDep) -> NoticeRead:
    notice = await service.withdraw_notice(context, notice_id=id)
    return NoticeRead.build_from(notice, is_unread=False)


@router.post("/{id}/read")
async def mark_notice_read(id: UUID, context: ContextDep, actor: ActorDep) -> NoticeRead:
    await service.mark_notices_read(context, member_id=actor.id, notice_id=id)
    return await queries.get_notice_read(context, member_id=actor.id, notice_id=id)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, IdempotencyDep
from mezanino.core.pagination import Page
from mezanino.members.schemas import MemberPageQuery
from mezanino.office.context import ContextDep
from mezanino.reservations.schemas import SlotRequest
from mezanino.reservations.waitlist import service
from mezanino.reservations.waitlist.schemas import WaitlistEntryRead

router = APIRouter(prefix="/waitlist", tags=["waitlist"])


@router.get("")
async def list_waitlist_entries(
    query: Annotated[MemberPageQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[WaitlistEntryRead]:
    member_id = actor.resolve_member_id(query.member_id)
    return await service.list_entries(context, member_id=member_id, query=query)


@router.post("", status_code=201)
async def create_waitlist_entry(
    body: SlotRequest, context: ContextDep, actor: ActorDep, idempotency: IdempotencyDep
) -> WaitlistEntryRead:
    entry = await service.create_entry(context, actor=actor, create=body)
    return await idempotency.save_result(entry)


@router.delete("/{id}")
async def delete_waitlist_entry(
    id: UUID, context: ContextDep, actor: ActorDep
) -> WaitlistEntryRead:
    entry = await service.get_entry(context, actor=actor, entry_id=id)
    await service.remove_entry(context, entry)
    return entry

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, StaffDep
from mezanino.checkins.presence import filter_checked_in
from mezanino.core.pagination import Page
from mezanino.members import directory, service
from mezanino.members.schemas import DirectoryMemberRead, MemberQuery
from mezanino.office.context import ContextDep, ServiceContext

router = APIRouter(prefix="/members", tags=["members"])


async def mark_checked_in(context: ServiceContext, members: list[DirectoryMemberRead]) -> None:
    checked_in_ids = await filter_checked_in(context, member_ids=[member.id for member in members])
    for member in members:
        member.is_checked_in = member.id in checked_in_ids


@router.get("")
async def list_members(
    query: Annotated[MemberQuery, Query()], context: ContextDep, _actor: StaffDep
) -> Page[DirectoryMemberRead]:
    page = await directory.list_members(context, query=query)
    await mark_checked_in(context, page.items)
    return page


@router.get("/{id}")
async def get_member(id: UUID, context: ContextDep, actor: ActorDep) -> DirectoryMemberRead:
    member = DirectoryMemberRead.model_validate(
        await service.get_member(context, member_id=actor.resolve_member_id(id))
    )
    await mark_checked_in(context, [member])
    return member

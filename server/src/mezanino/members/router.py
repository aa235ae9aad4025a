from fastapi import APIRouter

from mezanino.auth.dependencies import ActorDep
from mezanino.members import service
from mezanino.members.schemas import MemberRead, ProfileUpdate
from mezanino.office.context import ContextDep

router = APIRouter(tags=["members"])


@router.get("/me")
async def get_profile(context: ContextDep, actor: ActorDep) -> MemberRead:
    return MemberRead.model_validate(await service.get_member(context, member_id=actor.id))


@router.patch("/me")
async def update_profile(body: ProfileUpdate, context: ContextDep, actor: ActorDep) -> MemberRead:
    member = await service.update_profile(context, member_id=actor.id, update=body)
    return MemberRead.model_validate(member)

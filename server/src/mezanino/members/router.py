from fastapi import APIRouter

from mezanino.auth.dependencies import ActorDep
from mezanino.members import service
from mezanino.members.schemas import ProfileRead, ProfileUpdate
from mezanino.notifications.push_tokens import list_push_tokens
from mezanino.office.context import ContextDep

router = APIRouter(tags=["members"])


@router.get("/me")
async def get_profile(context: ContextDep, actor: ActorDep) -> ProfileRead:
    return ProfileRead.build_from(
        await service.get_member(context, member_id=actor.id),
        push_tokens=await list_push_tokens(context, member_id=actor.id),
    )


@router.patch("/me")
async def update_profile(body: ProfileUpdate, context: ContextDep, actor: ActorDep) -> ProfileRead:
    return ProfileRead.build_from(
        await service.update_profile(context, member_id=actor.id, update=body),
        push_tokens=await list_push_tokens(context, member_id=actor.id),
    )

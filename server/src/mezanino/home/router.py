from fastapi import APIRouter

from mezanino.auth.dependencies import ActorDep
from mezanino.home import service
from mezanino.home.schemas import HomeRead
from mezanino.office.context import ContextDep

router = APIRouter(tags=["home"])


@router.get("/me/home")
async def get_home(context: ContextDep, actor: ActorDep) -> HomeRead:
    return await service.get_home(context, member_id=actor.id)

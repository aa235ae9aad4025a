from fastapi import APIRouter

from mezanino.auth.dependencies import ActorDep
from mezanino.inbox import service
from mezanino.inbox.schemas import UnreadCountsRead
from mezanino.office.context import ContextDep

router = APIRouter(tags=["inbox"])


@router.get("/me/unread")
async def get_unread_counts(context: ContextDep, actor: ActorDep) -> UnreadCountsRead:
    return await service.get_unread_counts(context, member_id=actor.id)

from fastapi import APIRouter

from mezanino.auth.dependencies import ActorDep
from mezanino.notifications.push_tokens import save_push_token
from mezanino.notifications.schemas import PushTokenCreate
from mezanino.office.context import ContextDep

router = APIRouter(tags=["notifications"])


@router.post("/me/push-token", status_code=204)
async def register_push_token(body: PushTokenCreate, context: ContextDep, actor: ActorDep) -> None:
    await save_push_token(context, actor=actor, token=body.token, platform=body.platform)

from fastapi import APIRouter

from mezanino.auth.dependencies import ActorDep
from mezanino.office.context import ContextDep
from mezanino.office.schemas import OfficeRead

router = APIRouter(tags=["office"])


@router.get("/office")
async def get_office(context: ContextDep, _actor: ActorDep) -> OfficeRead:
    return OfficeRead.build_from(context.office, now=context.now)

from typing import Annotated

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, AdminDep, IdempotencyDep
from mezanino.core.pagination import Page
from mezanino.members.schemas import MemberPageQuery
from mezanino.office.context import ContextDep
from mezanino.packages import service
from mezanino.packages.schemas import PackageCreate, PackageRead

router = APIRouter(prefix="/packages", tags=["packages"])


@router.get("")
async def list_packages(
    query: Annotated[MemberPageQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[PackageRead]:
    member_id = actor.resolve_member_id(query.member_id)
    return await service.list_packages(context, member_id=member_id, query=query)


@router.post("", status_code=201)
async def create_package(
    body: PackageCreate, context: ContextDep, actor: AdminDep, idempotency: IdempotencyDep
) -> PackageRead:
    package = await service.create_package(context, actor=actor, create=body)
    return await idempotency.save_result(service.build_package_read(context, package))

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, AdminDep, IdempotencyDep
from mezanino.checkins import usage_history
from mezanino.checkins.schemas import PackageUsageRead, UsageQuery
from mezanino.checkins.service import close_overdue_session
from mezanino.core.pagination import Page
from mezanino.members.records import lock_record
from mezanino.members.schemas import MemberPageQuery
from mezanino.office.context import ContextDep
from mezanino.packages import amendments, directory, service
from mezanino.packages.models import HourPackage
from mezanino.packages.schemas import (
    MemberPackageRead,
    OfficePackageQuery,
    PackageCreate,
    PackageRead,
    PackageUpdate,
)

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
    await close_overdue_session(context, member_id=body.member_id)
    package = await service.create_package(context, actor=actor, create=body)
    return await idempotency.save_result(service.build_package_read(context, package))


@router.get("/all")
async def list_office_packages(
    query: Annotated[OfficePackageQuery, Query()], context: ContextDep, _actor: AdminDep
) -> Page[MemberPackageRead]:
    return await directory.list_office_packages(context, query=query)


@router.get("/usages")
async def list_package_usages(
    query: Annotated[UsageQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[PackageUsageRead]:
    member_id = actor.resolve_member_id(query.member_id)
    return await usage_history.list_package_usages(context, member_id=member_id, query=query)


@router.get("/{id}")
async def get_package(id: UUID, context: ContextDep, actor: ActorDep) -> MemberPackageRead:
    return await directory.get_package_read(context, actor=actor, package_id=id)


@router.patch("/{id}")
async def update_package(
    id: UUID, body: PackageUpdate, context: ContextDep, actor: AdminDep
) -> PackageRead:
    package = await lock_record(context, HourPackage, actor=actor, record_id=id)
    await close_overdue_session(context, member_id=package.member_id)
    amendments.update_package(context, package, actor=actor, update=body)
    return service.build_package_read(context, package)


@router.delete("/{id}")
async def delete_package(id: UUID, context: ContextDep, actor: AdminDep) -> PackageRead:
    package = await lock_record(context, HourPackage, actor=actor, record_id=id)
    await close_overdue_session(context, member_id=package.member_id)
    await amendments.delete_package(context, package, actor=actor)
    return service.build_package_read(context, package)

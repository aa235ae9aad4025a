from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import AdminDep, IdempotencyDep, StaffDep
from mezanino.core.pagination import Page
from mezanino.members import companies
from mezanino.members.schemas import (
    CompanyCreate,
    CompanyQuery,
    CompanyUpdate,
    DirectoryCompanyRead,
)
from mezanino.office.context import ContextDep

router = APIRouter(prefix="/companies", tags=["companies"])


@router.get("")
async def list_companies(
    query: Annotated[CompanyQuery, Query()], context: ContextDep, _actor: StaffDep
) -> Page[DirectoryCompanyRead]:
    return await companies.list_companies(context, query=query)


@router.post("", status_code=201)
async def create_company(
    body: CompanyCreate, context: ContextDep, _actor: AdminDep, idempotency: IdempotencyDep
) -> DirectoryCompanyRead:
    return await idempotency.save_result(await companies.create_company(context, create=body))


@router.get("/{id}")
async def get_company(id: UUID, context: ContextDep, _actor: StaffDep) -> DirectoryCompanyRead:
    return await companies.get_company_read(context, company_id=id)


@router.patch("/{id}")
async def update_company(
    id: UUID, body: CompanyUpdate, context: ContextDep, _actor: AdminDep
) -> DirectoryCompanyRead:
    return await companies.update_company(context, company_id=id, update=body)


@router.delete("/{id}")
async def delete_company(id: UUID, context: ContextDep, _actor: AdminDep) -> DirectoryCompanyRead:
    return await companies.delete_company(context, company_id=id)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from mezanino.auth.dependencies import ActorDep, AdminDep
from mezanino.core.i18n import LanguageDep
from mezanino.core.pagination import Page, PageQuery
from mezanino.invoices.dependencies import RECORD_DUE_CHARGES
from mezanino.members.schemas import MemberRead
from mezanino.members.service import get_member
from mezanino.office.context import ContextDep
from mezanino.privacy import deletion, requests
from mezanino.privacy.blockers import list_deletion_blockers
from mezanino.privacy.export import export_member_data
from mezanino.privacy.schemas import DeletionStatusRead

router = APIRouter(tags=["privacy"])


@router.get("/me/export")
async def export_own_data(context: ContextDep, actor: ActorDep) -> Response:
    return Response(
        to_json(await export_member_data(context, member_id=actor.id), indent=2),
        media_type="application/json",
        headers={
            "Content-Disposition": 'attachment; filename="mezanino.json"',
            "Cache-Control": "no-store",
        },
    )


@router.post("/me/delete-request")
async def request_deletion(context: ContextDep, actor: ActorDep) -> MemberRead:
    member = await requests.set_deletion_requested(context, member_id=actor.id, is_requested=True)
    return MemberRead.model_validate(member)


@router.delete("/me/delete-request")
async def withdraw_deletion_request(context: ContextDep, actor: ActorDep) -> MemberRead:
    member = await requests.set_deletion_requested(context, member_id=actor.id, is_requested=False)
    return MemberRead.model_validate(member)


@router.get("/deletion-requests")
async def list_deletion_requests(
    query: Annotated[PageQuery, Query()], context: ContextDep, _actor: AdminDep
) -> Page[MemberRead]:
    return await requests.list_deletion_requests(context, query=query)


@router.get("/members/{id}/deletion", dependencies=[RECORD_DUE_CHARGES])
async def get_deletion_status(
    id: UUID, context: ContextDep, _actor: AdminDep, language: LanguageDep
) -> DeletionStatusRead:
    return DeletionStatusRead(
        member=MemberRead.model_validate(await get_member(context, member_id=id)),
        blockers=await list_deletion_blockers(context, member_id=id, language=language),
    )


@router.delete("/members/{id}", dependencies=[RECORD_DUE_CHARGES])
async def delete_member(
    id: UUID, context: ContextDep, actor: AdminDep, language: LanguageDep
) -> MemberRead:
    member = await deletion.delete_member(context, actor=actor, member_id=id, language=language)
    return MemberRead.model_validate(member)

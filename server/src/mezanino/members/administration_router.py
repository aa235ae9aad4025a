from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from mezanino.auth import accounts
from mezanino.auth.dependencies import AdminDep, IdempotencyDep
from mezanino.core.i18n import LanguageDep
from mezanino.members.importing import service as importing
from mezanino.members.importing.parser import parse_member_file
from mezanino.members.importing.schemas import MemberImportRead
from mezanino.members.schemas import MemberCreate, MemberRead, MemberUpdate
from mezanino.office.context import ContextDep

router = APIRouter(prefix="/members", tags=["members"])


@router.post("", status_code=201)
async def invite_member(
    body: MemberCreate,
    context: ContextDep,
    actor: AdminDep,
    idempotency: IdempotencyDep,
    language: LanguageDep,
) -> MemberRead:
    body.language = body.language or language
    member = await accounts.invite_member(context, actor=actor, create=body)
    return await idempotency.save_result(MemberRead.model_validate(member))


@router.post("/import", status_code=201, responses={200: {"model": MemberImportRead}})
async def import_members(
    file: UploadFile,
    response: Response,
    context: ContextDep,
    actor: AdminDep,
    idempotency: IdempotencyDep,
    language: LanguageDep,
    preview: Annotated[bool, Form()] = False,
    invite: Annotated[bool, Form()] = True,
) -> MemberImportRead:
    """Import a CSV file, entirely or not at all. `preview` answers 200 and changes nothing."""
    member_file = await run_in_threadpool(parse_member_file, await file.read(), language)
    if preview:
        result = await importing.preview_import(context, member_file=member_file)
        # Releases the Idempotency-Key: a preview lists personal data, which must not be stored.
        await context.db_session.rollback()
        response.status_code = 200
        return result
    result = await importing.import_members(
        context,
        actor=actor,
        member_file=member_file,
        language=language,
        send_invitation=accounts.send_invitation if invite else None,
    )
    return await idempotency.save_result(result)


@router.patch("/{id}")
async def update_member(
    id: UUID, body: MemberUpdate, context: ContextDep, actor: AdminDep
) -> MemberRead:
    """Change an account. A change of `role`, `email` or `active` signs the member out."""
    member = await accounts.update_account(context, actor=actor, member_id=id, update=body)
    return MemberRead.model_validate(member)


@router.post("/{id}/invitation")
async def resend_invitation(
    id: UUID, context: ContextDep, _actor: AdminDep, idempotency: IdempotencyDep
) -> MemberRead:
    member = await accounts.resend_invitation(context, member_id=id)
    return await idempotency.save_result(MemberRead.model_validate(member))

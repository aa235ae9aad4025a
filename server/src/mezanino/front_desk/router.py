from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query
from fastapi.responses import FileResponse

from mezanino.auth.dependencies import ActorDep, IdempotencyDep, StaffDep
from mezanino.core.errors import NotFoundError
from mezanino.core.file_storage import build_file_response
from mezanino.core.pagination import Page, PageQuery
from mezanino.front_desk import queries, service
from mezanino.front_desk.models import AlertKind
from mezanino.front_desk.schemas import (
    AlertCreate,
    AlertRead,
    LogEntryRead,
    MailWithPhotoCreate,
    MessageCreate,
    MessageQuery,
    MessageRead,
    VisitorReplyCreate,
    WaitingMailPage,
)
from mezanino.inbox.pushes import enqueue_alert_push
from mezanino.members.schemas import MemberPageQuery
from mezanino.office.context import ContextDep

router = APIRouter(tags=["front desk"])


@router.get("/alerts")
async def list_alerts(
    query: Annotated[MemberPageQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[AlertRead]:
    member_id = actor.resolve_member_id(query.member_id)
    return await queries.list_alerts(context, member_id=member_id, query=query)


@router.post("/alerts", status_code=201)
async def create_alert(
    body: AlertCreate, context: ContextDep, _actor: StaffDep, idempotency: IdempotencyDep
) -> AlertRead:
    alert = await service.create_alert(context, create=body)
    await enqueue_alert_push(context, alert=alert)
    return await idempotency.save_result(AlertRead.model_validate(alert))


@router.get("/alerts/today")
async def list_today_entries(
    query: Annotated[PageQuery, Query()], context: ContextDep, _actor: StaffDep
) -> Page[LogEntryRead]:
    """List what reception logged today, for every member."""
    return await queries.list_today_entries(context, query=query)


@router.get("/alerts/mail")
async def list_waiting_mail(
    query: Annotated[PageQuery, Query()], context: ContextDep, _actor: StaffDep
) -> WaitingMailPage:
    """List every member's uncollected mail."""
    return await queries.list_waiting_mail(context, query=query)


@router.post("/alerts/mail", status_code=201)
async def create_mail_with_photo(
    form: Annotated[MailWithPhotoCreate, File()],
    context: ContextDep,
    _actor: StaffDep,
    idempotency: IdempotencyDep,
) -> AlertRead:
    alert = await service.create_alert(
        context,
        create=AlertCreate(kind=AlertKind.MAIL, **form.model_dump(exclude={"file"})),
        photo_path=await service.store_photo(context, photo=form.file),
    )
    await enqueue_alert_push(context, alert=alert)
    return await idempotency.save_result(AlertRead.model_validate(alert))


@router.post("/alerts/read", status_code=204)
async def mark_all_alerts_read(context: ContextDep, actor: ActorDep) -> None:
    await service.mark_all_alerts_read(context, member_id=actor.id)


@router.delete("/alerts/{id}")
async def withdraw_alert(id: UUID, context: ContextDep, actor: StaffDep) -> AlertRead:
    return AlertRead.model_validate(await service.withdraw_alert(context, actor=actor, alert_id=id))


@router.post("/alerts/{id}/read")
async def mark_alert_read(id: UUID, context: ContextDep, actor: ActorDep) -> AlertRead:
    alert = await service.mark_alert_read(context, actor=actor, alert_id=id)
    return AlertRead.model_validate(alert)


@router.post("/alerts/{id}/reply")
async def reply_to_alert(
    id: UUID, body: VisitorReplyCreate, context: ContextDep, actor: ActorDep
) -> AlertRead:
    alert = await service.reply_to_alert(context, actor=actor, alert_id=id, reply=body.reply)
    return AlertRead.model_validate(alert)


@router.post("/alerts/{id}/collection")
async def collect_mail(id: UUID, context: ContextDep, actor: StaffDep) -> AlertRead:
    return AlertRead.model_validate(await service.collect_mail(context, actor=actor, alert_id=id))


@router.get("/alerts/{id}/photo", response_class=FileResponse)
async def download_alert_photo(id: UUID, context: ContextDep, actor: ActorDep) -> FileResponse:
    alert = await service.get_alert(context, actor=actor, alert_id=id)
    if alert.photo_path is None:
        raise NotFoundError(alert_id=id, photo_path=None)
    return build_file_response(
        context.settings, file_path=alert.photo_path, download_name=alert.photo_path
    )


@router.get("/messages")
async def list_messages(
    query: Annotated[MessageQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[MessageRead]:
    member_id = actor.resolve_member_id(query.member_id)
    return await queries.list_messages(context, member_id=member_id, query=query)


@router.post("/messages", status_code=201)
async def create_message(
    body: MessageCreate, context: ContextDep, actor: StaffDep, idempotency: IdempotencyDep
) -> MessageRead:
    message, alert = await service.create_message(context, actor=actor, create=body)
    await enqueue_alert_push(context, alert=alert)
    return await idempotency.save_result(MessageRead.model_validate(message))

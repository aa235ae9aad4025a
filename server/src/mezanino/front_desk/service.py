from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import delete, update

from mezanino.core.errors import NotFoundError
from mezanino.core.events import Topic, publish_event
from mezanino.core.file_storage import delete_file_after_commit, store_file
from mezanino.core.file_types import FileType, validate_upload
from mezanino.front_desk.errors import MailNotWaitingError, ReplyClosedError
from mezanino.front_desk.models import Alert, AlertKind, Message, VisitorReply
from mezanino.front_desk.schemas import AlertCreate, MessageCreate
from mezanino.members.access import Actor
from mezanino.members.service import lock_member
from mezanino.notifications.service import cancel_pushes
from mezanino.office.context import ServiceContext

PHOTO_TYPES = (FileType.JPG, FileType.PNG)


def publish_alert_change(context: ServiceContext, alert: Alert) -> None:
    publish_event(context.db_session, Topic.ALERTS, member_id=alert.member_id)


async def insert_alert(context: ServiceContext, **values: object) -> Alert:
    alert = Alert(**values, created_at=context.now)
    context.db_session.add(alert)
    await context.db_session.flush()
    publish_alert_change(context, alert)
    return alert


async def store_photo(context: ServiceContext, *, photo: UploadFile) -> str:
    file_type = await validate_upload(photo, accepted_types=PHOTO_TYPES)
    return await store_file(
        context.db_session, context.settings, source=photo.file, file_type=file_type
    )


async def create_alert(
    context: ServiceContext, *, create: AlertCreate, photo_path: str | None = None
) -> Alert:
    await lock_member(context, member_id=create.member_id, require_active=True)
    return await insert_alert(context, **create.model_dump(), photo_path=photo_path)


async def create_message(
    context: ServiceContext, *, actor: Actor, create: MessageCreate
) -> tuple[Message, Alert]:
    """Return the new message and the call alert that it raises."""
    await lock_member(context, member_id=create.member_id, require_active=True)
    values = {"member_id": create.member_id, "sender": create.sender, "phone": create.phone or ""}
    message = Message(**values, body=create.body, taken_by=actor.id, created_at=context.now)
    context.db_session.add(message)
    await context.db_session.flush()
    alert = await insert_alert(
        context, **values, kind=AlertKind.CALL, detail=message.body, message_id=message.id
    )
    publish_event(context.db_session, Topic.MESSAGES, member_id=message.member_id)
    return message, alert


async def get_alert(
    context: ServiceContext, *, actor: Actor, alert_id: UUID, lock: bool = False
) -> Alert:
    alert = await context.db_session.get(Alert, alert_id, with_for_update=lock)
    if alert is None or not actor.can_access(alert.member_id):
        raise NotFoundError(alert_id=alert_id)
    return alert


async def mark_alert_read(context: ServiceContext, *, actor: Actor, alert_id: UUID) -> Alert:
    alert = await get_alert(context, actor=actor, alert_id=alert_id, lock=True)
    if alert.read_at is None:
        alert.read_at = context.now
        publish_alert_change(context, alert)
    return alert


async def mark_all_alerts_read(context: ServiceContext, *, member_id: UUID) -> None:
    await context.db_session.execute(
        update(Alert)
        .where(Alert.member_id == member_id, Alert.read_at.is_(None))
        .values(read_at=context.now)
    )
    publish_event(context.db_session, Topic.ALERTS, member_id=member_id)


async def mark_alert_handled(context: ServiceContext, alert: Alert) -> None:
    """Mark read an alert that needs no more attention, and cancel its unsent pushes."""
    alert.read_at = alert.read_at or context.now
    await cancel_pushes(context, record_id=alert.id)
    publish_alert_change(context, alert)


async def reply_to_alert(
    context: ServiceContext, *, actor: Actor, alert_id: UUID, reply: VisitorReply
) -> Alert:
    """Set or replace the reply to a visitor alert."""
    alert = await get_alert(context, actor=actor, alert_id=alert_id, lock=True)
    if alert.reply_until is None or context.now >= alert.reply_until:
        raise ReplyClosedError(kind=alert.kind, reply_until=alert.reply_until)
    alert.reply = reply
    await mark_alert_handled(context, alert)
    return alert


async def collect_mail(context: ServiceContext, *, actor: Actor, alert_id: UUID) -> Alert:
    alert = await get_alert(context, actor=actor, alert_id=alert_id, lock=True)
    if alert.kind is not AlertKind.MAIL or alert.collected_at:
        raise MailNotWaitingError(kind=alert.kind, collected_at=alert.collected_at)
    alert.collected_at = context.now
    await mark_alert_handled(context, alert)
    return alert


async def withdraw_alert(context: ServiceContext, *, actor: Actor, alert_id: UUID) -> Alert:
    """Delete an alert with its message, its photo and its unsent pushes."""
    alert = await get_alert(context, actor=actor, alert_id=alert_id, lock=True)
    await context.db_session.delete(alert)
    await context.db_session.flush()
    await cancel_pushes(context, record_id=alert.id)
    if alert.message_id:
        await context.db_session.execute(delete(Message).where(Message.id == alert.message_id))
        publish_event(context.db_session, Topic.MESSAGES, member_id=alert.member_id)
    if alert.photo_path:
        delete_file_after_commit(context.db_session, file_path=alert.photo_path)
    publish_alert_change(context, alert)
    return alert

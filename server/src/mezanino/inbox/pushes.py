"""The pushes of alerts and notices. Each carries the member's unread count as its badge."""

from datetime import timedelta

from sqlalchemy import select

from mezanino.core.i18n import LocalizedText
from mezanino.front_desk.models import Alert, AlertKind
from mezanino.inbox.service import UNREAD_ALERT_COUNT, UNREAD_NOTICE_COUNT
from mezanino.members.models import Member, Role
from mezanino.notices.models import Notice
from mezanino.notifications.service import NotificationTemplate, Push, enqueue_pushes
from mezanino.office.context import ServiceContext

VERBATIM_BODY = LocalizedText(en="{body}", pt="{body}")
ALERT_PUSHES = {
    AlertKind.CALL: NotificationTemplate(
        title=LocalizedText(en="{sender} called", pt="{sender} ligou"),
        body=VERBATIM_BODY,
        time_to_live=timedelta(hours=12),
    ),
    AlertKind.VISITOR: NotificationTemplate(
        title=LocalizedText(en="{sender} is at reception", pt="{sender} está na recepção"),
        body=VERBATIM_BODY,
        time_to_live=timedelta(minutes=15),
    ),
    AlertKind.MAIL: NotificationTemplate(
        title=LocalizedText(en="Mail from {sender}", pt="Entrega: {sender}"),
        body=VERBATIM_BODY,
        time_to_live=timedelta(days=2),
    ),
}
MESSAGE_PUSH = NotificationTemplate(
    title=LocalizedText(en="{sender} left a message", pt="{sender} deixou um recado"),
    body=VERBATIM_BODY,
    time_to_live=timedelta(days=1),
)
NOTICE_PUSH = NotificationTemplate(
    title=LocalizedText(en="{title}", pt="{title}"),
    body=VERBATIM_BODY,
    time_to_live=timedelta(days=1),
)
DEFAULT_ALERT_BODIES = {
    AlertKind.CALL: LocalizedText(en="Reception took the call.", pt="A recepção atendeu."),
    AlertKind.VISITOR: LocalizedText(en="Tap to reply.", pt="Toque para responder."),
    AlertKind.MAIL: LocalizedText(en="Collect it at reception.", pt="Retire na recepção."),
}
UNREAD_COUNT = UNREAD_ALERT_COUNT + UNREAD_NOTICE_COUNT
NOTICE_RECIPIENTS_STATEMENT = select(Member.id).where(Member.role == Role.MEMBER, Member.active)


async def enqueue_alert_push(context: ServiceContext, *, alert: Alert) -> None:
    push = Push(
        member_id=alert.member_id,
        record_id=alert.id,
        template=MESSAGE_PUSH if alert.message_id else ALERT_PUSHES[alert.kind],
        values={"sender": alert.sender, "body": alert.detail or DEFAULT_ALERT_BODIES[alert.kind]},
        link="/alerts?section=frontDesk",
    )
    await enqueue_pushes(context, [push], preference=Member.notify_front_desk, badge=UNREAD_COUNT)


async def enqueue_notice_pushes(context: ServiceContext, *, notice: Notice) -> None:
    member_ids = await context.db_session.scalars(NOTICE_RECIPIENTS_STATEMENT)
    pushes = [
        Push(
            member_id=member_id,
            record_id=notice.id,
            template=NOTICE_PUSH,
            values={"title": notice.title, "body": notice.body},
            link="/alerts?section=notices",
        )
        for member_id in member_ids
    ]
    await enqueue_pushes(context, pushes, preference=Member.notify_notices, badge=UNREAD_COUNT)

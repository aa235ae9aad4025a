"""Writes e-mails and pushes to the outbox, in the transaction that causes them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from mezanino.core.i18n import LocalizedText
from mezanino.core.runtime import run_after_commit
from mezanino.members.models import Member
from mezanino.notifications.delivery import deliver_outbox_entries
from mezanino.notifications.models import OutboxEntry, OutboxKind, PushToken
from mezanino.office.context import ServiceContext


@dataclass(frozen=True, kw_only=True)
class NotificationTemplate:
    """The text of an e-mail or a push. It is dropped if still unsent after `time_to_live`."""

    title: LocalizedText
    body: LocalizedText
    time_to_live: timedelta


@dataclass(frozen=True, kw_only=True)
class Push:
    """A push to every device of one member. `link` is the app path that a tap opens."""

    member_id: UUID
    template: NotificationTemplate
    link: str
    values: Mapping[str, object] = field(default_factory=dict)
    badge: int | None = None


def add_outbox_entry(
    context: ServiceContext,
    *,
    kind: OutboxKind,
    member_id: UUID,
    payload: dict[str, object],
    time_to_live: timedelta,
) -> None:
    context.db_session.add(
        OutboxEntry(
            kind=kind,
            member_id=member_id,
            payload=payload,
            next_attempt_at=context.now,
            expires_at=context.now + time_to_live,
        )
    )
    run_after_commit(context.db_session, deliver_outbox_entries)


def enqueue_email(
    context: ServiceContext, template: NotificationTemplate, *, member: Member, **values: object
) -> None:
    add_outbox_entry(
        context,
        kind=OutboxKind.EMAIL,
        member_id=member.id,
        payload={
            "to": member.email,
            "subject": template.title.render(member.language, **values),
            "body": template.body.render(member.language, **values),
        },
        time_to_live=template.time_to_live,
    )


async def enqueue_pushes(
    context: ServiceContext,
    pushes: Sequence[Push],
    *,
    preference: InstrumentedAttribute[bool] | None = None,
) -> None:
    """Enqueue `pushes`, except for members whose `preference` column is false."""
    statement = (
        select(PushToken.member_id, PushToken.token, PushToken.platform, Member.language)
        .join(Member, Member.id == PushToken.member_id)
        .where(Member.id.in_({push.member_id for push in pushes}))
    )
    if preference is not None:
        statement = statement.where(preference)
    pushes_by_member_id: dict[UUID, list[Push]] = {}
    for push in pushes:
        pushes_by_member_id.setdefault(push.member_id, []).append(push)
    for member_id, token, platform, language in await context.db_session.execute(statement):
        for push in pushes_by_member_id[member_id]:
            add_outbox_entry(
                context,
                kind=OutboxKind.PUSH,
                member_id=member_id,
                payload={
                    "token": token,
                    "platform": platform,
                    "title": push.template.title.render(language, **push.values),
                    "body": push.template.body.render(language, **push.values),
                    "data": {"link": push.link},
                    "badge": push.badge,
                },
                time_to_live=push.template.time_to_live,
            )

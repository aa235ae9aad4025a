"""Writes e-mails and pushes to the outbox, in the transaction that causes them."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Row,
    Uuid,
    any_,
    bindparam,
    delete,
    null,
    select,
    text,
)
from sqlalchemy.orm import InstrumentedAttribute

from mezanino.core.i18n import LocalizedText
from mezanino.core.runtime import run_after_commit
from mezanino.members.models import Member
from mezanino.notifications.delivery import deliver_emails, deliver_pushes_after_delay
from mezanino.notifications.models import OutboxEntry, OutboxKind, PushToken
from mezanino.office.context import ServiceContext

# APNs and FCM accept 4,096 bytes. In the gateway's JSON, a character takes up to 6 ("\u003c").
MAX_PUSH_TITLE_LENGTH = 150
MAX_PUSH_BODY_LENGTH = 400
NO_BADGE = null()

CANCEL_STATEMENT = (
    delete(OutboxEntry)
    .where(OutboxEntry.record_id == bindparam("record_id"))
    .execution_options(synchronize_session=False)
)
# One statement with one JSON parameter: a notice inserts a row for every device of the office.
INSERT_PUSHES_STATEMENT = text("""
    INSERT INTO outbox_entries (
        kind, attempt_count, next_attempt_at, member_id, push_token, record_id, payload, expires_at
    )
    SELECT :kind, 0, :now, member_id, push_token, record_id, payload, expires_at
    FROM jsonb_populate_recordset(CAST(NULL AS outbox_entries), :rows)
""")


@dataclass(frozen=True, kw_only=True)
class NotificationTemplate:
    """The text of an e-mail or a push. It is dropped if still unsent after `time_to_live`."""

    title: LocalizedText
    body: LocalizedText
    time_to_live: timedelta


@dataclass(frozen=True, kw_only=True)
class Push:
    """A push to every device of one member.

    `link` is the app path that a tap opens. `record_id` is the key for `cancel_pushes`.
    """

    member_id: UUID
    template: NotificationTemplate
    link: str
    values: Mapping[str, object] = field(default_factory=dict)
    record_id: UUID | None = None


def enqueue_email(
    context: ServiceContext, template: NotificationTemplate, *, member: Member, **values: object
) -> None:
    context.db_session.add(
        OutboxEntry(
            kind=OutboxKind.EMAIL,
            member_id=member.id,
            payload={
                "to": member.email,
                "subject": template.title.render(member.language, **values),
                "body": template.body.render(member.language, **values),
            },
            next_attempt_at=context.now,
            expires_at=context.now + template.time_to_live,
        )
    )
    run_after_commit(context.db_session, deliver_emails)


def truncate_text(value: str, max_length: int) -> str:
    return value if len(value) <= max_length else value[: max_length - 1].rstrip() + "…"


def build_push_payload(push: Push, device: Row[*tuple[Any, ...]]) -> dict[str, object]:
    title = push.template.title.render(device.language, **push.values)
    body = push.template.body.render(device.language, **push.values)
    return {
        "platform": device.platform,
        "title": truncate_text(title, MAX_PUSH_TITLE_LENGTH),
        "body": truncate_text(body, MAX_PUSH_BODY_LENGTH),
        "data": {"link": push.link},
        "badge": device.badge,
    }


@cache
def build_devices_statement(
    preference: InstrumentedAttribute[bool] | None, badge: ColumnElement[Any]
) -> Executable:
    statement = (
        select(PushToken.__table__, Member.language, badge.label("badge"))
        .join(Member, Member.id == PushToken.member_id)
        .where(PushToken.member_id == any_(bindparam("member_ids", type_=ARRAY(Uuid))))
        # A concurrent sign-out must not delete a token before the outbox entry refers to it.
        .with_for_update(read=True, key_share=True, of=PushToken, skip_locked=True)
    )
    return statement if preference is None else statement.where(preference)


async def enqueue_pushes(
    context: ServiceContext,
    pushes: Sequence[Push],
    *,
    preference: InstrumentedAttribute[bool] | None = None,
    badge: ColumnElement[Any] = NO_BADGE,
) -> None:
    """Enqueue `pushes`, except for members whose `preference` column is false.

    `badge` is a constant expression on Member, and may use the bound parameter `now`.
    """
    pushes_by_member_id = defaultdict(list)
    for push in pushes:
        pushes_by_member_id[push.member_id].append(push)
    devices = await context.db_session.execute(
        build_devices_statement(preference, badge),
        {"member_ids": list(pushes_by_member_id), "now": context.now},
    )
    rows = [
        {
            "member_id": push.member_id,
            "push_token": device.token,
            "record_id": push.record_id,
            "payload": build_push_payload(push, device),
            "expires_at": context.now + push.template.time_to_live,
        }
        for device in devices
        for push in pushes_by_member_id[device.member_id]
    ]
    if rows:
        parameters = {"kind": OutboxKind.PUSH, "now": context.now, "rows": to_json(rows).decode()}
        await context.db_session.execute(INSERT_PUSHES_STATEMENT, parameters)
        run_after_commit(context.db_session, deliver_pushes_after_delay)


async def cancel_pushes(context: ServiceContext, *, record_id: UUID) -> None:
    """Delete the unsent pushes that were enqueued with `record_id`."""
    await context.db_session.execute(CANCEL_STATEMENT, {"record_id": record_id})

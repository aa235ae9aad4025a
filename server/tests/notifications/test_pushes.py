import json
from contextlib import suppress
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest

from mezanino.core.errors import ConflictError
from mezanino.core.i18n import Language, LocalizedText
from mezanino.core.services import UnregisteredPushTokenError
from mezanino.members.models import Member
from mezanino.notifications.delivery import deliver_pushes
from mezanino.notifications.models import PushToken
from mezanino.notifications.service import NotificationTemplate, Push, cancel_pushes, enqueue_pushes
from mezanino.office.context import open_context
from tests.support.database import fetch_rows, update_row
from tests.support.time import DEFAULT_NOW

RECORD_ID = uuid4()


def build_push(user, *, text="Paulo", time_to_live=timedelta(minutes=10)):
    template = NotificationTemplate(
        title=LocalizedText(en="{text} is here", pt="{text} chegou"),
        body=LocalizedText(en="{text}", pt="{text}"),
        time_to_live=time_to_live,
    )
    return Push(
        member_id=user.actor.id,
        template=template,
        link="/alerts",
        values={"text": text},
        record_id=RECORD_ID,
    )


async def commit_pushes(runtime, *pushes, **options):
    async with open_context(runtime) as context:
        await enqueue_pushes(context, pushes, **options)


async def register_token(user, token="token", platform="ios"):
    return await user.post("/me/push-token", json={"token": token, "platform": platform})


async def deliver_after(runtime, *, seconds):
    runtime.services.clock.fixed_now = DEFAULT_NOW + timedelta(seconds=seconds)
    await deliver_pushes(runtime)


@pytest.fixture(autouse=True)
async def registered_token(member):
    (await register_token(member)).raise_for_status()


@pytest.fixture
def sent(fakes):
    return fakes.push_sender.sent


@pytest.fixture
async def unsent_push(runtime, member, fakes):
    with patch.object(fakes.push_sender, "send", side_effect=ConnectionError):
        await commit_pushes(runtime, build_push(member))


@pytest.mark.parametrize(
    ("token", "platform"), [("", "ios"), ("a" * 1001, "ios"), ("a\0", "ios"), ("token", "web")]
)
async def test_invalid_registration_is_refused(member, token, platform):
    assert (await register_token(member, token, platform)).status_code == 422


@pytest.mark.parametrize("new_token", ["token", "rotated-token"])
async def test_device_keeps_only_its_last_token(runtime, member, sent, new_token):
    await register_token(member, new_token)

    await commit_pushes(runtime, build_push(member))

    assert [push.token for push in sent] == [new_token]


@pytest.mark.usefixtures("unsent_push")
async def test_shared_device_gets_only_the_pushes_of_its_last_member(
    runtime, member, other_member, sent
):
    await register_token(other_member)

    await commit_pushes(runtime, build_push(member), build_push(other_member, text="Lia"))
    await deliver_after(runtime, seconds=30)

    assert [push.body for push in sent] == ["Lia"]


@pytest.mark.usefixtures("unsent_push")
async def test_sign_out_stops_queued_and_new_pushes(runtime, member, sent):
    await member.post("/auth/logout")

    await commit_pushes(runtime, build_push(member))
    await deliver_after(runtime, seconds=30)

    assert sent == []


async def test_rolled_back_write_sends_no_push(runtime, member, sent):
    with suppress(ConflictError):
        async with open_context(runtime) as context:
            await enqueue_pushes(context, [build_push(member)])
            raise ConflictError

    await deliver_after(runtime, seconds=30)

    assert sent == []


@pytest.mark.usefixtures("unsent_push")
@pytest.mark.parametrize(("seconds", "expected_count"), [(29, 0), (30, 1), (599, 1), (600, 0)])
async def test_failed_push_is_retried_until_its_expiry(runtime, sent, seconds, expected_count):
    await deliver_after(runtime, seconds=seconds)

    assert len(sent) == expected_count


@pytest.mark.usefixtures("unsent_push")
@pytest.mark.parametrize(("seconds", "expected_count"), [(89, 0), (90, 1)])
async def test_second_failure_doubles_the_retry_delay(runtime, fakes, seconds, expected_count):
    with patch.object(fakes.push_sender, "send", side_effect=ConnectionError):
        await deliver_after(runtime, seconds=30)

    await deliver_after(runtime, seconds=seconds)

    assert len(fakes.push_sender.sent) == expected_count


@pytest.mark.usefixtures("unsent_push")
async def test_retried_push_keeps_its_original_expiry(runtime, sent):
    await deliver_after(runtime, seconds=300)

    assert [push.expires_at for push in sent] == [DEFAULT_NOW + timedelta(minutes=10)]


@pytest.mark.usefixtures("unsent_push")
@pytest.mark.parametrize(("is_same_record", "expected_count"), [(True, 0), (False, 1)])
async def test_cancellation_drops_the_unsent_pushes_of_its_record(
    runtime, sent, is_same_record, expected_count
):
    async with open_context(runtime) as context:
        await cancel_pushes(context, record_id=RECORD_ID if is_same_record else uuid4())

    await deliver_after(runtime, seconds=30)

    assert len(sent) == expected_count


@pytest.mark.parametrize(
    ("error", "expected_count"), [(UnregisteredPushTokenError, 0), (ConnectionError, 1)]
)
async def test_token_is_deleted_only_when_unregistered(
    runtime, member, fakes, error, expected_count
):
    with patch.object(fakes.push_sender, "send", side_effect=error):
        await commit_pushes(runtime, build_push(member))

    assert len(await fetch_rows(runtime, PushToken)) == expected_count


async def test_push_is_in_the_language_of_the_member(runtime, member, sent):
    await update_row(runtime, Member, member.actor.id, language=Language.PORTUGUESE)

    await commit_pushes(runtime, build_push(member))

    assert [push.title for push in sent] == ["Paulo chegou"]


async def test_disabled_preference_sends_no_push(runtime, member, sent):
    await update_row(runtime, Member, member.actor.id, notify_notices=False)

    await commit_pushes(runtime, build_push(member), preference=Member.notify_notices)

    assert sent == []


@pytest.mark.parametrize("character", ["ç", "🎉", '"', "<"])
async def test_long_text_is_truncated_to_the_payload_limit(runtime, member, sent, character):
    await commit_pushes(runtime, build_push(member, text=character * 4000))

    (push,) = sent
    payload = {"aps": {"alert": {"title": push.title, "body": push.body}}, "body": push.data}
    # Go's encoding/json escapes "<".
    assert len(json.dumps(payload, ensure_ascii=False).replace("<", r"\u003c").encode()) <= 4096


async def test_push_committed_during_the_batch_delay_is_left_to_that_delivery(
    runtime, member, sent
):
    async with runtime.push_batch_lock:
        await commit_pushes(runtime, build_push(member))
    count_before_delivery = len(sent)

    await deliver_pushes(runtime)

    assert (count_before_delivery, len(sent)) == (0, 1)


async def test_delivery_in_progress_does_not_delay_a_later_push(runtime, member, fakes):
    bodies = []

    async def send_with_nested_commit(_token, *, body, **_options):
        if body == "Slow":
            await commit_pushes(runtime, build_push(member, text="Later"))
        bodies.append(body)

    with patch.object(fakes.push_sender, "send", send_with_nested_commit):
        await commit_pushes(runtime, build_push(member, text="Slow"))

    assert bodies == ["Later", "Slow"]


async def test_backlog_is_sent_in_order_of_expiry(runtime, member, sent):
    notices = [build_push(member, text="Notice", time_to_live=timedelta(days=1))] * 150

    await commit_pushes(runtime, *notices, build_push(member, text="Visitor"))

    assert [push.body for push in sent] == ["Visitor"] + ["Notice"] * 150

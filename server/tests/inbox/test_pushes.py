from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.front_desk import (
    create_alert,
    create_message,
    create_notice,
    get_unread_counts,
    simulate_push_outage,
)
from tests.support.members import create_push_token


@pytest.fixture(autouse=True)
async def member_token(member):
    return await create_push_token(member)


@pytest.fixture
def sent_pushes(fakes):
    return fakes.push_sender.sent


@pytest.mark.parametrize(
    ("language", "kind", "detail", "expected_text"),
    [
        ("en", "call", "About {the} deed", ("Paulo Lima called", "About {the} deed")),
        ("en", "mail", "", ("Mail from Paulo Lima", "Collect it at reception.")),
        ("pt", "visitor", "", ("Paulo Lima está na recepção", "Toque para responder.")),
    ],
)
async def test_alert_push_is_in_the_members_language(
    staff, member, sent_pushes, language, kind, detail, expected_text
):
    await member.patch("/me", json={"language": language})

    await create_alert(staff, member, kind=kind, detail=detail)

    assert [(push.title, push.body) for push in sent_pushes] == [expected_text]


async def test_message_sends_one_push(staff, member, sent_pushes):
    await create_message(staff, member)

    assert [push.title for push in sent_pushes] == ["Dr. Nunes left a message"]


async def test_push_carries_its_link_and_the_total_unread_count(staff, member, sent_pushes):
    await create_alert(staff, member)
    await create_notice(staff)
    await create_alert(staff, member)

    assert [(push.data["link"], push.badge) for push in sent_pushes] == [
        ("/alerts?section=frontDesk", 1),
        ("/alerts?section=notices", 2),
        ("/alerts?section=frontDesk", 3),
    ]


@pytest.mark.parametrize(
    ("category", "expected_title"), [("frontDesk", "Tax reform"), ("notices", "Paulo Lima called")]
)
async def test_disabled_category_is_listed_but_not_pushed(
    staff, member, sent_pushes, category, expected_title
):
    await member.patch("/me", json={"prefs": {category: False}})

    await create_alert(staff, member)
    await create_notice(staff)

    assert [push.title for push in sent_pushes] == [expected_title]
    assert await get_unread_counts(member) == {"alerts": 1, "notices": 1}


async def test_notice_is_pushed_to_members_only(staff, other_member, member_token, sent_pushes):
    other_token = await create_push_token(other_member)
    await create_push_token(staff)

    await create_notice(staff)

    assert sorted(push.token for push in sent_pushes) == sorted([member_token, other_token])


async def test_notice_is_answered_before_any_push_is_sent(app, staff, sent_pushes):
    push_counts_at_response = set()

    async def observe_response(scope, receive, send):
        async def record_push_count(message):
            push_counts_at_response.add(len(sent_pushes))
            await send(message)

        await app(scope, receive, record_push_count)

    transport = ASGITransport(observe_response)
    await create_notice(AsyncClient(transport=transport, base_url=staff.base_url, auth=staff.auth))

    assert (push_counts_at_response, len(sent_pushes)) == ({0}, 1)


@pytest.mark.parametrize(
    ("kind", "outage_minutes", "expected_count"),
    [("visitor", 14, 1), ("visitor", 15, 0), ("mail", 180, 1)],
)
async def test_delayed_push_is_sent_only_while_it_is_current(
    staff, member, runtime, fakes, kind, outage_minutes, expected_count
):
    async with simulate_push_outage(runtime, fakes, timedelta(minutes=outage_minutes)):
        await create_alert(staff, member, kind=kind)

    assert len(fakes.push_sender.sent) == expected_count


async def test_withdrawn_alert_is_not_pushed_later(staff, member, runtime, fakes, sent_pushes):
    async with simulate_push_outage(runtime, fakes):
        await create_alert(staff, member, sender="Banco")
        alert = await create_alert(staff, member)
        await staff.delete(f"/alerts/{alert['id']}")

    assert [push.title for push in sent_pushes] == ["Banco called"]


async def test_collected_mail_is_not_pushed_later(staff, member, runtime, fakes, sent_pushes):
    async with simulate_push_outage(runtime, fakes):
        alert = await create_alert(staff, member, kind="mail")
        await staff.post(f"/alerts/{alert['id']}/collection")

    assert sent_pushes == []


async def test_withdrawn_notice_is_not_pushed_later(staff, runtime, fakes, sent_pushes):
    async with simulate_push_outage(runtime, fakes):
        notice = await create_notice(staff)
        await staff.delete(f"/notices/{notice['id']}")

    assert sent_pushes == []

from datetime import timedelta

import pytest

from mezanino.members.models import Member
from tests.support.database import update_row
from tests.support.front_desk import create_alert, get_unread_counts, post_alert
from tests.support.responses import get_refusal, list_items
from tests.support.time import DEFAULT_NOW, build_timestamp


async def test_logged_call_is_unread_for_its_member(staff, member):
    await create_alert(staff, member, sender="Cartório Central", detail="The deed is ready")

    (alert,) = await list_items(member, "/alerts")

    expected_values = {"from": "Cartório Central", "detail": "The deed is ready", "readAt": None}
    assert alert.items() >= expected_values.items()


async def test_alerts_are_paged_newest_first(staff, member):
    for sender in "ABC":
        await create_alert(staff, member, sender=sender)

    first_page = (await member.get("/alerts", params={"limit": 2})).json()
    last_items = await list_items(member, "/alerts", cursor=first_page["nextCursor"])

    assert [alert["from"] for alert in first_page["items"] + last_items] == ["C", "B", "A"]


async def test_member_does_not_list_another_members_alerts(staff, member, other_member):
    await create_alert(staff, member)

    assert await list_items(other_member, "/alerts") == []


async def test_retried_request_creates_one_alert(staff, member):
    for _ in range(2):
        await create_alert(staff, member, headers={"Idempotency-Key": "key-1"})

    assert len(await list_items(member, "/alerts")) == 1


async def test_alert_for_deactivated_member_is_refused(staff, member, runtime):
    await update_row(runtime, Member, member.actor.id, active=False)

    assert get_refusal(await post_alert(staff, member)) == (409, "member_inactive")


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/alerts/{id}/collection"), ("DELETE", "/alerts/{id}")]
)
async def test_member_cannot_collect_or_withdraw_their_own_mail(staff, member, method, path):
    alert = await create_alert(staff, member, kind="mail")

    assert (await member.request(method, path.format(**alert))).status_code == 403


async def test_reading_again_keeps_the_first_read_time(staff, member, clock):
    alert = await create_alert(staff, member)
    await member.post(f"/alerts/{alert['id']}/read")
    clock.fixed_now += timedelta(minutes=5)

    response = await member.post(f"/alerts/{alert['id']}/read")

    assert response.json()["readAt"] == DEFAULT_NOW.isoformat()


async def test_mark_all_read_affects_only_the_caller(staff, member, other_member):
    for recipient in (member, member, other_member):
        await create_alert(staff, recipient)

    await member.post("/alerts/read")

    assert (await get_unread_counts(member))["alerts"] == 0
    assert (await get_unread_counts(other_member))["alerts"] == 1


async def test_reception_sees_reply_and_read_state(staff, member):
    alert = await create_alert(staff, member, kind="visitor")

    await member.post(f"/alerts/{alert['id']}/reply", json={"reply": "fiveMinutes"})

    (entry,) = await list_items(staff, "/alerts/today")
    assert (entry["memberName"], entry["reply"]) == ("Ana Souza", "fiveMinutes")
    assert entry["readAt"] == DEFAULT_NOW.isoformat()


@pytest.mark.parametrize(
    ("kind", "elapsed_minutes", "expected_status"),
    [("visitor", 59, 200), ("visitor", 60, 409), ("call", 0, 409)],
)
async def test_only_a_recent_visitor_alert_takes_a_reply(
    staff, member, clock, kind, elapsed_minutes, expected_status
):
    alert = await create_alert(staff, member, kind=kind)
    clock.fixed_now += timedelta(minutes=elapsed_minutes)

    response = await member.post(f"/alerts/{alert['id']}/reply", json={"reply": "onMyWay"})

    assert response.status_code == expected_status


async def test_todays_log_follows_the_office_date(staff, member, clock):
    for time_of_day, day_offset in [("23:59", -1), ("00:00", 0), ("23:30", 0)]:
        clock.fixed_now = build_timestamp(time_of_day, day_offset=day_offset)
        await create_alert(staff, member, sender=time_of_day)

    entries = await list_items(staff, "/alerts/today")

    assert [entry["from"] for entry in entries] == ["23:30", "00:00"]


async def test_withdrawn_alert_leaves_the_members_list(staff, member):
    alert = await create_alert(staff, member)

    response = await staff.delete(f"/alerts/{alert['id']}")

    assert response.json() == alert
    assert await list_items(member, "/alerts") == []

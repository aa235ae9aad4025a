import asyncio

import pytest

from tests.support.members import create_push_token
from tests.support.responses import count_statuses, get_refusal, list_items
from tests.support.time import build_timestamp


async def post_visitor(user, time_of_day="10:00", *, day_offset=0, **values):
    expected_at = build_timestamp(time_of_day, day_offset=day_offset).isoformat()
    body = {"name": "Paulo Lima", "expectedAt": expected_at, **values}
    return await user.post("/visitors", json=body)


@pytest.fixture
async def visitor_path(member):
    return f"/visitors/{(await post_visitor(member)).raise_for_status().json()['id']}"


async def test_member_lists_own_visitors_from_today_on(member, other_member, clock):
    for name, day_offset in [("Later", 5), ("Past", 0), ("Today", 1)]:
        await post_visitor(member, name=name, day_offset=day_offset)
    await post_visitor(other_member, day_offset=1)
    clock.fixed_now = build_timestamp("23:00", day_offset=1)

    assert [item["name"] for item in await list_items(member, "/visitors")] == ["Today", "Later"]


async def test_reception_lists_todays_visitors_in_time_order(staff, member, other_member):
    await post_visitor(member, "23:30")
    await post_visitor(member, "00:00", day_offset=1)
    await post_visitor(staff, "09:00", memberId=other_member.id)

    page = (await staff.get("/visitors/today")).json()

    assert [item["memberName"] for item in page["items"]] == ["Caio Reis", "Ana Souza"]
    assert page["pendingCount"] == 2


async def test_visit_on_a_past_date_is_refused(member):
    assert get_refusal(await post_visitor(member, "23:59", day_offset=-1)) == (422, "visit_in_past")


async def test_member_reschedules_a_visitor(member, visitor_path):
    expected_at = build_timestamp("15:30", day_offset=2).isoformat()

    response = await member.patch(visitor_path, json={"expectedAt": expected_at})

    assert response.json()["expectedAt"] == expected_at


async def test_removed_visitor_leaves_receptions_list(staff, member, visitor_path):
    await member.delete(visitor_path)

    assert await list_items(staff, "/visitors/today") == []


async def test_member_cannot_record_the_arrival_of_their_own_visitor(member, visitor_path):
    assert (await member.post(f"{visitor_path}/arrival")).status_code == 403


async def test_simultaneous_arrivals_send_one_visitor_alert(staff, member, visitor_path, fakes):
    await create_push_token(member)

    responses = await asyncio.gather(*(staff.post(f"{visitor_path}/arrival") for _ in range(4)))

    assert count_statuses(responses) == {200: 1, 409: 3}
    assert [alert["kind"] for alert in await list_items(member, "/alerts")] == ["visitor"]
    assert [push.title for push in fakes.push_sender.sent] == ["Paulo Lima is at reception"]


async def test_receptions_list_shows_the_members_reply(staff, member, visitor_path):
    await staff.post(f"{visitor_path}/arrival")
    (alert,) = await list_items(member, "/alerts")

    await member.post(f"/alerts/{alert['id']}/reply", json={"reply": "onMyWay"})

    page = (await staff.get("/visitors/today")).json()
    assert (page["items"][0]["reply"], page["pendingCount"]) == ("onMyWay", 0)


async def test_arrived_visitor_cannot_be_removed(staff, member, visitor_path):
    await staff.post(f"{visitor_path}/arrival")

    assert get_refusal(await member.delete(visitor_path)) == (409, "visitor_already_arrived")


async def test_withdrawing_the_alert_undoes_the_arrival(staff, member, visitor_path):
    await staff.post(f"{visitor_path}/arrival")
    (alert,) = await list_items(member, "/alerts")

    await staff.delete(f"/alerts/{alert['id']}")

    assert (await member.get(visitor_path)).json()["arrivedAt"] is None

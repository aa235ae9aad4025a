from datetime import timedelta

import pytest

from tests.support.front_desk import create_notice, get_unread_counts
from tests.support.members import create_user
from tests.support.responses import list_items
from tests.support.time import DEFAULT_NOW


async def test_members_list_notices_newest_first(staff, member):
    for title in "AB":
        await create_notice(staff, title=title)

    notices = await list_items(member, "/notices")

    assert [(item["title"], item["isUnread"]) for item in notices] == [("B", True), ("A", True)]


async def test_event_time_is_returned_in_office_time(staff):
    notice = await create_notice(staff, eventAt="2027-01-20T22:00:00Z")

    assert notice["eventAt"] == "2027-01-20T19:00:00-03:00"


async def test_edit_changes_only_the_given_fields(staff):
    notice = await create_notice(staff, eventAt="2027-01-20T22:00:00Z")
    changes = {"title": "Postponed", "eventAt": None}

    await staff.patch(f"/notices/{notice['id']}", json=changes)

    assert (await staff.get(f"/notices/{notice['id']}")).json() == notice | changes


async def test_withdrawn_notice_leaves_the_list_of_a_member_who_read_it(staff, member):
    notice = await create_notice(staff)
    await member.post(f"/notices/{notice['id']}/read")

    await staff.delete(f"/notices/{notice['id']}")

    assert await list_items(member, "/notices") == []


async def test_reading_affects_one_notice_of_one_member(staff, member, other_member):
    notice, _ = [await create_notice(staff) for _ in range(2)]

    response = await member.post(f"/notices/{notice['id']}/read")

    assert response.json()["isUnread"] is False
    assert (await get_unread_counts(member))["notices"] == 1
    assert (await get_unread_counts(other_member))["notices"] == 2


async def test_mark_all_read_clears_the_unread_count(staff, member):
    for _ in range(2):
        await create_notice(staff)

    await member.post("/notices/read")

    assert (await get_unread_counts(member))["notices"] == 0


async def test_notice_posted_before_a_member_joined_is_listed_as_read(app, staff):
    await create_notice(staff)
    new_member = await create_user(app, created_at=DEFAULT_NOW + timedelta(minutes=1))

    (notice,) = await list_items(new_member, "/notices")

    assert notice["isUnread"] is False


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
async def test_notice_counts_as_unread_for_30_days(app, staff, clock, age_days, expected_count):
    member = await create_user(app, created_at=DEFAULT_NOW - timedelta(days=90))
    clock.fixed_now = DEFAULT_NOW - timedelta(days=age_days)
    await create_notice(staff)
    clock.fixed_now = DEFAULT_NOW

    assert (await get_unread_counts(member))["notices"] == expected_count

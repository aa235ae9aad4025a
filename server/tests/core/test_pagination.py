import pytest

from tests.support.records import RecordFactory
from tests.support.responses import list_items


@pytest.mark.parametrize(
    ("kind", "path"),
    [
        ("alert", "/alerts"),
        ("alert", "/alerts/today"),
        ("block", "/room-blocks"),
        ("company", "/companies"),
        ("invoice", "/audit-log"),
        ("invoice", "/invoices"),
        ("item", "/items"),
        ("mail", "/alerts/mail"),
        ("message", "/messages"),
        ("notice", "/notices"),
        ("order", "/orders"),
        ("package", "/packages"),
        ("package", "/packages/all"),
        ("print_job", "/print-jobs"),
        ("room", "/rooms"),
        ("session", "/sessions"),
        ("visitor", "/visitors"),
        ("waitlist_entry", "/waitlist"),
    ],
)
async def test_cursor_returns_exactly_the_remaining_items(admin, member, kind, path):
    for _ in range(2):
        await RecordFactory(member, admin).create_record(kind)
    first_page = (await admin.get(path, params={"memberId": member.id, "limit": 1})).json()

    items = await list_items(admin, path, memberId=member.id, cursor=first_page["nextCursor"])

    assert first_page["items"] + items == await list_items(admin, path, memberId=member.id)

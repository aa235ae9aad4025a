"""The number of SQL statements of a list route does not depend on the length of the list."""

from sqlalchemy import event

from tests.support.checkins import check_in_at, create_closed_session
from tests.support.invoices import MONTH, create_charge
from tests.support.members import create_user
from tests.support.records import RecordFactory, post_record
from tests.support.reservations import create_reservation
from tests.support.time import build_timestamp

UNPAGED_LIST_FIELDS = {"/availability": "rooms", "/me/home": "latestAlerts", "/statement": "lines"}


def find_list_fields(app):
    """Return the response field that holds the list, by path."""
    return UNPAGED_LIST_FIELDS | {
        path: "items"
        for path, operations in app.openapi()["paths"].items()
        for parameter in operations.get("get", {}).get("parameters", ())
        if parameter["name"] == "cursor"
    }


async def extend_every_list(app, member, admin, room, *, index):
    factory = RecordFactory(member, admin)
    for create_record in (
        factory.create_invoice,
        factory.create_mail,
        factory.create_message,
        factory.create_notice,
        factory.create_order,
        factory.create_package,
        factory.create_print_job,
        factory.create_reservation,
        factory.create_waitlist_entry,
    ):
        await create_record()
    await create_reservation(member, room, day_offset=index + 1)
    await create_closed_session(member, f"08:{index}0", f"08:{index}5")
    expected_at = build_timestamp("15:00").isoformat()
    await post_record(member, "/visitors", name="Paulo", expectedAt=expected_at)
    new_member = await create_user(app, company_id=await factory.create_company())
    await check_in_at(new_member, f"08:{index}5")
    (await new_member.post("/me/delete-request")).raise_for_status()
    for user in (member, new_member):
        await create_charge(user, 500)


async def measure_lists(app, member, admin, room):
    """Return the statement counts and the list lengths, both by path."""
    statements, statement_counts, lengths = [], {}, {}

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    listener = (app.state.runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    event.listen(*listener)
    try:
        for path, field_name in find_list_fields(app).items():
            for user in (member, admin):
                statements.clear()
                response = await user.get(path.format(id=room.id), params={"month": MONTH})
                if response.status_code != 403:
                    break
            statement_counts[path] = len(statements)
            lengths[path] = len(response.raise_for_status().json()[field_name])
    finally:
        event.remove(*listener)
    return statement_counts, lengths


async def test_statement_counts_do_not_grow_with_list_length(app, member, admin, room):
    await extend_every_list(app, member, admin, room, index=0)
    short_counts, short_lengths = await measure_lists(app, member, admin, room)

    await extend_every_list(app, member, admin, room, index=1)
    long_counts, long_lengths = await measure_lists(app, member, admin, room)

    assert [path for path in long_lengths if long_lengths[path] <= short_lengths[path]] == []
    assert long_counts == short_counts

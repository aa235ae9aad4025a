from sqlalchemy import text

from mezanino.core.database import Base
from mezanino.core.runtime import open_transaction
from mezanino.members.models import Role
from tests.support.checkins import check_in_at
from tests.support.invoices import create_charge, create_invoice, pay_invoice
from tests.support.members import create_push_token, create_user
from tests.support.printing import list_stored_files
from tests.support.reservations import create_reservation
from tests.support.responses import get_refusal, list_items
from tests.support.time import build_timestamp


async def find_tables_containing(runtime, *values):
    table_names = set()
    async with open_transaction(runtime) as db_session:
        for name in Base.metadata.tables:
            rows = await db_session.scalars(text(f"SELECT lower(CAST(t AS text)) FROM {name} t"))
            if any(value.lower() in row for row in rows for value in values):
                table_names.add(name)
    return table_names


async def list_refused_kinds(admin, member):
    response = await admin.delete(f"/members/{member.id}")
    return [blocker["kind"] for blocker in response.json()["blockers"]]


async def test_request_lists_the_member_for_the_admin(admin, member):
    await member.post("/me/delete-request")

    assert [item["id"] for item in await list_items(admin, "/deletion-requests")] == [member.id]


async def test_repeated_request_alerts_each_admin_once(admin, staff, member, fakes):
    admin_token = await create_push_token(admin)
    await create_push_token(staff)

    await member.post("/me/delete-request")
    await member.post("/me/delete-request")

    assert [push.token for push in fakes.push_sender.sent] == [admin_token]
    assert [email.to for email in fakes.email_sender.sent] == [admin.email]


async def test_request_can_be_withdrawn(member):
    await member.post("/me/delete-request")

    assert (await member.delete("/me/delete-request")).json()["deletionRequested"] is False


async def test_refusal_lists_everything_that_is_unsettled(admin, member, room):
    await create_invoice(admin, member, 5000)
    await create_charge(member, 600)
    await create_reservation(member, room)
    await check_in_at(member, "09:00")

    assert await list_refused_kinds(admin, member) == [
        "unpaid_invoices",
        "uninvoiced_amount",
        "future_reservations",
        "open_session",
    ]


async def test_unused_credit_blocks_deletion(admin, member):
    await create_charge(member, -600)

    assert await list_refused_kinds(admin, member) == ["uninvoiced_credit"]


async def test_ended_reservation_blocks_deletion_before_its_job_runs(admin, member, room, clock):
    await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp("12:00")

    assert await list_refused_kinds(admin, member) == ["uninvoiced_amount"]


async def test_last_admin_cannot_be_deleted(admin):
    assert get_refusal(await admin.delete(f"/members/{admin.id}")) == (409, "last_admin")


async def test_admin_who_is_not_the_last_can_delete_their_own_account(admin, app):
    await create_user(app, role=Role.ADMIN)

    assert (await admin.delete(f"/members/{admin.id}")).status_code == 200


async def test_deletion_revokes_access(admin, member):
    await admin.delete(f"/members/{member.id}")

    assert (await member.get("/me")).status_code == 401


async def test_deletion_leaves_personal_data_only_in_invoices(admin, member_with_history, runtime):
    profile = (await member_with_history.get("/me")).json()
    personal_values = [profile[name] for name in ("id", "name", "email", "phone")]

    (await admin.delete(f"/members/{member_with_history.id}")).raise_for_status()

    assert await find_tables_containing(runtime, *personal_values) == {"invoices"}


async def test_deletion_leaves_no_file(admin, member_with_history, runtime):
    await admin.delete(f"/members/{member_with_history.id}")

    assert list_stored_files(runtime) == []


async def test_deletion_erases_the_stored_response_to_a_manual_charge(admin, member, runtime):
    body = {"memberId": member.id, "label": "Copies for Ana Souza", "amountCents": 300}
    await admin.post("/charges", json=body, headers={"Idempotency-Key": "1"})
    await pay_invoice(admin, await create_invoice(admin, member, month="2027-01"))

    await admin.delete(f"/members/{member.id}")

    assert await find_tables_containing(runtime, "Ana Souza") == {"invoices"}

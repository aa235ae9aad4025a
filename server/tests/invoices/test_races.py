import asyncio

from sqlalchemy import delete

from mezanino.core.runtime import open_transaction
from mezanino.invoices.issuing import LOCK_NUMBERING_STATEMENT
from mezanino.members.models import Member
from mezanino.office.context import open_context
from mezanino.reservations.jobs import complete_reservation_batch
from tests.support.invoice_invariants import assert_billing_invariants
from tests.support.invoices import (
    build_lines,
    close_month,
    create_charge,
    create_invoice,
    list_invoice_totals,
    patch_invoice,
    pay_invoice,
    post_invoice,
    void_invoice,
)
from tests.support.locks import start_until_blocked
from tests.support.members import create_user
from tests.support.reservations import create_reservation
from tests.support.responses import count_statuses
from tests.support.time import build_timestamp


async def test_simultaneous_month_closes_bill_once(admin, member, other_member):
    await create_charge(member, 100)
    await create_charge(other_member, 200)

    responses = await asyncio.gather(*(close_month(admin) for _ in range(6)))

    assert count_statuses(responses) == {201: 6}
    assert await list_invoice_totals(admin) == [100, 200]


async def test_simultaneous_invoices_for_one_member_bill_once(admin, member):
    await create_charge(member, 100)

    responses = await asyncio.gather(*(post_invoice(admin, member) for _ in range(6)))

    assert count_statuses(responses) == {201: 1, 422: 5}


async def test_more_simultaneous_invoices_than_connections_get_consecutive_numbers(
    app, admin, runtime
):
    users = [await create_user(app) for _ in range(runtime.settings.database_pool_size + 2)]

    invoices = await asyncio.gather(*(create_invoice(admin, user, 100) for user in users))

    expected_numbers = {f"2027-{index + 1:04}" for index in range(len(users))}
    assert {invoice["number"] for invoice in invoices} == expected_numbers


async def test_payment_against_void_has_one_winner(admin, member, runtime):
    invoice = await create_invoice(admin, member, 100)

    responses = await asyncio.gather(pay_invoice(admin, invoice), void_invoice(admin, invoice))

    assert count_statuses(responses) == {200: 1, 409: 1}
    await assert_billing_invariants(runtime)


async def test_month_close_against_create_edit_and_void_loses_no_cent(admin, member, runtime):
    for _ in range(5):
        invoice = await create_invoice(admin, member, 100)
        await create_charge(member, 7)

        responses = await asyncio.gather(
            close_month(admin),
            post_invoice(admin, member, 1000),
            patch_invoice(admin, invoice, lines=build_lines(120)),
            patch_invoice(admin, invoice, lines=build_lines(130)),
            void_invoice(admin, invoice),
        )

        assert max(count_statuses(responses)) < 500
        await assert_billing_invariants(runtime)


async def test_charge_committed_during_month_close_goes_on_the_next_invoice(
    admin, member, other_member, runtime
):
    await create_charge(member, 100)

    async with open_transaction(runtime) as db_session:
        await db_session.execute(LOCK_NUMBERING_STATEMENT)
        first_run = await start_until_blocked(db_session, close_month(admin))
        await create_charge(other_member, 200)

    assert (await first_run).json()["totalCents"] == 100
    assert (await close_month(admin, "2027-01")).json()["totalCents"] == 200


async def test_month_close_skips_a_member_who_is_being_deleted(
    admin, member, other_member, runtime
):
    await create_charge(member, 100)
    await create_charge(other_member, 200)

    async with open_transaction(runtime) as db_session:
        await db_session.execute(delete(Member).where(Member.id == other_member.id))
        billing_run = await start_until_blocked(db_session, close_month(admin))

    assert (await billing_run).json()["totalCents"] == 100


async def test_month_close_waits_for_a_running_completion_job(admin, member, room, runtime, clock):
    await create_reservation(member, room)
    clock.fixed_now = build_timestamp("12:00")

    async with open_context(runtime) as context:
        await complete_reservation_batch(context)
        billing_run = await start_until_blocked(context.db_session, close_month(admin, "2027-01"))

    assert (await billing_run).json()["totalCents"] == 9000

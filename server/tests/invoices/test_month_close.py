from datetime import date

import pytest

from mezanino.members.models import Member
from tests.support.checkins import check_in_at, create_flagged_session
from tests.support.database import update_row
from tests.support.invoices import (
    MONTH,
    close_month,
    create_charge,
    create_invoice,
    get_statement,
    list_invoice_totals,
)
from tests.support.members import create_push_token
from tests.support.orders import create_order, move_order
from tests.support.printing import create_print_job, move_print_job
from tests.support.reservations import create_reservation
from tests.support.responses import get_refusal, list_items
from tests.support.time import DEFAULT_NOW, build_timestamp


async def get_preview(admin, month=MONTH, **params):
    response = await admin.get("/billing-runs/preview", params={"month": month, **params})
    return response.raise_for_status().json()


@pytest.fixture
async def uncharged_january_cents(member, room, clock):
    """Leave a reservation and a session to jobs that have not run by February."""
    await create_reservation(member, room)
    await check_in_at(member, "18:00")
    clock.fixed_now = build_timestamp("09:00", day=date(2027, 2, 1))
    return 9000 + 4000


async def test_month_close_issues_one_invoice_for_each_member(admin, member, other_member):
    await create_charge(other_member, 400)
    await create_charge(member, 100)
    await create_charge(member, 200)
    await create_charge(member, 800, occurred_at=DEFAULT_NOW)

    billing_run = (await close_month(admin)).json()

    invoices = await list_items(admin, "/invoices")
    assert [(item["number"], item["memberName"], item["totalCents"]) for item in invoices] == [
        ("2027-0002", "Caio Reis", 400),
        ("2027-0001", "Ana Souza", 300),
    ]
    assert (billing_run["invoiceCount"], billing_run["totalCents"]) == (2, 700)


async def test_second_run_bills_only_the_later_charge(admin, member):
    await create_charge(member, 100)
    await close_month(admin)
    await create_charge(member, 20)

    await close_month(admin)

    assert await list_invoice_totals(member) == [20, 100]


@pytest.mark.parametrize(("credit_cents", "expected_totals"), [(-100, [500]), (-130, [470])])
async def test_total_of_zero_or_less_carries_forward(admin, member, credit_cents, expected_totals):
    await create_charge(member, 100)
    await create_charge(member, credit_cents)
    await create_charge(member, 500, occurred_at=DEFAULT_NOW)

    for month in ("2026-12", "2027-01"):
        await close_month(admin, month)

    assert await list_invoice_totals(member) == expected_totals


async def test_deactivated_member_is_billed(admin, member, runtime):
    await create_charge(member, 100)
    await update_row(runtime, Member, member.id, active=False)

    assert (await close_month(admin)).json()["invoiceCount"] == 1


async def test_total_other_than_the_previewed_one_issues_nothing(admin, member):
    await create_charge(member, 100)
    preview = await get_preview(admin)
    await create_charge(member, 20)

    response = await close_month(admin, expectedTotalCents=preview["totalCents"])

    assert get_refusal(response) == (409, "total_changed")
    assert await list_invoice_totals(member) == []


async def test_only_invoiced_members_get_one_push(admin, member, other_member, fakes):
    token = await create_push_token(member)
    await create_push_token(other_member)
    await create_charge(member, 100)

    for _ in range(2):
        await close_month(admin)

    assert [push.token for push in fakes.push_sender.sent] == [token]


async def test_coffee_delivered_at_22_on_the_last_day_is_in_that_month(admin, member, clock):
    clock.fixed_now = build_timestamp("22:00", day=date(2027, 1, 31))
    await move_order(admin, await create_order(member, qty=1), "delivered")
    clock.fixed_now = build_timestamp("09:00", day=date(2027, 2, 1))

    await close_month(admin, "2027-01")

    assert (await get_statement(member, "2027-01"))["totalCents"] == 600
    assert await list_invoice_totals(member) == [600]


async def test_month_close_includes_the_charges_of_late_jobs(admin, uncharged_january_cents):
    assert (await close_month(admin, "2027-01")).json()["totalCents"] == uncharged_january_cents


async def test_preview_includes_the_charges_of_late_jobs(admin, uncharged_january_cents):
    assert (await get_preview(admin, "2027-01"))["totalCents"] == uncharged_january_cents


async def test_invoice_includes_the_charges_of_late_jobs(admin, member, uncharged_january_cents):
    invoice = await create_invoice(admin, member, month="2027-01")

    assert invoice["totalCents"] == uncharged_january_cents


async def test_preview_totals_cover_all_pages_without_carried_credits(admin, member, other_member):
    await create_charge(member, -50)
    await create_charge(other_member, 400)

    first_page = await get_preview(admin, limit=1)
    second_page = await get_preview(admin, cursor=first_page["nextCursor"])

    assert (first_page["invoiceCount"], first_page["totalCents"]) == (1, 400)
    assert [item["totalCents"] for item in first_page["items"] + second_page["items"]] == [-50, 400]


async def test_preview_warns_of_flagged_sessions_and_uncollected_prints(admin, member):
    await move_print_job(admin, await create_print_job(member), "printing", "ready")
    await create_flagged_session(member)

    preview = await get_preview(admin, "2027-01")

    for counts in (preview, preview["items"][0]):
        assert (counts["flaggedSessionCount"], counts["uncollectedPrintCount"]) == (1, 1)


async def test_preview_names_the_last_run_that_issued_invoices(admin, member, clock):
    await create_charge(member, 100)
    billing_run = (await close_month(admin)).json()
    clock.fixed_now = build_timestamp("12:00")
    await close_month(admin)

    assert (await get_preview(admin))["lastRun"] == billing_run

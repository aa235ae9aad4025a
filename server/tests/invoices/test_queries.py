import asyncio

import pytest

from mezanino.invoices.jobs import notify_overdue_invoices
from mezanino.members.models import Member
from tests.support.database import update_row
from tests.support.invoices import (
    MONTH,
    PAST_DUE_DATE,
    create_invoice,
    list_invoice_totals,
    parse_csv_rows,
    patch_invoice,
    pay_invoice,
    put_slip,
    void_invoice,
)
from tests.support.members import create_push_token
from tests.support.responses import list_items
from tests.support.time import build_timestamp


def count_overdue_pushes(fakes):
    return [push.title for push in fakes.push_sender.sent].count("Invoice overdue")


@pytest.fixture
async def invoices_in_every_state(admin, member, other_member):
    await put_slip(admin, await create_invoice(admin, member, 100))
    await create_invoice(admin, member, 200, month="2026-11", dueDate=PAST_DUE_DATE)
    await pay_invoice(admin, await create_invoice(admin, member, 300, dueDate=PAST_DUE_DATE))
    await void_invoice(admin, await create_invoice(admin, member, 400, dueDate=PAST_DUE_DATE))
    await create_invoice(admin, other_member, 500, dueDate=PAST_DUE_DATE)


@pytest.mark.parametrize(
    ("time_of_day", "day_offset", "expected_state", "expected_overdue_cents"),
    [("22:00", 0, "open", 0), ("23:59", 0, "open", 0), ("00:00", 1, "overdue", 100)],
)
async def test_invoice_is_overdue_after_its_due_date_in_office_time(
    admin, member, clock, time_of_day, day_offset, expected_state, expected_overdue_cents
):
    await create_invoice(admin, member, 100, dueDate="2027-01-12")
    clock.fixed_now = build_timestamp(time_of_day, day_offset=day_offset)

    page = (await member.get("/invoices", params={"state": expected_state})).json()

    assert [item["state"] for item in page["items"]] == [expected_state]
    assert page["overdueTotalCents"] == expected_overdue_cents


@pytest.mark.usefixtures("invoices_in_every_state")
@pytest.mark.parametrize(
    ("params", "expected_totals"),
    [
        ({"state": "open"}, [100]),
        ({"state": "overdue"}, [200, 500]),
        ({"state": "paid"}, [300]),
        ({"month": "2026-11"}, [200]),
        ({"awaitingSlip": True}, [200, 500]),
        ({"q": "RÉIS"}, [500]),
        ({"q": "0004"}, [400]),
    ],
)
async def test_list_applies_filter(admin, params, expected_totals):
    assert await list_invoice_totals(admin, **params) == expected_totals


@pytest.mark.usefixtures("invoices_in_every_state")
async def test_overdue_total_covers_all_pages(admin):
    page = (await admin.get("/invoices", params={"state": "overdue", "limit": 1})).json()

    assert (page["overdueTotalCents"], page["overdueCount"]) == (700, 2)
    assert await list_invoice_totals(admin, state="overdue", cursor=page["nextCursor"]) == [200]


@pytest.mark.usefixtures("invoices_in_every_state")
async def test_member_lists_only_their_own_invoices(member):
    page = (await member.get("/invoices")).json()

    assert [item["totalCents"] for item in page["items"]] == [400, 300, 200, 100]
    assert page["overdueTotalCents"] == 200
    assert await list_items(member, "/invoices", q="Caio") == []


@pytest.mark.usefixtures("invoices_in_every_state")
async def test_concurrent_jobs_push_once_for_the_one_overdue_invoice(member, runtime, fakes):
    await create_push_token(member)

    await asyncio.gather(*(notify_overdue_invoices(runtime) for _ in range(3)))

    assert count_overdue_pushes(fakes) == 1


async def test_extended_invoice_is_pushed_when_it_is_overdue_again(admin, member, runtime, fakes):
    await create_push_token(member)
    invoice = await create_invoice(admin, member, 100, dueDate=PAST_DUE_DATE)
    await notify_overdue_invoices(runtime)
    await patch_invoice(admin, invoice, dueDate="2027-01-13")
    fakes.clock.fixed_now = build_timestamp("09:00", day_offset=2)

    await notify_overdue_invoices(runtime)

    assert count_overdue_pushes(fakes) == 2


async def test_export_lists_the_months_invoices_with_void_totals_apart(admin, member, runtime):
    await update_row(runtime, Member, member.id, name="=Ana", tax_id="00000012360")
    await pay_invoice(admin, await create_invoice(admin, member, 123456))
    await create_invoice(admin, member, 100, month="2026-11")
    await void_invoice(admin, await create_invoice(admin, member, 500))

    response = await admin.get("/invoices/export", params={"month": MONTH})

    shared_cells = ["'=Ana", "'=Ana", "000.000.123-60", "12/01/2027", "15/01/2027"]
    assert parse_csv_rows(response)[1:] == [
        ["2027-0001", *shared_cells, "Paid", "12/01/2027", "1234,56", ""],
        ["2027-0003", *shared_cells, "Void", "", "", "5,00"],
    ]


@pytest.mark.parametrize(
    ("params", "expected_lines"),
    [
        ({}, [{"kind": "manual", "refId": None, "label": "Locker", "amountCents": 100}]),
        ({"includeLines": False}, None),
    ],
)
async def test_list_includes_lines_by_default(admin, member, params, expected_lines):
    await create_invoice(admin, member, 100)

    (invoice,) = (await member.get("/invoices", params=params)).json()["items"]

    assert invoice["lines"] == expected_lines

import csv
from datetime import date
from io import StringIO

from dev.sample.slips import build_slip_line
from mezanino.charges.models import Charge, ChargeKind
from tests.support.database import insert_row
from tests.support.responses import list_items
from tests.support.time import build_timestamp

MONTH = "2026-12"
DUE_DATE = "2027-01-15"
PAST_DUE_DATE = "2027-01-11"
SLIP_PDF = b"%PDF-1.7 slip"


async def create_charge(user, amount_cents, **values):
    """Insert a charge, by default in MONTH."""
    defaults = {
        "member_id": user.actor.id,
        "kind": ChargeKind.MANUAL,
        "description": "Scanning",
        "amount_cents": amount_cents,
        "occurred_at": build_timestamp("10:00", day=date(2026, 12, 10)),
    }
    return await insert_row(user.runtime, Charge(**defaults | values))


def build_lines(*amounts):
    return [{"label": "Locker", "amountCents": amount_cents} for amount_cents in amounts]


async def post_invoice(admin, member, *amounts, headers=None, **values):
    body = {"memberId": member.id, "month": MONTH, "dueDate": DUE_DATE}
    body |= {"lines": build_lines(*amounts), **values}
    return await admin.post("/invoices", json=body, headers=headers)


async def create_invoice(admin, member, *amounts, **values):
    return (await post_invoice(admin, member, *amounts, **values)).raise_for_status().json()


async def get_invoice(user, invoice):
    return (await user.get(f"/invoices/{invoice['id']}")).raise_for_status().json()


async def patch_invoice(admin, invoice, **values):
    return await admin.patch(f"/invoices/{invoice['id']}", json=values)


async def void_invoice(admin, invoice):
    return await admin.delete(f"/invoices/{invoice['id']}")


async def pay_invoice(admin, invoice, **values):
    return await admin.post(f"/invoices/{invoice['id']}/payment", json=values or None)


async def reverse_payment(admin, invoice):
    return await admin.delete(f"/invoices/{invoice['id']}/payment")


async def close_month(admin, month=MONTH, **values):
    return await admin.post("/billing-runs", json={"month": month, "dueDate": DUE_DATE, **values})


async def put_slip(admin, invoice, *, amount_cents=None, content=SLIP_PDF, **values):
    slip_line = build_slip_line(
        amount_cents=invoice["totalCents"] if amount_cents is None else amount_cents,
        due_date=date.fromisoformat(invoice["dueDate"]),
    )
    return await admin.put(
        f"/invoices/{invoice['id']}/slip",
        data={"slipBarcode": slip_line, **values},
        files={"file": ("slip.pdf", content)},
    )


async def download_slip(user, invoice):
    return await user.get(f"/invoices/{invoice['id']}/slip")


async def list_invoice_totals(user, **params):
    return sorted(item["totalCents"] for item in await list_items(user, "/invoices", **params))


async def get_statement(user, month=MONTH, **params):
    response = await user.get("/statement", params={"month": month, **params})
    return response.raise_for_status().json()


def parse_csv_rows(response):
    return list(csv.reader(StringIO(response.content.decode("utf-8-sig")), delimiter=";"))

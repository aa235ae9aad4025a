"""A request that succeeds, for each operation that needs a secret or a record in one state.

An admin sends them. `<name>` stands for a value that `create_records` returns.
"""

from dataclasses import dataclass, field

from dev.sample.slips import build_slip_line
from system_tests.support.accepted_values import MEMBER_CSV, replace_leaves
from system_tests.support.deployment import get_credentials
from tests.support.accounts import extract_link_token
from tests.support.invoices import MONTH, SLIP_PDF, build_lines
from tests.support.members import PASSWORD, sign_in
from tests.support.printing import PNG_CONTENT, create_print_job
from tests.support.records import post_record
from tests.support.reservations import build_interval
from tests.support.time import TODAY, build_timestamp

NOW = build_timestamp("10:10")
ADMIN_EMAIL, ADMIN_PASSWORD = get_credentials("admin")
PRICE_CENTS = 9000
MEMBER = {"memberId": "<member>"}
BLOCKED_INTERVAL = build_interval("16:00", "17:00")
CORRECTION = {"outAt": build_timestamp("19:00", day_offset=-1).isoformat()}
INVOICE = {"month": MONTH, "dueDate": str(TODAY), "lines": build_lines(PRICE_CENTS)}
SLIP = {"slipBarcode": build_slip_line(amount_cents=PRICE_CENTS, due_date=TODAY)}


@dataclass(frozen=True)
class ValidRequest:
    id: str | None = None
    query: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)


def build_series(start, end):
    occurrences = [
        {"start": build_timestamp(start, day_offset=offset).isoformat()}
        | {"priceCents": PRICE_CENTS, "packageId": None}
        for offset in (0, 7)
    ]
    return build_interval(start, end) | {"weekCount": 2, "expectedOccurrences": occurrences}


VALID_REQUESTS = {
    "POST /auth/login": ValidRequest(body={"email": ADMIN_EMAIL, "password": ADMIN_PASSWORD}),
    "POST /auth/refresh": ValidRequest(body={"refreshToken": "<refresh_token>"}),
    "POST /auth/reset/confirm": ValidRequest(body={"token": "<link_token>", "password": PASSWORD}),
    "POST /me/password": ValidRequest(
        body={"currentPassword": ADMIN_PASSWORD, "newPassword": PASSWORD}
    ),
    "GET /calendar.ics": ValidRequest(query={"token": "<feed_token>"}),
    "POST /members/import": ValidRequest(body={"file": MEMBER_CSV}),
    "POST /members/{id}/invitation": ValidRequest("<member>"),
    "DELETE /members/{id}": ValidRequest("<settled_member>"),
    "DELETE /companies/{id}": ValidRequest("<company>"),
    "DELETE /packages/{id}": ValidRequest("<package>"),
    "DELETE /rooms/{id}": ValidRequest("<unused_room>"),
    "DELETE /room-blocks/{id}": ValidRequest("<block>"),
    "POST /reservation-series": ValidRequest(
        body=MEMBER | {"roomId": "<room>"} | build_series("18:00", "19:00")
    ),
    "PATCH /reservations/{id}": ValidRequest("<occurrence>", body=build_interval("14:00", "15:30")),
    "DELETE /reservations/{id}": ValidRequest("<occurrence>"),
    "GET /reservations/{id}/following": ValidRequest("<occurrence>"),
    "DELETE /reservations/{id}/following": ValidRequest(
        "<occurrence>", query={"expectedLateCount": 0}
    ),
    "POST /waitlist": ValidRequest(body=MEMBER | {"roomId": "<room>"} | BLOCKED_INTERVAL),
    "DELETE /waitlist/{id}": ValidRequest("<waitlist_entry>"),
    "POST /sessions/checkout": ValidRequest(body=MEMBER),
    "PATCH /sessions/{id}": ValidRequest("<flagged_session>", body=CORRECTION),
    "GET /sessions/{id}/quote": ValidRequest("<flagged_session>", query=CORRECTION),
    "POST /sessions/{id}/accept": ValidRequest("<flagged_session>"),
    "POST /orders": ValidRequest(body={"lines": [{"itemId": "<item>", "qty": 1}]}),
    "PATCH /orders/{id}": ValidRequest("<order>", body={"state": "delivered"}),
    "PATCH /print-jobs/{id}": ValidRequest("<print_job>", body={"state": "ready"}),
    "GET /print-jobs/{id}/file": ValidRequest("<print_job>"),
    "POST /alerts/mail": ValidRequest(body=MEMBER | {"from": "Correios", "file": PNG_CONTENT}),
    "GET /alerts/{id}/photo": ValidRequest("<mail>"),
    "POST /alerts/{id}/collection": ValidRequest("<mail>"),
    "POST /alerts/{id}/reply": ValidRequest("<visitor_alert>", body={"reply": "onMyWay"}),
    "POST /charges": ValidRequest(body=MEMBER | {"label": "Scanning", "amountCents": 500}),
    "POST /invoices": ValidRequest(body=MEMBER | INVOICE),
    "PATCH /invoices/{id}": ValidRequest("<invoice>", body={"lines": build_lines(100)}),
    "DELETE /invoices/{id}": ValidRequest("<invoice>"),
    "POST /invoices/{id}/payment": ValidRequest("<invoice>", body={"paidOn": str(TODAY)}),
    "GET /invoices/{id}/slip": ValidRequest("<invoice>"),
    "PUT /invoices/{id}/slip": ValidRequest("<invoice>", body=SLIP | {"file": SLIP_PDF}),
}


async def create_accounts(admin):
    member = {"name": "Iara", "role": "member"}
    settled_id = await post_record(admin, "/members", **member, email="settled@example.com")
    member_id = await post_record(admin, "/members", **member, email="invited@example.com")
    invitation = (await admin.get("/dev/emails")).json()["items"][-1]
    return {
        "member": member_id,
        "settled_member": settled_id,
        "company": await post_record(admin, "/companies", name="Sem Membros"),
        "package": await post_record(
            admin, "/packages", memberId=settled_id, totalMinutes=60, validUntil=str(TODAY)
        ),
        "link_token": extract_link_token(invitation["body"]),
        "feed_token": extract_link_token((await admin.put("/me/calendar-feed")).json()["url"]),
        "refresh_token": (await sign_in(admin, ADMIN_EMAIL, ADMIN_PASSWORD)).json()["refreshToken"],
    }


async def create_room_records(admin, member):
    room = {"type": "meeting", "capacity": 8, "hourlyPrice": PRICE_CENTS}
    room_id = await post_record(admin, "/rooms", **room, name="Pequi")
    series = member | {"roomId": room_id} | build_series("14:00", "15:00")
    response = (await admin.post("/reservation-series", json=series)).raise_for_status()
    return {
        "room": room_id,
        "unused_room": await post_record(admin, "/rooms", **room, name="Buriti"),
        "occurrence": response.json()["reservations"][0]["id"],
        "block": await post_record(admin, "/room-blocks", roomId=room_id, **BLOCKED_INTERVAL),
        "waitlist_entry": await post_record(admin, "/waitlist", roomId=room_id, **BLOCKED_INTERVAL),
    }


async def create_sessions(admin, member):
    """Check in yesterday and again now, which closes and flags the first session."""
    session_ids = []
    for now in (build_timestamp("18:00", day_offset=-1), NOW):
        await admin.put("/dev/clock", json={"now": now.isoformat()})
        session_ids.append(await post_record(admin, "/sessions/checkin", **member))
    return {"flagged_session": session_ids[0]}


async def create_reception_records(admin, member):
    item_id = await post_record(admin, "/items", name="Mate", priceCents=500)
    alert = member | {"from": "Paulo"}
    mail = await admin.post("/alerts/mail", data=alert, files={"file": PNG_CONTENT})
    return {
        "item": item_id,
        "order": await post_record(admin, "/orders", lines=[{"itemId": item_id, "qty": 1}]),
        "print_job": (await create_print_job(admin))["id"],
        "mail": mail.raise_for_status().json()["id"],
        "visitor_alert": await post_record(admin, "/alerts", **alert, kind="visitor"),
    }


async def create_invoice(admin, member):
    invoice_id = await post_record(admin, "/invoices", **member, **INVOICE)
    response = await admin.put(f"/invoices/{invoice_id}/slip", data=SLIP, files={"file": SLIP_PDF})
    return {"invoice": response.raise_for_status().json()["id"]}


async def create_records(admin):
    values = await create_accounts(admin)
    for create in (create_room_records, create_sessions, create_reception_records, create_invoice):
        values |= await create(admin, {"memberId": values["member"]})
    return values


async def prepare_valid_requests(admin):
    """Create the records, and return VALID_REQUESTS with every `<name>` replaced."""
    values = {f"<{name}>": value for name, value in (await create_records(admin)).items()}
    return {
        label: ValidRequest(**replace_leaves(vars(request), lambda _, leaf: values.get(leaf, leaf)))
        for label, request in VALID_REQUESTS.items()
    }

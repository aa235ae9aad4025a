from uuid import uuid4

import pytest

from tests.support.members import create_push_token, create_user
from tests.support.records import RecordFactory


async def add_idempotency_key(request):
    request.headers["Idempotency-Key"] = uuid4().hex


@pytest.fixture
async def member_with_history(app, admin, anonymous):
    """A member with a record of every kind, and nothing left to settle."""
    member = await create_user(app, name="Zuleica Quaresma", phone="(11) 98765-4321")
    admin.event_hooks["request"].append(add_idempotency_key)
    factory = RecordFactory(member, admin)
    await create_push_token(member)
    await anonymous.post("/auth/reset", json={"email": member.email})
    await member.put("/me/calendar-feed")
    await member.post(f"/notices/{await factory.create_notice()}/read")
    await member.delete(f"/reservations/{await factory.create_reservation()}/following")
    for kind in (
        "alert",
        "mail",
        "message",
        "order",
        "package",
        "print_job",
        "visitor",
        "waitlist_entry",
        "session",
    ):
        await factory.create_record(kind)
    await admin.post(f"/invoices/{await factory.create_invoice()}/payment")
    await member.post("/me/delete-request")
    return member

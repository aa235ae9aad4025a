import asyncio

import pytest

from mezanino.core.idempotency import CLAIM_STATEMENT
from mezanino.notifications.service import NO_BADGE, Push, build_devices_statement, enqueue_pushes
from mezanino.office.context import open_context
from mezanino.privacy.requests import DELETION_REQUESTED
from tests.support.locks import start_until_blocked
from tests.support.members import create_push_token
from tests.support.time import DEFAULT_NOW

LOCK_TIMEOUT_SECONDS = 10


@pytest.mark.parametrize(
    ("method", "body"), [("DELETE", None), ("PATCH", {"email": "new@example.com"})]
)
async def test_account_change_does_not_wait_for_the_members_idempotency_claim(
    admin, member, runtime, method, body
):
    """The claiming request locks the member next, so waiting for it would deadlock."""
    member_id = member.actor.id
    claim = {"route": "/orders", "key": "1", "request_hash": "", "created_at": DEFAULT_NOW}

    async with runtime.engine.connect() as connection:
        await connection.execute(CLAIM_STATEMENT, claim | {"caller_id": member_id})
        async with asyncio.timeout(LOCK_TIMEOUT_SECONDS):
            response = await admin.request(method, f"/members/{member_id}", json=body)

    assert response.status_code == 200


async def test_deletion_does_not_deadlock_with_a_push_being_enqueued(admin, member, runtime):
    member_id = member.actor.id
    await create_push_token(member)
    push = Push(member_id=member_id, template=DELETION_REQUESTED, link="/")
    devices_statement = build_devices_statement(preference=None, badge=NO_BADGE)

    async with open_context(runtime) as context:
        await context.db_session.execute(devices_statement, {"member_ids": [member_id]})
        request = admin.delete(f"/members/{member_id}")
        deletion = await start_until_blocked(context.db_session, request)
        await enqueue_pushes(context, [push])

    assert (await deletion).status_code == 200

import asyncio

import pytest

from mezanino.auth.accounts import update_account
from mezanino.members.errors import LastAdminError
from mezanino.members.models import Member, Role
from mezanino.members.schemas import MemberUpdate
from mezanino.office.context import open_context
from tests.support.accounts import invite_member, list_audit_descriptions
from tests.support.database import fetch_rows
from tests.support.members import create_member, create_user, sign_in
from tests.support.responses import get_refusal

ADMIN_REMOVALS = [{"role": "staff"}, {"active": False}]


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"role": "staff"}, 401),
        ({"active": False}, 401),
        ({"email": "new@example.com"}, 401),
        ({"name": "Ana Lima", "role": "member", "active": True}, 200),
    ],
)
async def test_only_an_access_change_signs_the_member_out(admin, member, changes, expected_status):
    await admin.patch(f"/members/{member.id}", json=changes)

    assert (await member.get("/me")).status_code == expected_status


async def test_reactivated_member_signs_in_with_the_same_password(admin, member, anonymous):
    await admin.patch(f"/members/{member.id}", json={"active": False})
    assert (await sign_in(anonymous, member.email)).status_code == 401

    await admin.patch(f"/members/{member.id}", json={"active": True})

    assert (await sign_in(anonymous, member.email)).status_code == 200


async def test_role_change_is_audited(admin, member, runtime):
    await admin.patch(f"/members/{member.id}", json={"role": "staff"})

    assert await list_audit_descriptions(runtime) == ["Changed the role from member to reception"]


async def test_email_cannot_change_to_that_of_another_member(admin, member, other_member):
    response = await admin.patch(f"/members/{member.id}", json={"email": other_member.email})

    assert get_refusal(response) == (409, "email_taken")


@pytest.mark.parametrize("changes", ADMIN_REMOVALS)
async def test_last_admin_who_can_sign_in_cannot_be_removed(admin, runtime, changes):
    await invite_member(admin, role="admin")
    await create_member(runtime, role=Role.ADMIN, active=False)

    response = await admin.patch(f"/members/{admin.id}", json=changes)

    assert get_refusal(response) == (409, "last_admin")


@pytest.mark.parametrize("changes", ADMIN_REMOVALS)
async def test_two_admins_removing_each_other_at_once_leave_one(admin, app, runtime, changes):
    other_admin = await create_user(app, role=Role.ADMIN)
    barrier = asyncio.Barrier(2)

    async def remove_admin(actor, target):
        async with open_context(runtime) as context:
            await barrier.wait()
            update = MemberUpdate(**changes)
            await update_account(context, actor=actor, member_id=target.id, update=update)

    results = await asyncio.gather(
        remove_admin(admin.actor, other_admin.actor),
        remove_admin(other_admin.actor, admin.actor),
        return_exceptions=True,
    )

    assert {type(result) for result in results} == {type(None), LastAdminError}
    assert len(await fetch_rows(runtime, Member, role=Role.ADMIN, active=True)) == 1

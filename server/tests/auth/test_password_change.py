from mezanino.auth.rate_limit import MAX_ATTEMPT_COUNT
from tests.support.members import PASSWORD, build_auth_headers, sign_in
from tests.support.responses import get_refusal

NEW_PASSWORD = "uma senha bem nova"


async def change_password(user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await user.post("/me/password", json=body)


async def test_only_the_new_password_signs_in(member, anonymous):
    await change_password(member)

    assert (await sign_in(anonymous, member.email, PASSWORD)).status_code == 401
    assert (await sign_in(anonymous, member.email, NEW_PASSWORD)).status_code == 200


async def test_password_change_signs_out_only_the_other_devices(member, anonymous):
    access_token = (await sign_in(anonymous, member.email)).json()["accessToken"]

    await change_password(member)

    assert (await anonymous.get("/me", headers=build_auth_headers(access_token))).status_code == 401
    assert (await member.get("/me")).status_code == 200


async def test_wrong_current_password_is_refused(member):
    assert get_refusal(await change_password(member, "wrong")) == (422, "wrong_current_password")


async def test_password_change_is_rate_limited(member):
    for _ in range(MAX_ATTEMPT_COUNT):
        await change_password(member, "wrong")

    assert get_refusal(await change_password(member)) == (429, "rate_limited")

import asyncio
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from mezanino.auth.models import AuthSession
from mezanino.auth.passwords import hash_password, verify_password
from mezanino.auth.rate_limit import MAX_ATTEMPT_COUNT
from tests.support.database import fetch_rows
from tests.support.members import build_auth_headers, create_member, sign_in
from tests.support.responses import get_refusal

EMAIL = "ana@example.com"


@pytest.fixture(autouse=True)
async def account(runtime):
    return await create_member(runtime, email=EMAIL)


@pytest.fixture
async def tokens(anonymous):
    return (await sign_in(anonymous, EMAIL)).json()


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_profile(client, access_token):
    return await client.get("/me", headers=build_auth_headers(access_token))


async def exhaust_attempts(client):
    for _ in range(MAX_ATTEMPT_COUNT):
        await sign_in(client, EMAIL, "wrong password")


async def test_access_token_identifies_the_member(anonymous, tokens):
    assert (await get_profile(anonymous, tokens["accessToken"])).json()["email"] == EMAIL


async def test_email_is_trimmed_and_case_insensitive(anonymous):
    assert (await sign_in(anonymous, "  Ana@Example.COM ")).status_code == 200


async def test_wrong_password_and_unknown_email_get_the_same_response(anonymous):
    wrong_password = await sign_in(anonymous, EMAIL, "wrong password")
    unknown_email = await sign_in(anonymous, "nobody@example.com")

    assert get_refusal(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_deactivated_member_cannot_sign_in(anonymous, runtime):
    member = await create_member(runtime, active=False)

    assert (await sign_in(anonymous, member.email)).status_code == 401


async def test_password_is_not_truncated_at_72_bytes(runtime):
    password_hash = await hash_password(runtime.settings, "a" * 72 + "x")

    assert not await verify_password(runtime.settings, "a" * 72 + "y", password_hash)


async def test_sign_in_is_rate_limited_after_repeated_failures(anonymous):
    await exhaust_attempts(anonymous)

    assert get_refusal(await sign_in(anonymous, EMAIL)) == (429, "rate_limited")


async def test_rate_limit_ends_after_its_window(anonymous, clock):
    await exhaust_attempts(anonymous)
    clock.fixed_now += timedelta(minutes=15)

    assert (await sign_in(anonymous, EMAIL)).status_code == 200


async def test_rate_limit_does_not_apply_to_another_email(anonymous, other_member):
    await exhaust_attempts(anonymous)

    assert (await sign_in(anonymous, other_member.email)).status_code == 200


async def test_rate_limit_does_not_apply_to_another_client_address(anonymous, app):
    await exhaust_attempts(anonymous)
    transport = ASGITransport(app, client=("127.0.0.2", 1))

    response = await sign_in(AsyncClient(transport=transport, base_url="http://test"), EMAIL)

    assert response.status_code == 200


async def test_access_token_expires_by_the_injected_clock(anonymous, tokens, clock):
    clock.fixed_now += timedelta(minutes=15)

    assert (await get_profile(anonymous, tokens["accessToken"])).status_code == 401


async def test_refresh_token_is_not_an_access_token(anonymous, tokens):
    assert (await get_profile(anonymous, tokens["refreshToken"])).status_code == 401


async def test_refresh_repeated_after_a_lost_response_returns_the_same_token(anonymous, tokens):
    lost_response = await refresh_tokens(anonymous, tokens)

    response = await refresh_tokens(anonymous, tokens)

    assert response.json()["refreshToken"] == lost_response.json()["refreshToken"]


async def test_five_simultaneous_refreshes_keep_the_member_signed_in(anonymous, tokens):
    responses = await asyncio.gather(*(refresh_tokens(anonymous, tokens) for _ in range(5)))

    assert len({response.json()["refreshToken"] for response in responses}) == 1
    assert (await refresh_tokens(anonymous, responses[0].json())).status_code == 200


async def test_refresh_token_ends_once_its_successor_is_used(anonymous, tokens):
    successor = (await refresh_tokens(anonymous, tokens)).json()
    await refresh_tokens(anonymous, successor)

    assert (await refresh_tokens(anonymous, tokens)).status_code == 401


async def test_refresh_token_expires_after_60_idle_days(anonymous, tokens, clock):
    clock.fixed_now += timedelta(days=60)

    assert (await refresh_tokens(anonymous, tokens)).status_code == 401


async def test_refresh_token_is_stored_hashed(runtime, tokens):
    (auth_session,) = await fetch_rows(runtime, AuthSession)

    assert tokens["refreshToken"] not in vars(auth_session).values()


async def test_sign_out_revokes_both_tokens(anonymous, tokens):
    await anonymous.post("/auth/logout", headers=build_auth_headers(tokens["accessToken"]))

    assert (await get_profile(anonymous, tokens["accessToken"])).status_code == 401
    assert (await refresh_tokens(anonymous, tokens)).status_code == 401

import asyncio
import re
from datetime import timedelta

import pytest

from tests.support.accounts import extract_link_token
from tests.support.members import sign_in
from tests.support.responses import count_statuses, get_refusal

NEW_PASSWORD = "uma senha bem nova"


async def request_reset(client, email):
    return await client.post("/auth/reset", json={"email": email})


async def confirm_reset(client, token):
    return await client.post("/auth/reset/confirm", json={"token": token, "password": NEW_PASSWORD})


@pytest.fixture
async def link(anonymous, member, fakes):
    await request_reset(anonymous, member.email)
    return re.search(r"http\S+", fakes.email_sender.sent[-1].body).group()


@pytest.fixture
def token(link):
    return extract_link_token(link)


async def test_reset_sets_the_new_password(anonymous, member, token):
    await confirm_reset(anonymous, token)

    assert (await sign_in(anonymous, member.email, NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_existing_sign_ins(anonymous, member, token):
    await confirm_reset(anonymous, token)

    assert (await member.get("/me")).status_code == 401


async def test_token_works_once_under_concurrent_use(anonymous, token):
    responses = await asyncio.gather(*(confirm_reset(anonymous, token) for _ in range(3)))

    assert count_statuses(responses) == {204: 1, 422: 2}


async def test_token_expires_after_one_hour(anonymous, token, clock):
    clock.fixed_now += timedelta(hours=1)

    assert get_refusal(await confirm_reset(anonymous, token)) == (422, "invalid_password_token")


async def test_unknown_email_is_accepted_and_gets_no_email(anonymous, fakes):
    response = await request_reset(anonymous, "nobody@example.com")

    assert (response.status_code, fakes.email_sender.sent) == (204, [])


async def test_reset_requests_are_rate_limited(anonymous):
    responses = [await request_reset(anonymous, "nobody@example.com") for _ in range(6)]

    assert count_statuses(responses) == {204: 5, 429: 1}


async def test_opening_the_page_does_not_use_the_token(anonymous, link, token):
    page = await anonymous.get(link)

    assert "Choose your password" in page.text
    assert (await confirm_reset(anonymous, token)).status_code == 204


async def test_submitting_the_page_sets_the_password(anonymous, member, link):
    await anonymous.post(link, data={"password": NEW_PASSWORD})

    assert (await sign_in(anonymous, member.email, NEW_PASSWORD)).status_code == 200


async def test_page_names_the_minimum_length_of_a_short_password(anonymous, link):
    page = await anonymous.post(link, data={"password": "short"})

    assert "Use at least 8 characters." in page.text


async def test_page_of_a_used_link_explains_it_in_the_readers_language(anonymous, link, token):
    await confirm_reset(anonymous, token)

    page = await anonymous.get(link, headers={"Accept-Language": "pt-BR,pt;q=0.9"})

    assert "Este link não vale mais" in page.text

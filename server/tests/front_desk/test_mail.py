import asyncio
from datetime import timedelta

import pytest

from tests.support.front_desk import create_alert, post_mail_with_photo
from tests.support.printing import JPG_CONTENT, list_stored_files
from tests.support.responses import count_statuses, get_refusal, list_items


@pytest.fixture
async def mail_path(staff, member):
    response = await post_mail_with_photo(staff, member)
    return f"/alerts/{response.raise_for_status().json()['id']}"


async def test_mail_with_photo_keeps_its_form_fields(staff, member):
    response = await post_mail_with_photo(staff, member)

    expected = {"kind": "mail", "from": "Correios", "detail": "Caixa média", "hasPhoto": True}
    assert response.json().items() >= expected.items()


async def test_member_downloads_the_photo(member, mail_path):
    response = await member.get(f"{mail_path}/photo")

    assert (response.headers["content-type"], response.content) == ("image/jpeg", JPG_CONTENT)


async def test_photo_of_another_file_type_creates_no_alert(staff, member):
    response = await post_mail_with_photo(staff, member, b"%PDF-1.7")

    assert get_refusal(response) == (415, "unsupported_file_type")
    assert await list_items(member, "/alerts") == []


async def test_withdrawal_deletes_the_photo(staff, mail_path, runtime):
    await staff.delete(mail_path)

    assert list_stored_files(runtime) == []


async def test_waiting_list_holds_uncollected_mail_of_any_day(staff, member, mail_path, clock):
    await create_alert(staff, member, kind="mail", sender="Receita Federal")
    await create_alert(staff, member, kind="call")
    await staff.post(f"{mail_path}/collection")
    clock.fixed_now += timedelta(days=3)

    page = (await staff.get("/alerts/mail")).json()

    assert [entry["from"] for entry in page["items"]] == ["Receita Federal"]
    assert page["totalCount"] == 1


async def test_simultaneous_collections_succeed_once(staff, mail_path):
    responses = await asyncio.gather(*(staff.post(f"{mail_path}/collection") for _ in range(4)))

    assert count_statuses(responses) == {200: 1, 409: 3}


async def test_call_cannot_be_collected(staff, member):
    alert = await create_alert(staff, member, kind="call")

    response = await staff.post(f"/alerts/{alert['id']}/collection")

    assert get_refusal(response) == (409, "mail_not_waiting")

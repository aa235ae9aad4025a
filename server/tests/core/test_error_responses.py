import pytest

from tests.support.responses import get_refusal


async def test_unknown_path_answers_with_code_and_message(anonymous):
    assert (await anonymous.get("/missing")).json().keys() == {"code", "message"}


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b'{"name": "\\ud800"}', b"[]"])
async def test_malformed_json_is_refused(member, content):
    headers = {"Content-Type": "application/json"}

    response = await member.patch("/me", content=content, headers=headers)

    assert get_refusal(response) == (422, "invalid_input")


async def test_oversized_json_body_is_refused(member):
    response = await member.patch("/me", json={"name": "a" * 2_000_000})

    assert get_refusal(response) == (413, "too_large")


async def test_oversized_body_without_content_length_is_refused(member):
    async def generate_chunks():
        for _ in range(20):
            yield b" " * 100_000

    assert get_refusal(await member.patch("/me", content=generate_chunks())) == (413, "too_large")


@pytest.mark.parametrize("cursor", ["not base64!", "W10=", "WzEsMl0=", "NQ=="])
async def test_malformed_cursor_is_refused(member, cursor):
    response = await member.get("/reservations", params={"cursor": cursor})

    assert get_refusal(response) == (422, "invalid_cursor")

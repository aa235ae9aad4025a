"""Two production processes that share only the database."""

import pytest
from httpx import AsyncClient

from dev.processes import build_loopback_settings, run_api_process
from tests.support.members import build_auth_headers, sign_in
from tests.support.sockets import open_live_socket, receive_message, terminate_listener_connections


@pytest.fixture(scope="module")
async def server_urls(database_url, tmp_path_factory):
    options = {"database_url": database_url, "upload_directory": tmp_path_factory.mktemp("uploads")}
    first, second = build_loopback_settings(**options), build_loopback_settings(**options)
    async with run_api_process(first), run_api_process(second):
        yield first.build_public_url(""), second.build_public_url("")


async def fetch_access_token(server_url, user):
    async with AsyncClient(base_url=server_url) as client:
        return (await sign_in(client, user.email)).json()["accessToken"]


@pytest.mark.parametrize("is_listener_dropped", [False, True])
async def test_alert_logged_on_one_process_reaches_a_socket_on_the_other(
    server_urls, database_url, member, staff, is_listener_dropped
):
    staff_url, member_url = server_urls
    headers = build_auth_headers(await fetch_access_token(staff_url, staff))
    body = {"memberId": member.id, "kind": "call", "from": "Cartório Central", "detail": ""}
    async with (
        open_live_socket(member_url, await fetch_access_token(member_url, member)) as socket,
        AsyncClient(base_url=staff_url, headers=headers) as client,
    ):
        if is_listener_dropped:
            await terminate_listener_connections(database_url)
            await receive_message(socket)

        (await client.post("/alerts", json=body)).raise_for_status()

        assert (await receive_message(socket))["topics"] == ["alerts"]

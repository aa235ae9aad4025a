"""Two API processes that, like two hosts, share only the database and the upload directory."""

import pytest

from system_tests.support.deployment import create_settings, get_credentials, open_deployment
from tests.support.printing import PNG_CONTENT, create_print_job
from tests.support.sockets import (
    open_live_socket,
    receive_close_code,
    receive_message,
    terminate_listener_connections,
)


@pytest.fixture(scope="module")
async def deployment(worker_id, tmp_path_factory):
    directory = tmp_path_factory.mktemp("hosts")
    settings = await create_settings(f"hosts_{worker_id}", directory=directory)
    async with open_deployment(settings, log_directory=directory) as deployment:
        await deployment.start_api()
        yield deployment


@pytest.fixture(scope="module")
async def second_url(deployment):
    return await deployment.start_second_api()


@pytest.fixture
async def member(deployment):
    """A client that signed in on the first host."""
    return await deployment.sign_in(*get_credentials("member"))


@pytest.fixture
async def second_socket(second_url, member):
    access_token = member.headers["Authorization"].removeprefix("Bearer ")
    async with open_live_socket(second_url, access_token) as socket:
        yield socket


async def test_change_on_one_host_reaches_a_socket_on_the_other(member, second_socket):
    await create_print_job(member)

    assert (await receive_message(second_socket))["topics"] == ["printJobs"]


async def test_change_reaches_the_other_host_after_its_listener_reconnects(
    deployment, member, second_socket
):
    await terminate_listener_connections(deployment.settings.database_url)
    await receive_message(second_socket)

    await create_print_job(member)

    assert (await receive_message(second_socket))["topics"] == ["printJobs"]


async def test_sign_out_on_one_host_closes_the_socket_on_the_other(member, second_socket):
    await member.post("/auth/logout")

    assert await receive_close_code(second_socket) == 4401


async def test_sign_out_on_one_host_revokes_the_access_token_on_the_other(member, second_url):
    (await member.get(f"{second_url}/me")).raise_for_status()

    await member.post("/auth/logout")

    assert (await member.get(f"{second_url}/me")).status_code == 401


async def test_setting_changed_on_one_host_applies_at_once_on_the_other(deployment, second_url):
    admin = await deployment.sign_in(*get_credentials("admin"))
    (await admin.get(f"{second_url}/office")).raise_for_status()

    await admin.patch("/office", json={"monoPagePriceCents": 77})

    assert (await admin.get(f"{second_url}/office")).json()["monoPagePriceCents"] == 77


async def test_file_uploaded_to_one_host_is_served_by_the_other(member, second_url):
    print_job = await create_print_job(member)

    assert (await member.get(second_url + print_job["filePath"])).content == PNG_CONTENT

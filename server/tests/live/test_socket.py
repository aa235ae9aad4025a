import asyncio
import json
from datetime import timedelta
from socket import create_server

import pytest
import uvicorn

from mezanino.auth.service import revoke_member_auth_sessions
from mezanino.core.events import Topic, publish_event
from mezanino.core.runtime import open_transaction
from mezanino.live import router
from mezanino.office.context import open_context
from tests.support.members import sign_in
from tests.support.sockets import (
    connect_socket,
    open_live_socket,
    receive_close_code,
    receive_message,
    terminate_listener_connections,
)


@pytest.fixture(scope="module")
async def server_url(session_app):
    server = uvicorn.Server(uvicorn.Config(session_app, lifespan="off", log_config=None))
    with create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
async def member_socket(server_url, member):
    async with open_live_socket(server_url, member.build_access_token()) as socket:
        yield socket


async def commit_event(runtime, topic, *, member_id=None):
    async with open_transaction(runtime) as db_session:
        publish_event(db_session, topic, member_id=member_id)


async def test_member_event_names_only_its_topic(runtime, member, member_socket):
    await commit_event(runtime, Topic.ORDERS, member_id=member.actor.id)

    assert await receive_message(member_socket) == {"type": "changed", "topics": ["orders"]}


async def test_member_receives_public_events_and_none_of_another_member(
    runtime, other_member, member_socket
):
    await commit_event(runtime, Topic.ALERTS, member_id=other_member.actor.id)
    await commit_event(runtime, Topic.NOTICES)

    assert (await receive_message(member_socket))["topics"] == ["notices"]


async def test_staff_receives_the_events_of_every_member(runtime, server_url, member, staff):
    async with open_live_socket(server_url, staff.build_access_token()) as socket:
        await commit_event(runtime, Topic.PRINT_JOBS, member_id=member.actor.id)

        assert (await receive_message(socket))["topics"] == ["printJobs"]


@pytest.mark.parametrize(
    "first_message", ["", "[]", "{}", b"\xff", '{"accessToken": 1}', '{"accessToken": "invalid"}']
)
async def test_invalid_first_message_closes_the_socket(server_url, first_message):
    async with connect_socket(server_url) as socket:
        await socket.send(first_message)

        assert await receive_close_code(socket) == 4401


async def test_missing_first_message_closes_the_socket(server_url, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0)

    async with connect_socket(server_url) as socket:
        assert await receive_close_code(socket) == 1013


@pytest.mark.parametrize("token_state", ["expired", "revoked"])
async def test_unusable_access_token_is_refused(server_url, member, clock, token_state):
    access_token = member.build_access_token()
    if token_state == "expired":
        clock.fixed_now += timedelta(minutes=15)
    else:
        await member.post("/auth/logout")

    async with connect_socket(server_url) as socket:
        await socket.send(json.dumps({"accessToken": access_token}))

        assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_the_socket(member, member_socket):
    await member.post("/auth/logout")

    assert await receive_close_code(member_socket) == 4401


async def test_sign_out_keeps_the_socket_of_another_device(server_url, anonymous, member):
    access_token = (await sign_in(anonymous, member.email)).json()["accessToken"]
    async with open_live_socket(server_url, access_token) as socket:
        await member.post("/auth/logout")

        assert json.loads(await socket.recv()) == {"type": "heartbeat"}


async def test_revoking_all_auth_sessions_closes_the_socket(runtime, member, member_socket):
    async with open_context(runtime) as context:
        await revoke_member_auth_sessions(context, member_id=member.actor.id)

    assert await receive_close_code(member_socket) == 4401


async def test_listener_reconnection_reports_every_topic(database_url, member_socket):
    await terminate_listener_connections(database_url)

    assert (await receive_message(member_socket))["topics"] == sorted(Topic)

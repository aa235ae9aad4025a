import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from dev.database import open_connection

RECEIVE_TIMEOUT_SECONDS = 10


def connect_socket(server_url):
    return connect(f"{server_url.replace('http', 'ws', 1)}/ws", proxy=None)


async def receive_message(socket):
    """Return the next message that is not a heartbeat."""
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while (message := json.loads(await socket.recv()))["type"] == "heartbeat":
            pass
    return message


async def receive_close_code(socket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        await socket.wait_closed()
    return socket.close_code


@asynccontextmanager
async def open_live_socket(server_url, access_token):
    async with connect_socket(server_url) as socket:
        await socket.send(json.dumps({"accessToken": access_token}))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket


async def terminate_listener_connections(database_url):
    """End the LISTEN connections of the test database, identified by their last query."""
    async with open_connection(database_url) as connection:
        await connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'SELECT id FROM auth_sessions%'"
        )

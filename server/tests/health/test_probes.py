import pytest
from httpx import ASGITransport, AsyncClient

from dev.app import build_dev_settings
from dev.processes import find_free_port
from mezanino.app import create_app
from tests.support.responses import get_refusal


@pytest.fixture
def client_without_database(fakes):
    settings = build_dev_settings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/none")
    app = create_app(settings, fakes.build_services())
    return AsyncClient(transport=ASGITransport(app), base_url="http://test")


async def test_ready_succeeds_while_the_database_is_up(anonymous):
    assert (await anonymous.get("/ready")).status_code == 200


async def test_ready_fails_while_the_database_is_down(client_without_database):
    response = await client_without_database.get("/ready")

    assert get_refusal(response) == (503, "database_unavailable")


async def test_health_succeeds_while_the_database_is_down(client_without_database):
    assert (await client_without_database.get("/health")).status_code == 200

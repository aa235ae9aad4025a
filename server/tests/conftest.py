"""Fixtures. Each pytest process has its own database, emptied before every test."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from httpx import ASGITransport, AsyncClient

from dev.app import build_dev_settings
from dev.database import build_sibling_database_url, recreate_database
from dev.fakes import Fakes
from mezanino.app import create_app
from mezanino.members.models import Role
from tests.support.database import reset_office
from tests.support.members import create_user
from tests.support.reservations import create_room
from tests.support.time import DEFAULT_NOW


@pytest.fixture(scope="session")
def database_url(worker_id):
    url = build_sibling_database_url(f"test_{worker_id}")
    with ThreadPoolExecutor() as executor:
        executor.submit(recreate_database, url).result()
    return url


@pytest.fixture(scope="session")
def session_fakes():
    return Fakes()


@pytest.fixture(scope="session")
async def session_app(database_url, session_fakes):
    app = create_app(build_dev_settings(database_url=database_url), session_fakes.build_services())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def fakes(session_fakes):
    session_fakes.clock.fixed_now = DEFAULT_NOW
    session_fakes.clear_sent()
    return session_fakes


@pytest.fixture
def clock(fakes):
    return fakes.clock


@pytest.fixture
async def app(session_app, fakes, tmp_path):
    session_app.state.runtime.settings.upload_directory = tmp_path / "uploads"
    await reset_office(session_app.state.runtime)
    return session_app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def anonymous(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://test")


@pytest.fixture
async def member(app):
    return await create_user(app, name="Ana Souza")


@pytest.fixture
async def other_member(app):
    return await create_user(app, name="Caio Reis")


@pytest.fixture
async def staff(app):
    return await create_user(app, name="Rafael Santos", role=Role.STAFF)


@pytest.fixture
async def admin(app):
    return await create_user(app, name="Helena Prado", role=Role.ADMIN)


@pytest.fixture
async def room(runtime):
    return await create_room(runtime)

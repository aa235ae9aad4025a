import pytest
from pydantic import ValidationError

from dev.app import DEV_JWT_KEY
from dev.database import (
    build_sibling_database_url,
    clear_database,
    create_database_if_missing,
    open_connection,
    prepare_database,
)
from mezanino.core.settings import Settings
from mezanino.production import ProductionSettings, load_settings
from tests.support.cli import CREATE_OFFICE_COMMAND, invoke_cli


@pytest.fixture
async def unmarked_database_url(worker_id):
    database_url = build_sibling_database_url(f"test_unmarked_{worker_id}")
    await create_database_if_missing(database_url)
    await clear_database(database_url)
    return database_url


def test_production_refuses_to_start_without_its_secret(monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)

    with pytest.raises(SystemExit, match="JWT_SECRET: Field required"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize("jwt_secret", ["0123456789abcdef", "a" * 64, DEV_JWT_KEY])
def test_production_refuses_a_weak_or_placeholder_secret(jwt_secret):
    with pytest.raises(ValidationError, match="random characters"):
        Settings(jwt_secret=jwt_secret)


@pytest.mark.parametrize(
    "smtp_from", ["Recepção", "office@", "Office office@example.com", "Reis, Lima <a@example.com>"]
)
def test_production_refuses_to_start_with_an_invalid_sender(monkeypatch, smtp_from):
    monkeypatch.setenv("SMTP_FROM", smtp_from)

    with pytest.raises(SystemExit, match=r"SMTP_FROM: .* must be one address"):
        load_settings(ProductionSettings)


async def test_production_app_has_no_dev_route(anonymous):
    assert (await anonymous.get("/dev/emails")).status_code == 404


async def test_create_office_creates_the_first_admin(unmarked_database_url):
    await invoke_cli(unmarked_database_url, CREATE_OFFICE_COMMAND)

    async with open_connection(unmarked_database_url) as connection:
        (row,) = await connection.fetch("SELECT email, role FROM members")
    assert tuple(row) == ("helena@example.com", "admin")


async def test_create_office_refuses_a_second_office(unmarked_database_url):
    await invoke_cli(unmarked_database_url, CREATE_OFFICE_COMMAND)

    result = await invoke_cli(unmarked_database_url, CREATE_OFFICE_COMMAND)

    assert "already holds the office" in result.output


async def test_create_office_names_an_invalid_option(unmarked_database_url):
    result = await invoke_cli(unmarked_database_url, f"{CREATE_OFFICE_COMMAND} --time-zone Mars")

    assert "--time-zone: This time zone is not known." in result.output


async def test_dev_entry_point_refuses_an_unmarked_database_with_members(unmarked_database_url):
    await invoke_cli(unmarked_database_url, CREATE_OFFICE_COMMAND)

    with pytest.raises(SystemExit, match="not marked as a development database"):
        await prepare_database(unmarked_database_url)

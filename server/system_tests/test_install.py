"""Installs the server into a new virtual environment, outside the checkout, and uses it."""

import sys
from pathlib import Path

import pytest

from dev.database import clear_database
from dev.processes import build_environment, run_api_process
from mezanino.auth.password_links import PASSWORD_PAGE_PATH
from system_tests.support.commands import run_command
from system_tests.support.deployment import open_client
from system_tests.support.load import build_slot
from tests.support.cli import ADMIN_EMAIL, ADMIN_PASSWORD, CREATE_OFFICE_COMMAND

SERVER_DIRECTORY = Path(__file__).parents[1]


async def build_wheel_requirement(output_directory):
    pip_command = (sys.executable, "-m", "pip", "wheel", "--quiet", "--no-deps")
    await run_command(*pip_command, "--wheel-dir", output_directory, SERVER_DIRECTORY)
    (wheel_path,) = output_directory.glob("*.whl")
    return f"{wheel_path}[worker]"


async def build_git_requirement(output_directory):
    """Commit the working tree's server to a new repository, so uncommitted changes count."""
    git_directory = output_directory / "mezanino.git"
    git_command = ("git", "-C", SERVER_DIRECTORY.parent, "--git-dir", git_directory)
    identity = ("-c", "user.name=Test", "-c", "user.email=test@example.com")
    await run_command("git", "init", "--quiet", "--bare", git_directory)
    await run_command(*git_command, "--work-tree=.", "add", "server")
    await run_command(*git_command, "--work-tree=.", *identity, "commit", "-qm", "Add the server")
    return f"git+{git_directory.as_uri()}#subdirectory=server"


@pytest.mark.parametrize("build_requirement", [build_wheel_requirement, build_git_requirement])
async def test_installed_server_books_a_room(build_requirement, settings, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    await clear_database(settings.database_url)
    bin_directory = tmp_path / "venv" / "bin"
    await run_command(sys.executable, "-m", "venv", bin_directory.parent)
    await run_command(
        *(bin_directory / "pip", "install", "--quiet", "--no-compile"),
        *("--constraint", SERVER_DIRECTORY / "requirements.txt", await build_requirement(tmp_path)),
    )
    environment = build_environment(settings)
    for arguments in (["migrate"], CREATE_OFFICE_COMMAND.split()):
        await run_command(bin_directory / "mezanino", *arguments, environment=environment)

    async with (
        run_api_process(settings, python_path=bin_directory / "python"),
        open_client(settings, ADMIN_EMAIL, ADMIN_PASSWORD) as admin,
    ):
        room = {"name": "Ipê", "type": "meeting", "capacity": 8, "hourlyPrice": 9000}
        room_id = (await admin.post("/rooms", json=room)).raise_for_status().json()["id"]
        body = {"roomId": room_id, **build_slot(day_offset=2)}
        reservation_response = await admin.post("/reservations", json=body)
        page_response = await admin.get(PASSWORD_PAGE_PATH, headers={"Accept-Language": "pt"})

    assert reservation_response.raise_for_status().json()["priceCents"] == 9000
    assert "Este link não vale mais" in page_response.text

"""Runs the backup and restore commands of docs/deployment.md."""

import shutil
import sys
from pathlib import Path

from dev.database import clear_database
from dev.processes import stop_process
from mezanino.uploads.assignment import read_assigned_database_id
from system_tests.support.commands import run_command
from system_tests.support.deployment import get_credentials
from system_tests.support.invariants import find_invariant_violations
from tests.support.printing import PNG_CONTENT, create_print_job, post_print_job
from tests.support.responses import list_items


async def list_reservation_ids(member):
    return [reservation["id"] for reservation in await list_items(member, "/reservations")]


async def assign_uploads(deployment):
    cli_path = Path(sys.executable).with_name("mezanino")
    await run_command(cli_path, "assign-uploads", environment=deployment.environment)


async def back_up_and_restore(deployment, backup_directory):
    database_url = deployment.settings.database_url
    upload_directory = deployment.settings.upload_directory
    dump_path = backup_directory / "database.dump"
    archive_path = backup_directory / "uploads.tar.gz"
    await run_command("pg_dump", "--format=custom", "--file", dump_path, database_url)
    await run_command("tar", "-czf", archive_path, "-C", upload_directory, ".")

    await stop_process(deployment.api_process)
    await clear_database(database_url)
    shutil.rmtree(upload_directory)
    upload_directory.mkdir()

    await run_command(
        "pg_restore", "--no-owner", "--single-transaction", "--dbname", database_url, dump_path
    )
    await run_command("tar", "-xzf", archive_path, "-C", upload_directory)


async def test_restored_backup_serves_the_same_reservations_and_files(deployment, tmp_path):
    await deployment.start_api()
    member = await deployment.sign_in(*get_credentials("member"))
    print_job = await create_print_job(member)
    expected_ids = await list_reservation_ids(member)

    await back_up_and_restore(deployment, tmp_path)
    await deployment.start_api()

    assert expected_ids
    assert await list_reservation_ids(member) == expected_ids
    assert (await member.get(print_job["filePath"])).content == PNG_CONTENT
    assert (await post_print_job(member)).status_code == 201
    assert await find_invariant_violations(deployment) == []


async def test_restored_database_needs_its_own_assignment_of_the_uploads(deployment, tmp_path):
    upload_directory = deployment.settings.upload_directory
    await deployment.start_api()
    await assign_uploads(deployment)
    await back_up_and_restore(deployment, tmp_path)
    original_database_id = read_assigned_database_id(upload_directory)

    await assign_uploads(deployment)

    assert original_database_id not in (None, read_assigned_database_id(upload_directory))

"""Runs the backup and restore commands of docs/deployment.md."""

import shutil

from dev.database import clear_database
from dev.processes import stop_process
from system_tests.support.commands import run_command
from system_tests.support.deployment import get_credentials
from system_tests.support.invariants import find_invariant_violations
from system_tests.support.load import PNG_UPLOAD


async def test_restored_backup_serves_the_same_reservations_and_files(deployment, tmp_path):
    database_url = deployment.settings.database_url
    upload_directory = deployment.settings.upload_directory
    dump_path, archive_path = tmp_path / "database.dump", tmp_path / "uploads.tar.gz"
    await deployment.start_api()
    member = await deployment.sign_in(*get_credentials("member"))
    print_job = (await member.post("/print-jobs", files=PNG_UPLOAD)).json()
    expected_reservations = (await member.get("/reservations")).json()["items"]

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
    await deployment.start_api()

    _, expected_content = PNG_UPLOAD["file"]
    assert expected_reservations
    assert (await member.get("/reservations")).json()["items"] == expected_reservations
    assert (await member.get(f"/print-jobs/{print_job['id']}/file")).content == expected_content
    assert (await member.post("/print-jobs", files=PNG_UPLOAD)).status_code == 201
    assert await find_invariant_violations(deployment) == []

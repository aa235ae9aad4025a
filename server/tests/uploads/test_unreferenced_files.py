import asyncio
import os
from datetime import UTC, datetime, timedelta
from io import BytesIO
from secrets import token_hex
from unittest.mock import patch
from uuid import uuid4

import pytest
from structlog.testing import capture_logs

from dev.database import build_sibling_database_url, open_connection, recreate_database
from mezanino.core import file_storage
from mezanino.core.file_types import FileType
from mezanino.core.runtime import open_transaction
from mezanino.office.context import OfficeMissingError
from mezanino.office.models import OFFICE_ID, OfficeSettings
from mezanino.uploads.assignment import assign_directory
from mezanino.uploads.jobs import MIN_FILE_AGE, delete_unreferenced_files
from tests.support.cli import invoke_cli
from tests.support.database import create_runtime, delete_row, reset_office
from tests.support.printing import PNG_CONTENT, create_print_job
from tests.support.records import RecordFactory

MINUTE = timedelta(minutes=1)


@pytest.fixture
def directory(runtime):
    runtime.settings.upload_directory.mkdir()
    return runtime.settings.upload_directory


@pytest.fixture
async def assigned_directory(runtime, directory):
    await delete_unreferenced_files(runtime)
    return directory


def create_file(directory, name="{uuid}.pdf"):
    path = directory / name.format(uuid=uuid4())
    path.parent.mkdir(exist_ok=True)
    path.touch()
    return path


def get_only_stored_file(directory):
    (file_path,) = file_storage.list_stored_file_paths(directory)
    return directory / file_path


async def is_deleted_by_job(runtime, path, *, age=MIN_FILE_AGE + MINUTE):
    """Run the job with the clock at `age` after the file system's timestamp of `path`."""
    runtime.services.clock.fixed_now = datetime.fromtimestamp(path.stat().st_ctime, UTC) + age
    await delete_unreferenced_files(runtime)
    return not path.exists()


async def create_other_database(runtime, worker_id):
    """Return a runtime on new tables in a second database, with the same upload directory."""
    database_url = build_sibling_database_url(f"test_other_{worker_id}")
    await asyncio.to_thread(recreate_database, database_url)
    settings = runtime.settings.model_copy(update={"database_url": database_url})
    other_runtime = create_runtime(settings)
    await reset_office(other_runtime)
    return other_runtime


async def invoke_assign_uploads(runtime, *, answer):
    settings = runtime.settings
    environment = {
        "JWT_SECRET": token_hex(32),
        "PUBLIC_URL": str(settings.public_url),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
    }
    return await invoke_cli(
        settings.database_url, "assign-uploads", environment=environment, answer=answer
    )


@pytest.mark.parametrize(
    ("age", "is_deleted"), [(MIN_FILE_AGE - MINUTE, False), (MIN_FILE_AGE + MINUTE, True)]
)
async def test_unreferenced_file_is_deleted_after_the_minimum_age(
    runtime, assigned_directory, age, is_deleted
):
    assert await is_deleted_by_job(runtime, create_file(assigned_directory), age=age) is is_deleted


async def test_file_that_a_member_deletion_left_is_deleted(
    runtime, assigned_directory, admin, member
):
    await create_print_job(member)
    with patch.object(file_storage, "delete_file"):
        await admin.delete(f"/members/{member.id}")

    assert await is_deleted_by_job(runtime, get_only_stored_file(assigned_directory))


@pytest.mark.parametrize("kind", ["invoice", "mail", "print_job"])
async def test_referenced_file_is_kept(runtime, assigned_directory, admin, member, kind):
    await RecordFactory(member, admin).create_record(kind)

    assert not await is_deleted_by_job(runtime, get_only_stored_file(assigned_directory))


async def test_file_of_an_uncommitted_upload_is_kept(runtime, assigned_directory):
    async with open_transaction(runtime) as db_session:
        file_path = await file_storage.store_file(
            db_session, runtime.settings, source=BytesIO(PNG_CONTENT), file_type=FileType.PNG
        )

        assert not await is_deleted_by_job(runtime, assigned_directory / file_path, age=MINUTE)


@pytest.mark.parametrize(
    "name", ["contract.pdf", "{uuid}.txt", "{uuid}.pdf.bak", "copy-{uuid}.pdf", "old/{uuid}.pdf"]
)
async def test_file_that_the_server_did_not_create_is_kept(runtime, assigned_directory, name):
    assert not await is_deleted_by_job(runtime, create_file(assigned_directory, name))


async def test_symbolic_link_is_kept(runtime, assigned_directory, tmp_path):
    link_path = assigned_directory / f"{uuid4()}.pdf"
    link_path.symlink_to(create_file(tmp_path))

    assert not await is_deleted_by_job(runtime, link_path)


async def test_file_just_extracted_from_an_old_backup_is_kept(runtime, assigned_directory):
    path = create_file(assigned_directory)
    os.utime(path, (0, 0))

    assert not await is_deleted_by_job(runtime, path, age=MINUTE)


async def test_emptied_database_deletes_nothing(runtime, assigned_directory):
    path = create_file(assigned_directory)
    await delete_row(runtime, OfficeSettings, OFFICE_ID)

    with pytest.raises(OfficeMissingError):
        await is_deleted_by_job(runtime, path)

    assert path.exists()


async def test_truncated_database_with_a_new_office_deletes_nothing(runtime, assigned_directory):
    async with open_connection(runtime.settings.database_url) as connection:
        await connection.execute("TRUNCATE office_settings")
    await reset_office(runtime)

    assert not await is_deleted_by_job(runtime, create_file(assigned_directory))


async def test_another_database_deletes_nothing(runtime, assigned_directory, member, worker_id):
    other_runtime = await create_other_database(runtime, worker_id)
    await delete_unreferenced_files(other_runtime)
    await create_print_job(member)

    assert not await is_deleted_by_job(other_runtime, get_only_stored_file(assigned_directory))


async def test_database_whose_tables_were_recreated_deletes_nothing(runtime, directory, worker_id):
    await delete_unreferenced_files(await create_other_database(runtime, worker_id))

    recreated_runtime = await create_other_database(runtime, worker_id)

    assert not await is_deleted_by_job(recreated_runtime, create_file(directory))


async def test_directory_with_an_unknown_file_is_not_assigned(runtime, directory):
    path = create_file(directory)

    await delete_unreferenced_files(runtime)

    assert not await is_deleted_by_job(runtime, path)


async def test_directory_of_another_database_is_logged_as_an_error(runtime, directory):
    assign_directory(directory, database_id="other")

    with capture_logs() as entries:
        await delete_unreferenced_files(runtime)

    (entry,) = entries
    assert (entry["log_level"], entry["event"]) == ("error", "upload_directory_not_assigned")


@pytest.mark.parametrize(("answer", "is_deleted"), [("y", True), ("n", False), ("", False)])
async def test_command_assigns_unknown_files_only_after_confirmation(
    runtime, directory, answer, is_deleted
):
    assign_directory(directory, database_id="other")
    path = create_file(directory)

    await invoke_assign_uploads(runtime, answer=answer)

    assert await is_deleted_by_job(runtime, path) is is_deleted


async def test_command_says_how_many_files_would_be_deleted(runtime, directory, member):
    await create_print_job(member)
    create_file(directory)

    result = await invoke_assign_uploads(runtime, answer="n")

    assert "no record of 1 of the 2 files" in result.output

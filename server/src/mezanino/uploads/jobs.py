"""Deletes the files that a crash during an upload or a deletion left without a row."""

from datetime import datetime, timedelta
from pathlib import Path

import structlog

from mezanino.core.file_storage import delete_file
from mezanino.core.jobs import Job
from mezanino.core.runtime import Runtime
from mezanino.office.context import open_context
from mezanino.uploads.assignment import (
    assign_directory,
    fetch_database_id,
    read_assigned_database_id,
)
from mezanino.uploads.references import find_unreferenced_paths

# An upload writes its file before its row is committed.
MIN_FILE_AGE = timedelta(hours=6)

logger = structlog.get_logger()


def is_unchanged_since(path: Path, cutoff: datetime) -> bool:
    try:
        # Not st_mtime, which tar sets to the past when it extracts a backup.
        return path.stat().st_ctime < cutoff.timestamp()
    except FileNotFoundError:
        return False


async def delete_old_files(runtime: Runtime, file_paths: set[str]) -> None:
    cutoff = runtime.services.clock.get_now() - MIN_FILE_AGE
    for file_path in file_paths:
        if is_unchanged_since(runtime.settings.upload_directory / file_path, cutoff):
            logger.info("deleting_unreferenced_file", file_path=file_path)
            await delete_file(runtime, file_path=file_path)


async def delete_unreferenced_files(runtime: Runtime) -> None:
    """Delete only from a directory that is assigned to this database.

    An unassigned directory is assigned to the first database that refers to all of its files.
    """
    upload_directory = runtime.settings.upload_directory
    async with open_context(runtime) as context:
        database_id = await fetch_database_id(context.db_session)
        file_paths = await find_unreferenced_paths(context.db_session, upload_directory)
    assigned_database_id = read_assigned_database_id(upload_directory)
    if assigned_database_id == database_id:
        await delete_old_files(runtime, file_paths)
    elif assigned_database_id is None and not file_paths:
        assign_directory(upload_directory, database_id=database_id)
    else:
        logger.error("upload_directory_not_assigned", unreferenced_file_count=len(file_paths))


JOBS = (Job(delete_unreferenced_files, timedelta(hours=1)),)

"""Stores uploads on the server's disk under generated names, in step with the transaction."""

import os
import re
import shutil
from functools import partial
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

import structlog
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from sqlalchemy.ext.asyncio import AsyncSession

from mezanino.core.errors import NotFoundError, UnavailableError
from mezanino.core.file_types import MEDIA_TYPES, FileType
from mezanino.core.i18n import LocalizedText
from mezanino.core.runtime import Runtime, run_after_commit, run_after_rollback
from mezanino.core.settings import Settings

# Matches the names that `store_file` generates.
STORED_NAME_PATTERN = re.compile(
    r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\." + f"({'|'.join(FileType)})"
)

logger = structlog.get_logger()


class StorageUnavailableError(UnavailableError):
    code = "storage_unavailable"
    message = LocalizedText(
        en="The office's system could not store the file. Try again, or tell reception.",
        pt="O sistema não conseguiu guardar o arquivo. Tente de novo ou avise a recepção.",
    )


def create_upload_directory(upload_directory: Path) -> None:
    upload_directory.mkdir(mode=0o700, parents=True, exist_ok=True)


def list_stored_file_paths(upload_directory: Path) -> set[str]:
    """Return the paths, in `upload_directory`, of the regular files with a generated name."""
    if not upload_directory.exists():
        return set()
    with os.scandir(upload_directory) as entries:
        return {
            entry.name
            for entry in entries
            if STORED_NAME_PATTERN.fullmatch(entry.name) and entry.is_file(follow_symlinks=False)
        }


def write_file(source: BinaryIO, destination_path: Path) -> None:
    create_upload_directory(destination_path.parent)
    source.seek(0)
    with destination_path.open("xb") as destination:
        shutil.copyfileobj(source, destination)
        destination.flush()
        os.fsync(destination.fileno())


async def delete_file(runtime: Runtime, *, file_path: str) -> None:
    absolute_path = runtime.settings.upload_directory / file_path
    try:
        await run_in_threadpool(absolute_path.unlink, missing_ok=True)
    except OSError as error:
        logger.error("file_deletion_failed", file_path=file_path, errno=error.errno)


async def store_file(
    db_session: AsyncSession, settings: Settings, *, source: BinaryIO, file_type: FileType
) -> str:
    """Write `source` and return its path in the upload directory. A rollback deletes it."""
    file_path = f"{uuid4()}.{file_type}"
    run_after_rollback(db_session, partial(delete_file, file_path=file_path))
    try:
        await run_in_threadpool(write_file, source, settings.upload_directory / file_path)
    except OSError as error:
        logger.error("file_write_failed", file_path=file_path, errno=error.errno)
        raise StorageUnavailableError(errno=error.errno) from error
    return file_path


def delete_file_after_commit(db_session: AsyncSession, *, file_path: str) -> None:
    run_after_commit(db_session, partial(delete_file, file_path=file_path))


def get_stored_file_type(file_path: str) -> FileType:
    return FileType(Path(file_path).suffix.removeprefix("."))


def build_file_response(settings: Settings, *, file_path: str, download_name: str) -> FileResponse:
    absolute_path = settings.upload_directory / file_path
    if not absolute_path.is_file():
        raise NotFoundError(file_path=file_path)
    return FileResponse(
        absolute_path,
        media_type=MEDIA_TYPES[get_stored_file_type(file_path)],
        filename=download_name,
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )

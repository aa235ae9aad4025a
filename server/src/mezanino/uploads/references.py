"""Compares the stored files with the rows that refer to them."""

from pathlib import Path

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from mezanino.core.file_storage import list_stored_file_paths
from mezanino.front_desk.models import Alert
from mezanino.invoices.models import Invoice
from mezanino.printing.models import PrintJob

# Every column that holds a result of `store_file`. The files of an unlisted column are deleted.
FILE_PATH_COLUMNS = (Alert.photo_path, Invoice.slip_path, PrintJob.file_path)
REFERENCED_PATHS_STATEMENT = union_all(
    *(select(column).where(column.is_not(None)) for column in FILE_PATH_COLUMNS)
)


async def find_unreferenced_paths(db_session: AsyncSession, upload_directory: Path) -> set[str]:
    stored_paths = await run_in_threadpool(list_stored_file_paths, upload_directory)
    return stored_paths.difference(await db_session.scalars(REFERENCED_PATHS_STATEMENT))

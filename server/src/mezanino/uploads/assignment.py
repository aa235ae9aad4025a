"""Records, inside the upload directory, which database its files belong to."""

from pathlib import Path

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from mezanino.core.file_storage import create_upload_directory

ASSIGNMENT_FILE_NAME = ".database-id"
# An id stored in a row would be copied with the data. This one differs in every restored copy,
# which can be incomplete or older than the files.
DATABASE_ID_STATEMENT = text("""
    SELECT concat_ws('-',
      (SELECT system_identifier FROM pg_control_system()),
      left(pg_walfile_name(pg_current_wal_lsn()), 8), -- The timeline; changes on recovery.
      (SELECT oid FROM pg_database WHERE datname = current_database()),
      pg_relation_filenode('office_settings') -- Changes when the table is recreated or truncated.
    )
""")


async def fetch_database_id(db_session: AsyncSession) -> str:
    return str(await db_session.scalar(DATABASE_ID_STATEMENT))


def read_assigned_database_id(upload_directory: Path) -> str | None:
    try:
        return (upload_directory / ASSIGNMENT_FILE_NAME).read_text()
    except FileNotFoundError:
        return None


def assign_directory(upload_directory: Path, *, database_id: str) -> None:
    create_upload_directory(upload_directory)
    (upload_directory / ASSIGNMENT_FILE_NAME).write_text(database_id)

"""An in-memory copy of the database and uploads, which browser tests restore between tests."""

from dataclasses import dataclass, field
from io import BytesIO
from pathlib import Path

from dev.database import open_connection
from mezanino.core.database import Base
from mezanino.core.settings import Settings


def build_delete_all_rows_script() -> str:
    return ";".join(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables))


@dataclass
class Snapshot:
    table_contents: dict[str, bytes] = field(default_factory=dict)
    file_contents: dict[Path, bytes] = field(default_factory=dict)

    async def capture(self, settings: Settings) -> None:
        async with open_connection(settings.database_url) as connection:
            for table in Base.metadata.sorted_tables:
                output = BytesIO()
                await connection.copy_from_table(table.name, output=output)
                self.table_contents[table.name] = output.getvalue()
        self.file_contents = {
            path: path.read_bytes() for path in settings.upload_directory.glob("*")
        }

    async def restore(self, settings: Settings) -> None:
        async with open_connection(settings.database_url) as connection, connection.transaction():
            await connection.execute(build_delete_all_rows_script())
            for table_name, content in self.table_contents.items():
                await connection.copy_to_table(table_name, source=BytesIO(content))
        for path in set(settings.upload_directory.glob("*")) - self.file_contents.keys():
            path.unlink(missing_ok=True)
        for path, content in self.file_contents.items():
            path.write_bytes(content)

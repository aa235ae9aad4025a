"""Inspects an uploaded print file. Nothing here uses the database."""

import re
from dataclasses import dataclass

from mezanino.core.file_types import FileType, validate_upload
from mezanino.printing.page_count import count_pages
from mezanino.printing.schemas import PrintJobCreate

EXTENSIONS = {
    FileType.PDF: (".pdf",),
    FileType.DOCX: (".docx",),
    FileType.JPG: (".jpg", ".jpeg"),
    FileType.PNG: (".png",),
}


@dataclass(frozen=True)
class PrintUpload:
    form: PrintJobCreate
    file_name: str
    file_type: FileType
    pages: int | None


def normalize_file_name(file_name: str, file_type: FileType) -> str:
    """Return a name with no directory separator, whose extension matches the file's content."""
    name = re.sub(r"[/\\]", "_", file_name)
    return name if name.lower().endswith(EXTENSIONS[file_type]) else f"{name}.{file_type}"


async def inspect_upload(form: PrintJobCreate) -> PrintUpload:
    file_type = await validate_upload(form.file, accepted_types=EXTENSIONS)
    pages = await count_pages(form.file.file, file_type)
    return PrintUpload(form, normalize_file_name(form.file_name, file_type), file_type, pages)

"""Identifies an uploaded file by its content."""

from collections.abc import Collection
from enum import StrEnum
from typing import BinaryIO

from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool

from mezanino.core.body_limit import BYTES_PER_MEGABYTE, MAX_UPLOAD_MEGABYTES
from mezanino.core.errors import DomainError, TooLargeError
from mezanino.core.i18n import LocalizedText

# PDF readers accept the %PDF- marker anywhere in the first 1,024 bytes.
HEADER_BYTES = 1024
ZIP_DIRECTORY_SEARCH_BYTES = BYTES_PER_MEGABYTE


class FileType(StrEnum):
    PDF = "pdf"
    DOCX = "docx"
    JPG = "jpg"
    PNG = "png"


MEDIA_TYPES = {
    FileType.PDF: "application/pdf",
    FileType.DOCX: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    FileType.JPG: "image/jpeg",
    FileType.PNG: "image/png",
}


class UnsupportedFileTypeError(DomainError):
    status_code = 415
    code = "unsupported_file_type"
    field = "file"
    message = LocalizedText(
        en="This file is damaged or of another type. Accepted types: {accepted_types}.",
        pt="Este arquivo está danificado ou é de outro tipo. Tipos aceitos: {accepted_types}.",
    )


class EmptyFileError(UnsupportedFileTypeError):
    code = "empty_file"
    message = LocalizedText(en="This file is empty.", pt="Este arquivo está vazio.")


def detect_file_type(file: BinaryIO, size_bytes: int) -> FileType | None:
    header = file.read(HEADER_BYTES)
    if header.startswith(b"\xff\xd8\xff"):
        return FileType.JPG
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return FileType.PNG
    if header.startswith(b"PK\x03\x04"):
        # The archive's directory is searched as bytes: parsing it costs memory for every entry.
        file.seek(max(0, size_bytes - ZIP_DIRECTORY_SEARCH_BYTES))
        tail = file.read()
        return FileType.DOCX if b"word/document" in tail and b"PK\x05\x06" in tail else None
    return FileType.PDF if b"%PDF-" in header else None


async def validate_upload(upload: UploadFile, *, accepted_types: Collection[FileType]) -> FileType:
    """Return the type of `upload`; refuse it if it is empty, too large or of another type."""
    if not upload.size:
        raise EmptyFileError
    if upload.size > MAX_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE:
        raise TooLargeError(size_bytes=upload.size, limit_megabytes=MAX_UPLOAD_MEGABYTES)
    file_type = await run_in_threadpool(detect_file_type, upload.file, upload.size)
    await upload.seek(0)
    if file_type is None or file_type not in accepted_types:
        raise UnsupportedFileTypeError(accepted_types=", ".join(accepted_types).upper())
    return file_type

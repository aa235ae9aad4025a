"""Counts a file's pages. A PDF is parsed in a child process with a memory limit and a timeout."""

import asyncio
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

import structlog

from mezanino.core.body_limit import BYTES_PER_MEGABYTE
from mezanino.core.file_types import FileType
from mezanino.printing.schemas import MAX_PAGE_COUNT

MAX_CONCURRENT_PARSERS = 2
PARSER_MEMORY_BYTES = 192 * BYTES_PER_MEGABYTE
PARSER_CPU_SECONDS = 5
# Includes the wait for a free parser, and is below the app's 30-second idle timeout of uploads.
TIMEOUT_SECONDS = 15
PARSER_COMMAND = (sys.executable, "-m", "mezanino.printing.pdf_parser")

parser_executor = ThreadPoolExecutor(MAX_CONCURRENT_PARSERS, thread_name_prefix="pdf_parser")
logger = structlog.get_logger()


def run_pdf_parser(file: BinaryIO, deadline: float) -> int | None:
    """Return the parser's count, or None if it fails or passes `deadline` (time.monotonic)."""
    try:
        output = subprocess.check_output(
            [*PARSER_COMMAND, str(PARSER_MEMORY_BYTES), str(PARSER_CPU_SECONDS)],
            input=file.read(),
            stderr=subprocess.DEVNULL,
            timeout=deadline - time.monotonic(),
        )
    except (subprocess.SubprocessError, OSError) as error:
        logger.warning("pdf_page_count_failed", error_type=type(error).__name__)
        return None
    page_count = int(output)
    return page_count if 1 <= page_count <= MAX_PAGE_COUNT else None


async def count_pages(file: BinaryIO, file_type: FileType) -> int | None:
    """Return the number of pages, or None if staff must enter it."""
    if file_type is FileType.PDF:
        deadline = time.monotonic() + TIMEOUT_SECONDS
        return await asyncio.wrap_future(parser_executor.submit(run_pdf_parser, file, deadline))
    return None if file_type is FileType.DOCX else 1

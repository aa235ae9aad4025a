from io import BytesIO

import pytest
from pypdf import PdfWriter

from dev.sample.documents import build_blank_pdf
from mezanino.core.body_limit import BYTES_PER_MEGABYTE
from mezanino.core.file_types import FileType
from mezanino.printing import page_count
from tests.support.printing import post_print_job


async def count_written_pages(writer):
    file = BytesIO()
    writer.write(file)
    file.seek(0)
    return await page_count.count_pages(file, FileType.PDF)


@pytest.fixture
def writer():
    return PdfWriter(clone_from=BytesIO(build_blank_pdf(2)))


@pytest.fixture
def connection_counts(runtime, monkeypatch):
    """Replace the parser with one that records the number of database connections in use."""
    counts = []
    monkeypatch.setattr(
        page_count, "run_pdf_parser", lambda *_: counts.append(runtime.engine.pool.checkedout())
    )
    return counts


async def test_pdf_near_the_size_limit_is_counted(writer):
    writer.add_attachment("scan", bytes(19 * BYTES_PER_MEGABYTE))

    assert await count_written_pages(writer) == 2


@pytest.mark.skipif("sys.platform != 'linux'")
async def test_pdf_that_exceeds_the_memory_limit_is_uncounted(writer, monkeypatch):
    monkeypatch.setattr(page_count, "PARSER_MEMORY_BYTES", 16 * BYTES_PER_MEGABYTE)
    writer.add_attachment("scan", bytes(19 * BYTES_PER_MEGABYTE))

    assert await count_written_pages(writer) is None


async def test_pdf_that_exceeds_the_timeout_is_uncounted(writer, monkeypatch):
    monkeypatch.setattr(page_count, "TIMEOUT_SECONDS", 0.001)

    assert await count_written_pages(writer) is None


async def test_encrypted_pdf_is_uncounted(writer):
    writer.encrypt(user_password="", owner_password="owner")

    assert await count_written_pages(writer) is None


async def test_pdf_without_pages_is_uncounted():
    assert await count_written_pages(PdfWriter()) is None


async def test_no_database_connection_is_held_while_parsing(member, connection_counts):
    await post_print_job(member, build_blank_pdf(1), "a.pdf")

    assert connection_counts == [0]


async def test_anonymous_upload_is_not_parsed(anonymous, connection_counts):
    response = await post_print_job(anonymous, build_blank_pdf(1), "a.pdf")

    assert (response.status_code, connection_counts) == (401, [])

import asyncio
from urllib.parse import quote

import pytest

from dev.sample.documents import build_blank_pdf, build_docx
from tests.support.members import create_member
from tests.support.printing import (
    JPG_CONTENT,
    PNG_CONTENT,
    create_print_job,
    list_stored_files,
    post_print_job,
)
from tests.support.responses import get_refusal, list_items

MAX_SIZE_BYTES = 20_971_520


@pytest.mark.parametrize(
    ("content", "name", "expected_pages", "expected_price_cents"),
    [
        pytest.param(build_blank_pdf(3), "a.pdf", 3, 300, id="pdf"),
        pytest.param(b"%PDF-1.7 truncated", "a.pdf", None, None, id="damaged pdf"),
        pytest.param(build_docx(), "peticao.DOCX", None, None, id="docx"),
        pytest.param(JPG_CONTENT, "a.jpeg", 1, 100, id="jpg"),
        pytest.param(PNG_CONTENT, "a.png", 1, 100, id="png"),
    ],
)
async def test_price_is_pages_times_copies_times_page_price(
    member, content, name, expected_pages, expected_price_cents
):
    job = await create_print_job(member, content, name, copies=2, duplex=True)

    assert (job["pages"], job["priceCents"]) == (expected_pages, expected_price_cents)


async def test_color_job_uses_the_color_page_price(member):
    job = await create_print_job(member, color=True, expectedPagePriceCents=150)

    assert job["priceCents"] == 150


@pytest.mark.parametrize(("copies", "expected_status"), [(0, 422), (1, 201), (50, 201), (51, 422)])
async def test_copies_are_from_1_to_50(member, copies, expected_status):
    assert (await post_print_job(member, copies=copies)).status_code == expected_status


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"),
    [(MAX_SIZE_BYTES, 201), (MAX_SIZE_BYTES + 1, 413), (25 * 1024 * 1024, 413)],
)
async def test_size_limit_is_20_megabytes_inclusive(member, size_bytes, expected_status):
    response = await post_print_job(member, PNG_CONTENT.ljust(size_bytes))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("options", "expected_refusal"),
    [
        ({"content": b"plain text", "name": "a.pdf"}, (415, "unsupported_file_type")),
        ({"content": b""}, (415, "empty_file")),
        ({"expectedPagePriceCents": 40}, (409, "price_changed")),
        ({"fileName": "a\x00.png"}, (422, "invalid_input")),
        ({"name": "a" * 256}, (422, "invalid_input")),
    ],
)
async def test_refused_upload_leaves_no_row_and_no_file(member, runtime, options, expected_refusal):
    response = await post_print_job(member, **options)

    assert get_refusal(response) == expected_refusal
    assert await list_items(member, "/print-jobs") == []
    assert list_stored_files(runtime) == []


@pytest.mark.parametrize("body", [{}, {"json": [1]}, {"data": {"file": "text"}}])
async def test_request_without_a_file_is_invalid(member, body):
    assert get_refusal(await member.post("/print-jobs", **body)) == (422, "invalid_input")


async def test_refusal_after_the_file_is_written_deletes_it(staff, runtime):
    inactive_member = await create_member(runtime, active=False)

    response = await post_print_job(staff, memberId=str(inactive_member.id))

    assert get_refusal(response) == (409, "member_inactive")
    assert list_stored_files(runtime) == []


async def test_unwritable_upload_directory_leaves_no_job(member, runtime):
    runtime.settings.upload_directory.touch()

    response = await post_print_job(member)

    assert get_refusal(response) == (503, "storage_unavailable")
    assert await list_items(member, "/print-jobs") == []


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"name": "Procuração.png"}, "Procuração.png"),
        ({"name": "Procura__o.png", "fileName": "Procuração.PNG"}, "Procuração.PNG"),
        ({"fileName": "2027/planta.png"}, "2027_planta.png"),
        ({"fileName": "planta.pdf"}, "planta.pdf.png"),
    ],
)
async def test_file_name_keeps_accents_and_matches_the_content(member, fields, expected_name):
    assert (await create_print_job(member, **fields))["fileName"] == expected_name


async def test_retries_with_one_idempotency_key_create_one_job(member, runtime):
    headers = {"Idempotency-Key": "retry"}

    jobs = await asyncio.gather(*(create_print_job(member, headers=headers) for _ in range(3)))

    (stored_job,) = await list_items(member, "/print-jobs")
    assert {job["id"] for job in jobs} == {stored_job["id"]}
    assert len(list_stored_files(runtime)) == 1


async def test_staff_download_the_uploaded_bytes(member, staff):
    content = build_blank_pdf(2)
    job = await create_print_job(member, content, "Procuração.pdf")

    response = await staff.get(f"/print-jobs/{job['id']}/file")

    assert (response.content, response.headers["content-type"]) == (content, "application/pdf")


async def test_download_keeps_the_accented_file_name(member, staff):
    job = await create_print_job(member, build_blank_pdf(1), "Procuração.pdf")

    response = await staff.get(job["filePath"])

    assert response.headers["content-disposition"].endswith(f"utf-8''{quote('Procuração.pdf')}")


async def test_docx_without_a_mime_type_is_accepted(member):
    files = {"file": ("peticao.DOCX", build_docx(), "")}

    assert (await member.post("/print-jobs", files=files)).status_code == 201

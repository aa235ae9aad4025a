import pytest

from tests.support.invoices import (
    DUE_DATE,
    PAST_DUE_DATE,
    SLIP_PDF,
    build_lines,
    create_invoice,
    download_slip,
    patch_invoice,
    pay_invoice,
    put_slip,
    void_invoice,
)
from tests.support.printing import PNG_CONTENT, list_stored_files
from tests.support.responses import get_refusal


@pytest.fixture
async def invoice(admin, member):
    return await create_invoice(admin, member, 58830)


async def test_member_downloads_the_attached_slip(admin, member, invoice):
    await put_slip(admin, invoice)

    response = await download_slip(member, invoice)

    assert (response.content, response.headers["content-type"]) == (SLIP_PDF, "application/pdf")


async def test_barcode_is_stored_as_the_typeable_line(admin, invoice):
    response = await put_slip(
        admin, invoice, slipBarcode="34199171800000588301234567890123456789000001"
    )

    assert response.json()["slipBarcode"] == "34191234546789012345767890000010917180000058830"


async def test_replacement_deletes_the_previous_file(admin, member, invoice, runtime):
    await put_slip(admin, invoice)

    await put_slip(admin, invoice, content=PNG_CONTENT)

    assert (await download_slip(member, invoice)).content == PNG_CONTENT
    assert len(list_stored_files(runtime)) == 1


@pytest.mark.parametrize(
    ("values", "expected_refusal"),
    [
        ({"content": b"plain text"}, (415, "unsupported_file_type")),
        ({"content": PNG_CONTENT, "slipBarcode": "123"}, (422, "invalid_slip_number")),
        ({"content": PNG_CONTENT, "slipBarcode": ""}, (422, "invalid_input")),
    ],
)
async def test_refused_replacement_keeps_the_previous_slip(
    admin, member, invoice, values, expected_refusal
):
    await put_slip(admin, invoice)

    response = await put_slip(admin, invoice, **values)

    assert get_refusal(response) == expected_refusal
    assert (await download_slip(member, invoice)).content == SLIP_PDF


async def test_amount_refusal_names_both_values(admin, invoice):
    response = await put_slip(admin, invoice, amount_cents=58829)

    assert response.json()["fields"] == {
        "slipBarcode": "This slip is for R$\xa0588,29, but the invoice is for R$\xa0588,30."
    }


@pytest.mark.parametrize(
    ("due_date", "amount_cents", "is_confirmed", "expected_outcome"),
    [
        (DUE_DATE, 0, False, (200, None)),
        (DUE_DATE, 101, True, (422, "slip_amount_mismatch")),
        (PAST_DUE_DATE, 101, False, (422, "slip_amount_unconfirmed")),
        (PAST_DUE_DATE, 101, True, (200, None)),
        (PAST_DUE_DATE, 99, True, (422, "slip_amount_mismatch")),
    ],
)
async def test_only_an_overdue_invoice_takes_a_confirmed_higher_amount(
    admin, member, due_date, amount_cents, is_confirmed, expected_outcome
):
    invoice = await create_invoice(admin, member, 100, dueDate=due_date)

    response = await put_slip(
        admin, invoice, amount_cents=amount_cents, confirmHigherAmount=is_confirmed
    )

    assert get_refusal(response) == expected_outcome


async def test_missing_slip_answers_404_with_the_next_step(member, invoice):
    response = await download_slip(member, invoice)

    assert response.status_code == 404
    assert response.json()["message"] == "No slip available, contact reception"


@pytest.mark.parametrize("send_change", [pay_invoice, void_invoice])
async def test_paid_or_void_invoice_has_no_slip(admin, member, invoice, send_change):
    await put_slip(admin, invoice)

    await send_change(admin, invoice)

    assert get_refusal(await download_slip(member, invoice)) == (404, "slip_unavailable")


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"dueDate": "2027-01-20"}, 404),
        ({"lines": build_lines(58831)}, 404),
        ({"dueDate": DUE_DATE, "lines": build_lines(58000, 830)}, 200),
    ],
)
async def test_changed_total_or_due_date_detaches_the_slip(
    admin, member, invoice, changes, expected_status
):
    await put_slip(admin, invoice)

    await patch_invoice(admin, invoice, **changes)

    assert (await download_slip(member, invoice)).status_code == expected_status

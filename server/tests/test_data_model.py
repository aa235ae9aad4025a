"""Each list carries the fields of the data model, which API clients rely on."""

import pytest

from tests.support.invoices import SLIP_PDF
from tests.support.members import create_push_token
from tests.support.printing import PNG_CONTENT
from tests.support.records import RecordFactory
from tests.support.responses import list_items


@pytest.mark.parametrize(
    ("kind", "path", "field_names"),
    [
        ("company", "/companies", "name taxId"),
        ("room", "/rooms", "name type capacity equipment hourlyPrice packageEligible active"),
        (
            "reservation",
            "/reservations",
            "roomId memberId title start end state packageId priceCents updatedAt",
        ),
        ("package", "/packages", "memberId totalMinutes usedMinutes validUntil createdAt"),
        ("session", "/sessions", "memberId inAt outAt minutes packageId"),
        ("item", "/items", "name priceCents active"),
        ("order", "/orders", "memberId lines note state totalCents createdAt"),
        (
            "print_job",
            "/print-jobs",
            "memberId filePath fileName pages copies color duplex note state reason priceCents",
        ),
        (
            "invoice",
            "/invoices",
            "memberId number month lines totalCents dueDate state slipPath slipBarcode",
        ),
        ("alert", "/alerts", "memberId kind from detail createdAt readAt"),
        ("message", "/messages", "memberId from phone body takenBy createdAt"),
        ("notice", "/notices", "category title body eventAt createdBy createdAt"),
    ],
)
async def test_list_items_have_the_data_model_fields(admin, member, kind, path, field_names):
    await RecordFactory(member, admin).create_record(kind)

    items = await list_items(admin, path, memberId=member.id)

    assert items[0].keys() >= {"id", *field_names.split()}


async def test_profile_has_the_data_model_fields(member):
    field_names = "id authId name phone companyId role pushTokens prefs deletionRequested createdAt"

    assert (await member.get("/me")).json().keys() >= set(field_names.split())


async def test_profile_lists_only_the_members_own_push_tokens(member, other_member):
    token = await create_push_token(member)
    await create_push_token(other_member)

    assert (await member.get("/me")).json()["pushTokens"] == [token]


@pytest.mark.parametrize(
    ("kind", "path", "field_name", "expected_content"),
    [
        ("print_job", "/print-jobs", "filePath", PNG_CONTENT),
        ("invoice", "/invoices", "slipPath", SLIP_PDF),
    ],
    ids=["print file", "slip"],
)
async def test_file_path_is_the_download_route(
    admin, member, kind, path, field_name, expected_content
):
    await RecordFactory(member, admin).create_record(kind)

    (item,) = await list_items(member, path)

    assert (await member.get(item[field_name])).content.startswith(expected_content)

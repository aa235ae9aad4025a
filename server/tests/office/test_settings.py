import pytest

from tests.support.accounts import list_audit_descriptions
from tests.support.reservations import create_reservation, post_reservation
from tests.support.responses import get_refusal, list_items
from tests.support.time import TODAY


def build_hours(opens_at, closes_at):
    return {"weekday": TODAY.weekday(), "opensAt": opens_at, "closesAt": closes_at}


async def test_update_changes_only_the_given_settings(admin, member):
    previous_office = (await member.get("/office")).json()
    changes = {"city": "Campinas", "helpUrl": "https://example.com/ajuda", "monoPagePriceCents": 0}

    await admin.patch("/office", json=changes)

    assert (await member.get("/office")).json() == previous_office | changes


async def test_time_zone_change_applies_to_its_own_response(admin):
    response = await admin.patch("/office", json={"timeZone": "America/Manaus"})

    assert response.json()["now"].endswith("04:00:00-04:00")


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"openingHours": [build_hours("08:15", "20:00")]}, "openingHours.0.opensAt"),
        ({"openingHours": [build_hours("08:00", "24:30")]}, "openingHours.0.closesAt"),
        ({"openingHours": [build_hours("08:00", "08:00")]}, "openingHours.0"),
        ({"openingHours": [build_hours("08:00", "20:00")] * 2}, "openingHours"),
        ({"closedDates": ["2027-02-30"]}, "closedDates.0"),
        ({"timeZone": "America/Atlantis"}, "timeZone"),
        ({"helpUrl": "ftp://example.com/ajuda"}, "helpUrl"),
        ({"privacyUrl": "example.com"}, "privacyUrl"),
        ({"pixKey": "a" * 61 + "@mail.example.com"}, "pixKey"),
        ({"colorPagePriceCents": -1}, "colorPagePriceCents"),
    ],
)
async def test_invalid_setting_is_refused_with_its_field(admin, changes, expected_field):
    assert list((await admin.patch("/office", json=changes)).json()["fields"]) == [expected_field]


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({"openingHours": [build_hours("10:00", "11:00")]}, 0),
        ({"openingHours": [build_hours("10:30", "24:00")]}, 1),
        ({"openingHours": [build_hours("08:00", "10:30")]}, 1),
        ({"openingHours": []}, 1),
        ({"closedDates": [str(TODAY)]}, 1),
        ({"timeZone": "Asia/Tokyo"}, 1),
    ],
)
async def test_update_lists_the_affected_reservations(admin, member, room, changes, expected_count):
    await create_reservation(member, room, "10:00", "11:00")

    affected = (await admin.patch("/office", json=changes)).json()["affectedReservations"]

    assert [item["memberName"] for item in affected] == ["Ana Souza"] * expected_count
    assert await list_items(admin, "/office/affected-reservations") == affected


async def test_closed_date_refuses_new_reservations_and_cancels_none(admin, member, room):
    reservation = await create_reservation(member, room, "14:00", "15:00")

    await admin.patch("/office", json={"closedDates": [str(TODAY)]})

    assert get_refusal(await post_reservation(member, room)) == (422, "office_closed")
    assert (await member.get(f"/reservations/{reservation['id']}")).json()["state"] == "booked"


async def test_only_a_changed_price_is_audited(admin, runtime):
    await admin.patch("/office", json={"payPerUseHourlyPriceCents": 2500, "monoPagePriceCents": 50})

    assert await list_audit_descriptions(runtime) == [
        "Changed the pay-per-use hour from R$\u00a020,00 to R$\u00a025,00"
    ]

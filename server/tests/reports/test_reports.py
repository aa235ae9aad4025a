from datetime import date

from mezanino.charges.models import ChargeKind
from tests.support.accounts import create_company
from tests.support.database import update_office
from tests.support.invoices import create_charge, create_invoice, pay_invoice, void_invoice
from tests.support.reservations import cancel_reservation, create_reservation, create_room
from tests.support.responses import list_items
from tests.support.room_blocks import create_block
from tests.support.time import build_timestamp

LAST_EVENING_OF_DECEMBER = build_timestamp("22:00", day=date(2026, 12, 31))
TUESDAY_MORNINGS = [{"weekday": 1, "opens_at": "09:00", "closes_at": "12:00"}]


async def get_report(admin, month="2027-01"):
    return (await admin.get("/reports", params={"month": month})).raise_for_status().json()


async def get_overview(admin):
    return (await admin.get("/reports/overview")).raise_for_status().json()


async def test_revenue_follows_the_office_month(admin, member):
    await create_charge(member, 600, occurred_at=LAST_EVENING_OF_DECEMBER)
    await create_charge(member, 950, occurred_at=build_timestamp("04:00"))

    revenue = (await get_report(admin))["revenue"]

    assert [month["totalCents"] for month in revenue] == [0, 0, 0, 0, 600, 950]


async def test_revenue_is_split_by_category(admin, member):
    await create_charge(member, 9000, kind=ChargeKind.RESERVATION)
    await create_charge(member, 4500, kind=ChargeKind.LATE_CANCELLATION)
    await create_charge(member, 600, kind=ChargeKind.ORDER)

    categories = (await get_report(admin, "2026-12"))["revenue"][-1]["categories"]

    totals = {item["category"]: item["totalCents"] for item in categories if item["totalCents"]}
    assert totals == {"rooms": 13500, "items": 600}


async def test_deleting_a_member_changes_no_past_revenue(admin, member):
    await create_charge(member, 600, kind=ChargeKind.ORDER, occurred_at=LAST_EVENING_OF_DECEMBER)
    await void_invoice(admin, await create_invoice(admin, member))
    await pay_invoice(admin, await create_invoice(admin, member, 950, month="2027-01"))
    expected_report = await get_report(admin)

    (await admin.delete(f"/members/{member.id}")).raise_for_status()

    assert await get_report(admin) == expected_report


async def test_consumption_is_summed_by_company(admin, member, other_member):
    company = await create_company(admin, name="Souza Advocacia")
    await admin.patch(f"/members/{member.id}", json={"companyId": company["id"]})
    await create_charge(member, 700)
    await create_charge(member, 300)
    await create_charge(other_member, 200)

    companies = (await get_report(admin, "2026-12"))["companies"]

    totals = [(item["name"], item["totalCents"]) for item in companies]
    assert totals == [("Souza Advocacia", 1000), (None, 200)]


async def test_room_occupancy_counts_open_days_up_to_today(admin, member, room, runtime):
    await update_office(runtime, opening_hours=TUESDAY_MORNINGS)
    await create_reservation(member, room, "09:00", "10:30")
    await create_reservation(member, room, "09:00", "12:00", day_offset=7)

    (room_occupancy,) = (await get_report(admin))["occupancy"]["rooms"]

    assert (room_occupancy["bookedMinutes"], room_occupancy["percent"]) == (90, 25)


async def test_hour_occupancy_splits_a_reservation_at_the_hour(admin, member, room, runtime):
    await update_office(runtime, opening_hours=TUESDAY_MORNINGS)
    await create_reservation(member, room, "09:00", "10:30")

    hours = (await get_report(admin))["occupancy"]["hours"]

    assert {item["hour"]: item["percent"] for item in hours} == {9: 50, 10: 25, 11: 0}


async def test_room_use_omits_cancellations_and_blocks(admin, member, room, runtime):
    await create_reservation(member, room, "08:00", "14:00")
    await cancel_reservation(member, await create_reservation(member, room, "14:00", "20:00"))
    await create_block(admin, await create_room(runtime, name="Cedro"))

    assert (await get_overview(admin))["roomUsePercent"] == 25


async def test_overview_offers_to_close_the_previous_month(admin, member):
    await create_charge(member, 600, occurred_at=LAST_EVENING_OF_DECEMBER)
    await create_charge(member, 950, occurred_at=build_timestamp("04:00"))

    overview = await get_overview(admin)

    assert (overview["closingMonth"], overview["uninvoiced"]["totalCents"]) == ("2026-12", 600)


async def test_overview_of_a_new_office_counts_nothing(admin):
    assert set((await get_overview(admin))["counts"].values()) == {0}


async def test_audit_log_says_who_changed_what_for_whom(admin, member):
    await admin.patch(f"/members/{member.id}", json={"role": "staff"})

    (entry,) = await list_items(admin, "/audit-log")

    assert (entry["actorName"], entry["description"], entry["memberName"]) == (
        "Helena Prado",
        "Changed the role from member to reception",
        "Ana Souza",
    )

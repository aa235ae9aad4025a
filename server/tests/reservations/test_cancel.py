import pytest

from tests.support.charges import list_charge_amounts
from tests.support.packages import create_package, get_used_minutes
from tests.support.reservations import cancel_reservation, create_reservation, post_reservation
from tests.support.responses import get_refusal
from tests.support.time import build_timestamp


@pytest.fixture
async def imminent_reservation(member, room, clock):
    reservation = await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp("09:00")
    return reservation


@pytest.mark.parametrize(
    ("cancelled_at", "expected_amounts"),
    [("07:30", []), ("08:00", []), ("08:00:01", [9000]), ("08:45", [9000])],
)
async def test_cancellation_is_charged_under_120_minutes_ahead(
    member, room, runtime, clock, cancelled_at, expected_amounts
):
    reservation = await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp(cancelled_at)

    (await cancel_reservation(member, reservation)).raise_for_status()

    assert await list_charge_amounts(runtime) == expected_amounts


@pytest.mark.parametrize(("cancelled_at", "expected_minutes"), [("05:00", 0), ("09:00", 60)])
async def test_only_a_free_cancellation_returns_package_minutes(
    member, room, runtime, clock, cancelled_at, expected_minutes
):
    package = await create_package(member)
    reservation = await create_reservation(member, room, "10:00", "11:00")
    clock.fixed_now = build_timestamp(cancelled_at)

    (await cancel_reservation(member, reservation)).raise_for_status()

    assert await get_used_minutes(runtime, package) == expected_minutes


async def test_late_cancellation_releases_the_slot(
    member, other_member, room, imminent_reservation
):
    await cancel_reservation(member, imminent_reservation)

    assert (await post_reservation(other_member, room, "10:00", "11:00")).status_code == 201


async def test_expect_no_charge_is_refused_once_a_charge_applies(member, imminent_reservation):
    response = await cancel_reservation(member, imminent_reservation, expectNoCharge=True)

    assert get_refusal(response) == (409, "cancellation_charge_applies")


async def test_repeated_late_cancellation_charges_once(member, runtime, imminent_reservation):
    await cancel_reservation(member, imminent_reservation)

    response = await cancel_reservation(member, imminent_reservation)

    assert (response.status_code, await list_charge_amounts(runtime)) == (200, [9000])


async def test_started_reservation_cannot_be_cancelled(member, clock, imminent_reservation):
    clock.fixed_now = build_timestamp("10:00")

    response = await cancel_reservation(member, imminent_reservation)

    assert get_refusal(response) == (409, "reservation_started")

import pytest

from tests.support.charges import list_charge_amounts
from tests.support.packages import create_package, get_used_minutes
from tests.support.reservation_series import build_series_request, create_series
from tests.support.reservations import cancel_reservation, create_reservation
from tests.support.responses import get_refusal, list_items
from tests.support.time import build_timestamp


@pytest.fixture
async def series(member, room):
    return await create_series(member, build_series_request(room))


async def cancel_following(user, reservation, **params):
    return await user.delete(f"/reservations/{reservation['id']}/following", params=params)


async def list_upcoming(user):
    return await list_items(user, "/reservations", period="upcoming")


async def test_cancelling_one_keeps_the_rest(member, series):
    await cancel_reservation(member, series[1])

    assert await list_upcoming(member) == [series[0], series[2]]


async def test_cancelling_the_following_keeps_earlier_and_unrelated_ones(member, room, series):
    unrelated_reservation = await create_reservation(member, room, day_offset=21)

    await cancel_following(member, series[1])

    assert await list_upcoming(member) == [series[0], unrelated_reservation]


async def test_only_the_late_occurrence_keeps_its_minutes(member, room, runtime, clock):
    package = await create_package(member)
    series = await create_series(member, build_series_request(room))
    clock.fixed_now = build_timestamp("09:00")

    await cancel_following(member, series[0], expectedLateCount=1)

    assert await get_used_minutes(runtime, package) == 60


async def test_repeated_request_charges_the_late_occurrence_once(member, series, runtime, clock):
    clock.fixed_now = build_timestamp("09:00")
    await cancel_following(member, series[0])

    response = await cancel_following(member, series[0])

    assert (response.status_code, await list_charge_amounts(runtime)) == (200, [9000])


async def test_preview_splits_free_and_late_costs(member, series, clock):
    clock.fixed_now = build_timestamp("09:00")

    response = await member.get(f"/reservations/{series[0]['id']}/following")

    assert response.json() == {
        "free": {"reservationCount": 2, "packageMinutes": 0, "priceCents": 18000},
        "late": {"reservationCount": 1, "packageMinutes": 0, "priceCents": 9000},
    }


async def test_unexpected_charge_cancels_nothing(member, series, clock):
    clock.fixed_now = build_timestamp("09:00")

    response = await cancel_following(member, series[0], expectedLateCount=0)

    assert get_refusal(response) == (409, "cancellation_charge_applies")
    assert await list_upcoming(member) == series


async def test_reservation_outside_a_series_is_refused(member, room):
    response = await cancel_following(member, await create_reservation(member, room))

    assert get_refusal(response) == (409, "not_in_series")

import asyncio
from datetime import timedelta

import pytest

from tests.support.database import update_office
from tests.support.packages import create_package, get_used_minutes
from tests.support.reservation_series import (
    build_series_request,
    create_series,
    post_series,
    preview_series,
)
from tests.support.reservations import create_reservation, create_room
from tests.support.responses import count_statuses, get_refusal, list_items
from tests.support.time import TODAY


def list_outcomes(preview):
    return [item["skipReason"] or item["quote"]["priceCents"] for item in preview["occurrences"]]


async def post_series_concurrently(*user_requests):
    calls = [(*pair, await preview_series(*pair)) for pair in user_requests]
    return await asyncio.gather(*(post_series(*call) for call in calls))


async def test_preview_marks_taken_and_closed_dates(member, other_member, room, runtime):
    await create_reservation(other_member, room, "10:30", "12:00", day_offset=7)
    await update_office(runtime, closed_dates=[TODAY + timedelta(days=14)])

    preview = await preview_series(member, build_series_request(room, week_count=4))

    assert list_outcomes(preview) == [9000, "taken", "closed", 9000]


@pytest.mark.parametrize(
    "package_values", [{"total_minutes": 150}, {"valid_until": TODAY + timedelta(days=7)}]
)
async def test_occurrences_beyond_the_package_are_priced(member, room, package_values):
    await create_package(member, **package_values)

    preview = await preview_series(member, build_series_request(room))

    assert list_outcomes(preview) == [0, 0, 9000]
    assert (preview["packageMinutes"], preview["priceCents"]) == (120, 9000)


async def test_skipped_date_is_not_booked_and_uses_no_minutes(member, other_member, room):
    await create_package(member, total_minutes=120)
    await create_reservation(other_member, room, day_offset=7)

    reservations = await create_series(member, build_series_request(room))

    assert [(item["start"], item["priceCents"]) for item in reservations] == [
        ("2027-01-12T10:00:00-03:00", 0),
        ("2027-01-26T10:00:00-03:00", 0),
    ]


async def test_time_of_day_survives_a_daylight_saving_change(member, room, runtime):
    await update_office(runtime, time_zone="Europe/Lisbon")

    reservations = await create_series(member, build_series_request(room, week_count=26))

    assert {item["start"][11:] for item in reservations} == {"13:00:00Z", "13:00:00+01:00"}


@pytest.mark.parametrize(
    ("start", "week_count", "expected_code"),
    [
        ("10:00", 1, "invalid_input"),
        ("10:00", 27, "invalid_input"),
        ("10:15", 3, "off_step_time"),
        ("04:00", 3, "start_in_past"),
    ],
)
async def test_invalid_series_is_refused(member, room, start, week_count, expected_code):
    request = build_series_request(room, start, week_count=week_count)

    response = await member.get("/reservation-series/preview", params=request)

    assert get_refusal(response) == (422, expected_code)


async def test_nothing_is_booked_if_a_date_was_taken_after_the_preview(member, other_member, room):
    request = build_series_request(room)
    preview = await preview_series(member, request)
    await create_reservation(other_member, room, day_offset=14)

    response = await post_series(member, request, preview)

    assert get_refusal(response) == (409, "series_changed")
    assert await list_items(member, "/reservations") == []


async def test_nothing_is_booked_if_a_cost_changed_after_the_preview(member, room):
    await create_package(member, total_minutes=180)
    request = build_series_request(room)
    preview = await preview_series(member, request)
    await create_reservation(member, room, "15:00", "15:30")

    assert get_refusal(await post_series(member, request, preview)) == (409, "series_changed")


async def test_simultaneous_overlapping_series_book_only_one(member, other_member, room):
    responses = await post_series_concurrently(
        (member, build_series_request(room, "10:00", "11:00", week_count=26)),
        (other_member, build_series_request(room, "10:30", "11:30", week_count=26)),
    )

    assert {get_refusal(response) for response in responses} == {
        (201, None),
        (409, "series_changed"),
    }


async def test_simultaneous_series_do_not_overdraw_a_package(member, runtime):
    package = await create_package(member, total_minutes=240)
    rooms = [await create_room(runtime, name=name) for name in "ABC"]

    responses = await post_series_concurrently(
        *((member, build_series_request(room)) for room in rooms)
    )

    assert count_statuses(responses) == {201: 1, 409: 2}
    assert await get_used_minutes(runtime, package) == 180

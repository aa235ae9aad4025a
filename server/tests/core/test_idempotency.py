import asyncio
from datetime import timedelta

from mezanino.core.idempotency import IdempotencyRecord, delete_expired_idempotency_records
from tests.support.database import fetch_rows
from tests.support.reservations import post_reservation
from tests.support.responses import get_refusal

HEADERS = {"Idempotency-Key": "key-1"}


async def test_repeated_request_returns_the_first_result(member, room):
    first_response = await post_reservation(member, room, headers=HEADERS)

    response = await post_reservation(member, room, headers=HEADERS)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_concurrent_requests_with_one_key_create_one_record(member, room):
    requests = (post_reservation(member, room, headers=HEADERS) for _ in range(5))

    responses = await asyncio.gather(*requests)

    assert len({response.json()["id"] for response in responses}) == 1


async def test_key_reused_with_another_body_is_refused(member, room):
    await post_reservation(member, room, headers=HEADERS)

    response = await post_reservation(member, room, "12:00", "13:00", headers=HEADERS)

    assert get_refusal(response) == (409, "idempotency_key_reused")


async def test_key_is_scoped_to_the_caller(member, other_member, room):
    await post_reservation(member, room, headers=HEADERS)

    response = await post_reservation(other_member, room, headers=HEADERS)

    assert get_refusal(response) == (409, "slot_taken")


async def test_refused_request_does_not_use_the_key(member, room):
    await post_reservation(member, room, "10:10", "11:00", headers=HEADERS)

    assert (await post_reservation(member, room, headers=HEADERS)).status_code == 201


async def test_key_is_deleted_after_24_hours(member, room, runtime, clock):
    await post_reservation(member, room, headers=HEADERS)
    clock.fixed_now += timedelta(hours=24, seconds=1)

    await delete_expired_idempotency_records(runtime)

    assert await fetch_rows(runtime, IdempotencyRecord) == []

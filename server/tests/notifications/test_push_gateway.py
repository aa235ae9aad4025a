import asyncio
from datetime import timedelta

import httpx
import pytest
from structlog.testing import capture_logs

from dev.push_gateway import run_push_gateway
from mezanino.core.services import PushPlatform, UnregisteredPushTokenError
from mezanino.notifications.push_gateway import (
    PushFailedError,
    PushGatewaySettings,
    create_push_sender,
)
from tests.support.time import DEFAULT_NOW

EXPIRES_AT = DEFAULT_NOW + timedelta(minutes=10)
COMMON_FIELDS = {
    "notif_id": "0",
    "tokens": ["token"],
    "title": "Ligação",
    "message": "Cartório",
    "priority": "high",
}
IOS_FIELDS = {
    "platform": 1,
    "topic": "br.com.mezanino.app",
    "push_type": "alert",
    "sound": "default",
    "badge": 3,
    "expiration": int(EXPIRES_AT.timestamp()),
    "data": {"body": {"link": "/alerts"}},
}
ANDROID_FIELDS = {
    "platform": 2,
    "android": {"notification": {"channel_id": "alerts"}, "ttl": "600s"},
    "data": {"body": '{"link": "/alerts"}', "badge": "3"},
}


@pytest.fixture
def gateway():
    with run_push_gateway() as gateway:
        yield gateway


@pytest.fixture
def sender(gateway, clock):
    return create_push_sender(PushGatewaySettings(push_gateway_url=gateway.url), clock)


@pytest.mark.parametrize(
    ("platform", "expected_fields"),
    [(PushPlatform.IOS, IOS_FIELDS), (PushPlatform.ANDROID, ANDROID_FIELDS)],
)
async def test_notification_has_the_fields_of_its_platform(
    gateway, sender, platform, expected_fields
):
    options = {"data": {"link": "/alerts"}, "badge": 3, "expires_at": EXPIRES_AT}

    await sender.send("token", "Ligação", "Cartório", platform=platform, **options)

    assert gateway.batches == [[COMMON_FIELDS | expected_fields]]


@pytest.mark.parametrize(
    ("gateway_error", "expected_error"),
    [
        ("Unregistered", UnregisteredPushTokenError),
        ("NotRegistered", UnregisteredPushTokenError),
        ("Requested entity was not found.", UnregisteredPushTokenError),
        ("BadDeviceToken", PushFailedError),
        ("ExpiredProviderToken", PushFailedError),
        ("max capacity reached", PushFailedError),
    ],
)
async def test_failure_in_a_200_response_raises(gateway, sender, gateway_error, expected_error):
    gateway.errors_by_token["token"] = gateway_error

    with pytest.raises(expected_error):
        await sender.send("token", "Title", "Body")


async def test_error_status_raises(gateway, clock):
    sender = create_push_sender(PushGatewaySettings(push_gateway_url=f"{gateway.url}/v0"), clock)

    with pytest.raises(httpx.HTTPStatusError):
        await sender.send("token", "Title", "Body")


async def send_concurrently(sender, *, push_count):
    sends = (sender.send(f"token-{index}", "Title", "Body") for index in range(push_count))
    return await asyncio.gather(*sends, return_exceptions=True)


async def test_concurrent_pushes_share_requests_of_at_most_100(gateway, sender):
    await send_concurrently(sender, push_count=250)

    assert sorted(len(batch) for batch in gateway.batches) == [50, 100, 100]


async def test_failure_in_a_shared_request_raises_only_for_its_push(gateway, sender):
    gateway.errors_by_token["token-107"] = "Unregistered"

    errors = await send_concurrently(sender, push_count=120)

    assert [index for index, error in enumerate(errors) if error] == [107]


async def test_missing_gateway_url_is_logged_once(clock):
    with capture_logs() as logs:
        sender = create_push_sender(PushGatewaySettings(push_gateway_url=None), clock)
        await send_concurrently(sender, push_count=2)

    assert [log["event"] for log in logs] == ["push_disabled"]

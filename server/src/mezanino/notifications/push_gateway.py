"""The production PushSender: a client of the gorush gateway (github.com/appleboy/gorush)."""

import asyncio
import json
import re
from collections.abc import Mapping
from datetime import datetime

import httpx
import structlog
from pydantic import HttpUrl
from pydantic_settings import BaseSettings

from mezanino.core.clock import Clock
from mezanino.core.services import PushPlatform, PushSender, UnregisteredPushTokenError

GATEWAY_TIMEOUT_SECONDS = 20
MAX_NOTIFICATIONS_PER_REQUEST = 100
IOS_PLATFORM_CODE = 1
ANDROID_PLATFORM_CODE = 2
ANDROID_CHANNEL_ID = "alerts"
# gorush passes on only the error's text: the reason from APNs, or the message from FCM.
UNREGISTERED_ERROR_PATTERN = re.compile(
    "unregistered|notregistered|requested entity was not found", re.IGNORECASE
)

Notification = dict[str, object]

logger = structlog.get_logger()


class PushGatewaySettings(BaseSettings):
    push_gateway_url: HttpUrl | None = None
    push_ios_topic: str = "br.com.mezanino.app"


class PushFailedError(Exception):
    """The gateway accepted the request, and reported that this push failed."""


class GatewayPushSender:
    """The `send` calls of one event loop iteration share a request."""

    batch_task: asyncio.Task[dict[str, str]]

    def __init__(self, *, gateway_url: str, ios_topic: str, clock: Clock) -> None:
        self.push_url = gateway_url.rstrip("/") + "/api/push"
        self.ios_topic = ios_topic
        self.clock = clock
        self.ssl_context = httpx.create_ssl_context()
        self.open_batch: list[Notification] = []

    async def send(
        self,
        token: str,
        title: str,
        body: str,
        *,
        platform: PushPlatform | None = None,
        data: Mapping[str, str] | None = None,
        badge: int | None = None,
        expires_at: datetime | None = None,
    ) -> None:
        """Send one push. `platform` defaults to iOS."""
        is_android = platform == PushPlatform.ANDROID
        build_fields = self.build_android_fields if is_android else self.build_ios_fields
        error = await self.submit_notification(
            {"tokens": [token], "title": title, "message": body, "priority": "high"}
            | build_fields(dict(data or {}), badge, expires_at)
        )
        if error is None:
            return
        if UNREGISTERED_ERROR_PATTERN.search(error):
            raise UnregisteredPushTokenError(error)
        raise PushFailedError(error)

    def build_ios_fields(
        self, data: dict[str, str], badge: int | None, expires_at: datetime | None
    ) -> Notification:
        return {
            "platform": IOS_PLATFORM_CODE,
            # For iOS only: on Android, gorush broadcasts to the FCM topic of this name.
            "topic": self.ios_topic,
            "push_type": "alert",
            "sound": "default",
            "badge": badge,
            "expiration": int(expires_at.timestamp()) if expires_at else None,
            # expo-notifications reads custom data from `body`: here an object, on Android JSON.
            "data": {"body": data},
        }

    def build_android_fields(
        self, data: dict[str, str], badge: int | None, expires_at: datetime | None
    ) -> Notification:
        config: dict[str, object] = {"notification": {"channel_id": ANDROID_CHANNEL_ID}}
        if expires_at:
            remaining_seconds = int((expires_at - self.clock.get_now()).total_seconds())
            config["ttl"] = f"{max(remaining_seconds, 0)}s"
        badge_data = {} if badge is None else {"badge": str(badge)}
        return {
            "platform": ANDROID_PLATFORM_CODE,
            "android": config,
            "data": {"body": json.dumps(data), **badge_data},
        }

    async def submit_notification(self, notification: Notification) -> str | None:
        """Add `notification` to the next request, and return the gateway's error for it, if any."""
        if len(self.open_batch) in (0, MAX_NOTIFICATIONS_PER_REQUEST):
            self.open_batch = []
            self.batch_task = asyncio.create_task(self.post_batch(self.open_batch))
        notification_id = str(len(self.open_batch))
        self.open_batch.append(notification | {"notif_id": notification_id})
        return (await self.batch_task).get(notification_id)

    async def post_batch(self, batch: list[Notification]) -> dict[str, str]:
        """Return the error of each failed notification by `notif_id`; gorush masks the tokens."""
        self.open_batch = []
        # A client cannot outlive its event loop, and each Celery task runs its own loop.
        async with httpx.AsyncClient(
            verify=self.ssl_context, timeout=GATEWAY_TIMEOUT_SECONDS
        ) as client:
            response = await client.post(self.push_url, json={"notifications": batch})
        logs = response.raise_for_status().json()["logs"]
        return {log["notif_id"]: log["error"] for log in logs if log["type"] == "failed-push"}


class DisabledPushSender:
    """Discards pushes, for an office that runs no push gateway."""

    async def send(self, token: str, title: str, body: str, **_options: object) -> None:
        return


def create_push_sender(settings: PushGatewaySettings, clock: Clock) -> PushSender:
    if settings.push_gateway_url is None:
        logger.warning("push_disabled", reason="PUSH_GATEWAY_URL is not set")
        return DisabledPushSender()
    return GatewayPushSender(
        gateway_url=str(settings.push_gateway_url), ios_topic=settings.push_ios_topic, clock=clock
    )

"""Interfaces of the external services that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from mezanino.core.clock import Clock


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class UnregisteredPushTokenError(Exception):
    """The push network reported that the device token no longer exists."""


class EmailSender(Protocol):
    async def send(self, to: str, subject: str, body: str) -> None: ...


class PushSender(Protocol):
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
    ) -> None: ...


@dataclass(frozen=True)
class Services:
    clock: Clock
    email_sender: EmailSender
    push_sender: PushSender

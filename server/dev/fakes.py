"""In-memory stand-ins for the clock, e-mail and push."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime

from mezanino.core.clock import SystemClock
from mezanino.core.services import PushPlatform, Services


@dataclass
class FakeClock:
    """Returns `fixed_now`, or the system time while that is None."""

    fixed_now: datetime | None = None

    def get_now(self) -> datetime:
        return self.fixed_now.astimezone(UTC) if self.fixed_now else SystemClock().get_now()


@dataclass(frozen=True)
class SentEmail:
    to: str
    subject: str
    body: str


@dataclass(frozen=True)
class SentPush:
    token: str
    title: str
    body: str
    platform: PushPlatform | None
    data: dict[str, str]
    badge: int | None
    expires_at: datetime | None


@dataclass
class FakeEmailSender:
    sent: list[SentEmail] = field(default_factory=list)

    async def send(self, to: str, subject: str, body: str) -> None:
        self.sent.append(SentEmail(to, subject, body))


@dataclass
class FakePushSender:
    """Records each push, and passes it to the receiver that is connected for its token."""

    sent: list[SentPush] = field(default_factory=list)
    receivers: dict[str, Callable[[SentPush], Awaitable[None]]] = field(default_factory=dict)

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
        push = SentPush(token, title, body, platform, dict(data or {}), badge, expires_at)
        self.sent.append(push)
        if receive_push := self.receivers.get(token):
            await receive_push(push)


@dataclass
class Fakes:
    clock: FakeClock = field(default_factory=FakeClock)
    email_sender: FakeEmailSender = field(default_factory=FakeEmailSender)
    push_sender: FakePushSender = field(default_factory=FakePushSender)

    def build_services(self) -> Services:
        return Services(self.clock, self.email_sender, self.push_sender)

    def clear_sent(self) -> None:
        self.email_sender.sent.clear()
        self.push_sender.sent.clear()

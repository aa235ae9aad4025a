"""The production PushSender."""

from collections.abc import Mapping

from mezanino.core.services import PushPlatform


class DisabledPushSender:
    """Discards pushes, for an office that runs no push gateway."""

    async def send(
        self,
        token: str,
        title: str,
        body: str,
        *,
        platform: PushPlatform | None = None,
        data: Mapping[str, str] | None = None,
        badge: int | None = None,
    ) -> None:
        return

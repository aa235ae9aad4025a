"""The definition of a scheduled job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from mezanino.core.runtime import Runtime


@dataclass(frozen=True)
class Job:
    """`run` must be idempotent, and safe to run late or concurrently with itself."""

    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.run.__name__

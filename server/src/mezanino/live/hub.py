"""Routes live events to the WebSockets of this process."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from mezanino.core.events import LiveEvent, Topic
from mezanino.members.access import Actor


@dataclass(eq=False)
class Subscription:
    """The unsent state of one socket. Topics collect in a set, so a slow client has no backlog."""

    actor: Actor
    pending_topics: set[Topic] = field(default_factory=set)
    has_message: asyncio.Event = field(default_factory=asyncio.Event)
    is_revoked: bool = False

    def add_topics(self, topics: Iterable[Topic]) -> None:
        self.pending_topics.update(topics)
        self.has_message.set()

    def mark_revoked(self) -> None:
        self.is_revoked = True
        self.has_message.set()

    async def wait_for_topics(self) -> list[Topic]:
        await self.has_message.wait()
        self.has_message.clear()
        topics, self.pending_topics = self.pending_topics, set()
        return sorted(topics)


@dataclass
class EventHub:
    subscriptions: set[Subscription] = field(default_factory=set)
    staff_subscriptions: set[Subscription] = field(default_factory=set)
    subscriptions_by_member_id: dict[UUID, set[Subscription]] = field(default_factory=dict)
    is_listening: asyncio.Event = field(default_factory=asyncio.Event)

    @contextmanager
    def open_subscription(self, actor: Actor) -> Iterator[Subscription]:
        subscription = Subscription(actor)
        audience = (
            self.staff_subscriptions
            if actor.is_staff
            else self.subscriptions_by_member_id.setdefault(actor.id, set())
        )
        audience.add(subscription)
        self.subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            audience.remove(subscription)
            self.subscriptions.remove(subscription)

    def broadcast_topics(self, *topics: Topic) -> None:
        for subscription in self.subscriptions:
            subscription.add_topics(topics)

    def dispatch_event(self, event: LiveEvent) -> None:
        if event.member_id is None:
            self.broadcast_topics(event.topic)
            return
        member_subscriptions = self.subscriptions_by_member_id.get(event.member_id, set())
        for subscription in member_subscriptions | self.staff_subscriptions:
            subscription.add_topics([event.topic])

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity
from mezanino.core.search import build_search_column


class ItemIcon(StrEnum):
    COFFEE = "coffee"
    TEA = "tea"
    SOFT_DRINK = "soft_drink"
    JUICE = "juice"
    WATER = "water"
    PASTRY = "pastry"
    COOKIE = "cookie"
    SWEET = "sweet"
    SANDWICH = "sandwich"
    FRUIT = "fruit"
    STATIONERY = "stationery"
    OTHER = "other"


class OrderState(StrEnum):
    SENT = "sent"
    PREPARING = "preparing"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


# Literal SQL, so that the planner can match the partial index.
IS_OPEN_ORDER = text("orders.state IN ('sent', 'preparing')")


class Item(Entity):
    """An entry of the catalogue. An archived item has `active` false."""

    __tablename__ = "items"

    name: Mapped[str]
    price_cents: Mapped[int]
    icon: Mapped[ItemIcon]
    active: Mapped[bool] = mapped_column(default=True)
    search_text: Mapped[str] = build_search_column("name")


class QueueEntry(Entity):
    """Base of what a member sends to one of reception's queues, in `sequence_number` order."""

    __abstract__ = True

    sequence_number: Mapped[int] = mapped_column(Identity(), unique=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    note: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(index=True)


class Order(QueueEntry):
    """Each of `lines` copies an item's id, name, icon and unit price, and adds `qty`."""

    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "member_id", "sequence_number"),
        Index("ix_orders_open", "sequence_number", postgresql_where=IS_OPEN_ORDER),
    )

    lines: Mapped[list[dict[str, Any]]]
    state: Mapped[OrderState]
    total_cents: Mapped[int]

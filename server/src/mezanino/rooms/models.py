from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity


class RoomType(StrEnum):
    EXECUTIVE = "executive"
    MEETING = "meeting"


class Room(Entity):
    """`hourly_price` is in cents."""

    __tablename__ = "rooms"

    name: Mapped[str]
    type: Mapped[RoomType]
    capacity: Mapped[int]
    equipment: Mapped[list[str]]
    hourly_price: Mapped[int]
    package_eligible: Mapped[bool] = mapped_column(default=True)
    active: Mapped[bool] = mapped_column(default=True)

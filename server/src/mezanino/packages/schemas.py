from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mezanino.core.fields import CalendarDate, Cents
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel

MAX_PACKAGE_MINUTES = 10_000 * 60

PackageMinutes = Annotated[int, Field(strict=True, ge=1, le=MAX_PACKAGE_MINUTES)]


class PackageState(StrEnum):
    ACTIVE = "active"
    LOW = "low"
    EXHAUSTED = "exhausted"
    EXPIRED = "expired"


class PackageCreate(RequestModel):
    member_id: UUID
    total_minutes: PackageMinutes
    valid_until: CalendarDate
    price_cents: Cents = 0


class PackageRead(ResponseModel):
    id: UUID
    member_id: UUID
    total_minutes: int
    used_minutes: int
    remaining_minutes: int
    price_cents: int
    valid_until: date
    state: PackageState
    created_at: OfficeTimestamp

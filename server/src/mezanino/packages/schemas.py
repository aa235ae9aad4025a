from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mezanino.core.fields import CalendarDate, Cents, ShortText
from mezanino.core.pagination import PageQuery
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel, UpdateModel

MAX_PACKAGE_MINUTES = 10_000 * 60

PackageMinutes = Annotated[int, Field(strict=True, ge=1, le=MAX_PACKAGE_MINUTES)]


class PackageState(StrEnum):
    ACTIVE = "active"
    LOW = "low"
    EXHAUSTED = "exhausted"
    EXPIRED = "expired"


class PackageFilter(StrEnum):
    """A usable package is active or low. An ended one is exhausted or expired."""

    USABLE = "usable"
    LOW = "low"
    ENDED = "ended"


class OfficePackageQuery(PageQuery):
    filter: PackageFilter = PackageFilter.USABLE
    q: ShortText = ""


class PackageCreate(RequestModel):
    member_id: UUID
    total_minutes: PackageMinutes
    valid_until: CalendarDate
    price_cents: Cents = 0


class PackageUpdate(UpdateModel):
    total_minutes: PackageMinutes | None = None
    valid_until: CalendarDate | None = None
    price_cents: Cents | None = None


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


class MemberPackageRead(PackageRead):
    member_name: str

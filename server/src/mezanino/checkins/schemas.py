from enum import StrEnum
from uuid import UUID

from mezanino.core.fields import Timestamp
from mezanino.core.pagination import PageQuery
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel
from mezanino.members.schemas import MemberPageQuery
from mezanino.packages.models import UsageKind
from mezanino.reservations.models import ReservationState
from mezanino.rooms.models import RoomType


class AttendanceGroup(StrEnum):
    PRESENT = "present"
    DEPARTED = "departed"
    FLAGGED = "flagged"


class AttendanceQuery(PageQuery):
    group: AttendanceGroup = AttendanceGroup.PRESENT


class UsageQuery(MemberPageQuery):
    package_id: UUID | None = None


class SessionTarget(RequestModel):
    """Staff pass `memberId` to act for a member."""

    member_id: UUID | None = None


class SessionCorrection(RequestModel):
    out_at: Timestamp


class SessionRead(ResponseModel):
    """`priceCents` is the price of `payPerUseMinutes`. `minutes` is null until check-out."""

    id: UUID
    member_id: UUID
    in_at: OfficeTimestamp
    out_at: OfficeTimestamp | None
    auto_close_at: OfficeTimestamp
    hourly_price_cents: int
    minutes: int | None
    package_minutes: int
    pay_per_use_minutes: int
    price_cents: int
    package_id: UUID | None
    is_confirmed: bool
    is_auto_closed: bool
    is_flagged: bool


class MemberSessionRead(SessionRead):
    member_name: str


class SessionCostRead(ResponseModel):
    """Billable minutes, split between packages and pay-per-use, and the pay-per-use price."""

    minutes: int
    package_minutes: int
    pay_per_use_minutes: int
    price_cents: int


class CheckOutQuoteRead(SessionCostRead):
    """The cost of checking out at any time until `expiresAt`."""

    expires_at: OfficeTimestamp


class CorrectionQuoteRead(SessionCostRead):
    """The cost of a session after a correction, and what the member gets back."""

    credited_cents: int
    returned_minutes: int


class CheckInStatusRead(ResponseModel):
    """`session` and `quote` are null unless the member is checked in.

    `remainingPackageMinutes` is the balance of all valid packages, after the quoted check-out.
    """

    now: OfficeTimestamp
    session: SessionRead | None
    quote: CheckOutQuoteRead | None
    remaining_package_minutes: int
    hourly_price_cents: int
    auto_close_at: OfficeTimestamp


class SessionCountsRead(ResponseModel):
    present_count: int
    unconfirmed_count: int
    flagged_count: int


class PackageUsageRead(ResponseModel):
    """Minutes drawn from a package. The reservation's fields are null for a check-in session."""

    id: UUID
    package_id: UUID
    kind: UsageKind
    ref_id: UUID
    minutes: int
    start: OfficeTimestamp
    end: OfficeTimestamp
    title: str | None
    reservation_state: ReservationState | None
    room_name: str | None
    room_type: RoomType | None

import datetime
from enum import StrEnum
from uuid import UUID

from typing_extensions import TypedDict

from mezanino.core.fields import CalendarDate, Cents, ShortText, Timestamp
from mezanino.core.pagination import PageQuery
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel, UpdateModel
from mezanino.members.schemas import MemberPageQuery
from mezanino.reservations.models import ReservationState
from mezanino.rooms.models import RoomType
from mezanino.rooms.schemas import RoomRead


class Period(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class ReservationQuery(MemberPageQuery):
    period: Period | None = None
    room_id: UUID | None = None
    date: CalendarDate | None = None


class DayScheduleQuery(PageQuery):
    date: CalendarDate | None = None


class AvailabilityQuery(RequestModel):
    date: CalendarDate | None = None
    member_id: UUID | None = None


class SlotRequest(RequestModel):
    room_id: UUID
    start: Timestamp
    end: Timestamp
    member_id: UUID | None = None


class QuoteQuery(SlotRequest):
    """With `reservationId`, the quote is for moving that reservation to this slot."""

    reservation_id: UUID | None = None


class ReservationCreate(SlotRequest):
    title: ShortText = ""
    expected_price_cents: Cents | None = None


class ReservationUpdate(UpdateModel):
    """With `expectNoLateChange`, a move whose cost would stay due answers 409."""

    room_id: UUID | None = None
    start: Timestamp | None = None
    end: Timestamp | None = None
    title: ShortText | None = None
    expected_price_cents: Cents | None = None
    expect_no_late_change: bool | None = None


class QuoteRead(ResponseModel):
    """`packageRemainingMinutes` is the package's balance after the reservation."""

    minutes: int
    price_cents: int
    package_id: UUID | None
    package_total_minutes: int | None
    package_remaining_minutes: int | None
    is_cancellation_free: bool
    is_late_change: bool


class ReservationRead(ResponseModel):
    """`freeCancellationUntil` is null once the cost is due regardless of the time."""

    id: UUID
    room_id: UUID
    room_name: str
    room_type: RoomType
    member_id: UUID
    series_id: UUID | None
    title: str
    start: OfficeTimestamp
    end: OfficeTimestamp
    state: ReservationState
    package_id: UUID | None
    price_cents: int
    is_cost_due: bool
    free_cancellation_until: OfficeTimestamp | None
    updated_at: OfficeTimestamp


class ExtensionOfferRead(ResponseModel):
    """The free slot that follows a reservation in progress."""

    room_id: UUID
    room_name: str
    title: str
    start: OfficeTimestamp
    end: OfficeTimestamp
    quote: QuoteRead


class TakenSlotRead(ResponseModel):
    """All that a member sees of another member's reservation."""

    start: OfficeTimestamp
    end: OfficeTimestamp


class SlotTimes(TypedDict):
    """ISO 8601 timestamps. A day has hundreds of slots, and a model for each halves the rate."""

    start: str
    end: str


class OwnSlotRead(TakenSlotRead):
    reservation_id: UUID


class RoomAvailabilityRead(RoomRead):
    taken_slots: list[SlotTimes]
    own_slots: list[OwnSlotRead]


class AvailabilityRead(ResponseModel):
    """`opensAt` and `closesAt` are null on a closed date."""

    date: datetime.date
    opens_at: OfficeTimestamp | None
    closes_at: OfficeTimestamp | None
    rooms: list[RoomAvailabilityRead]

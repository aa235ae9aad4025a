from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mezanino.core.fields import Cents, ShortText, Timestamp
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel
from mezanino.reservations.schemas import QuoteRead, ReservationRead, SlotRequest

MAX_WEEK_COUNT = 26


class SkipReason(StrEnum):
    TAKEN = "taken"
    CLOSED = "closed"


class SeriesQuery(SlotRequest):
    """`start` and `end` are those of the first occurrence."""

    week_count: Annotated[int, Field(ge=2, le=MAX_WEEK_COUNT)]


class ExpectedOccurrence(RequestModel):
    start: Timestamp
    price_cents: Cents
    package_id: UUID | None


class SeriesCreate(SeriesQuery):
    """`expectedOccurrences` are the previewed occurrences that were not skipped."""

    title: ShortText = ""
    expected_occurrences: Annotated[
        list[ExpectedOccurrence], Field(min_length=1, max_length=MAX_WEEK_COUNT)
    ]


class SeriesCancellationQuery(RequestModel):
    expected_late_count: Annotated[int, Field(ge=0, le=MAX_WEEK_COUNT)] | None = None


class OccurrenceRead(ResponseModel):
    """Has either a `quote` or a `skipReason`."""

    start: OfficeTimestamp
    end: OfficeTimestamp
    quote: QuoteRead | None
    skip_reason: SkipReason | None


class CostTotalRead(ResponseModel):
    reservation_count: int
    package_minutes: int
    price_cents: int


class SeriesPreviewRead(CostTotalRead):
    occurrences: list[OccurrenceRead]


class SeriesRead(ResponseModel):
    id: UUID
    reservations: list[ReservationRead]


class SeriesCancellationRead(ResponseModel):
    """The reservations of a cancellation, split by whether their cost stays due."""

    free: CostTotalRead
    late: CostTotalRead

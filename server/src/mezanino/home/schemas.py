from mezanino.core.schemas import OfficeTimestamp, ResponseModel
from mezanino.reservations.schemas import ReservationRead


class HoursSummaryRead(ResponseModel):
    remaining_minutes: int
    is_low: bool


class HomeRead(ResponseModel):
    """Everything on the member's Home screen. `hours` is null without a valid package."""

    now: OfficeTimestamp
    hours: HoursSummaryRead | None
    today_reservations: list[ReservationRead]
    free_room_count: int

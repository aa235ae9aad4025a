from mezanino.checkins.schemas import SessionRead
from mezanino.core.schemas import OfficeTimestamp, ResponseModel
from mezanino.front_desk.schemas import AlertRead
from mezanino.invoices.schemas import InvoiceTotalsRead
from mezanino.printing.schemas import QueueCountsRead
from mezanino.reservations.schemas import ExtensionOfferRead, ReservationRead


class HoursSummaryRead(ResponseModel):
    remaining_minutes: int
    is_low: bool


class HomeRead(ResponseModel):
    """Everything on the member's Home screen. `hours` is null without a valid package."""

    now: OfficeTimestamp
    hours: HoursSummaryRead | None
    today_reservations: list[ReservationRead]
    free_room_count: int
    extension_offer: ExtensionOfferRead | None
    session: SessionRead | None
    overdue: InvoiceTotalsRead
    queue_counts: QueueCountsRead
    latest_alerts: list[AlertRead]

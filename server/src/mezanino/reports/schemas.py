from uuid import UUID

from mezanino.charges.schemas import CategoryTotalRead, Month
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel
from mezanino.health.schemas import JobStatusRead
from mezanino.invoices.schemas import InvoiceTotalsRead


class ReportQuery(RequestModel):
    month: Month | None = None


class MonthRevenueRead(ResponseModel):
    month: str
    total_cents: int
    categories: list[CategoryTotalRead]


class CompanyConsumptionRead(ResponseModel):
    """`id` and `name` are null for the members who have no company."""

    id: UUID | None
    name: str | None
    total_cents: int


class RoomOccupancyRead(ResponseModel):
    id: UUID
    name: str
    booked_minutes: int
    percent: int


class HourOccupancyRead(ResponseModel):
    hour: int
    percent: int


class OccupancyRead(ResponseModel):
    """Each percentage is booked minutes over the minutes that the rooms are open."""

    percent: int
    rooms: list[RoomOccupancyRead]
    hours: list[HourOccupancyRead]


class ReportRead(ResponseModel):
    """`revenue` ends with `month`. `occupancy` counts its days up to today."""

    month: str
    revenue: list[MonthRevenueRead]
    occupancy: OccupancyRead
    companies: list[CompanyConsumptionRead]


class OfficeCountsRead(ResponseModel):
    member_count: int
    company_count: int
    room_count: int
    item_count: int
    low_package_count: int
    deletion_request_count: int
    missing_slip_count: int


class OverviewRead(ResponseModel):
    """`uninvoiced` is what closing `closingMonth`, the month before this one, would issue."""

    now: OfficeTimestamp
    consumption_cents: int
    overdue: InvoiceTotalsRead
    room_use_percent: int
    present_count: int
    flagged_session_count: int
    closing_month: str
    uninvoiced: InvoiceTotalsRead
    counts: OfficeCountsRead
    jobs: JobStatusRead

"""When a check-in session ends, and what it costs."""

from datetime import datetime, timedelta
from math import ceil

from mezanino.checkins.schemas import SessionCostRead
from mezanino.core.money import calculate_time_price_cents
from mezanino.office.calendar import get_day_interval, get_office_date, get_opening_interval
from mezanino.office.models import OfficeSettings

BILLING_STEP_MINUTES = 15


def calculate_billable_minutes(*, in_at: datetime, out_at: datetime) -> int:
    step_count = ceil((out_at - in_at) / timedelta(minutes=BILLING_STEP_MINUTES))
    return step_count * BILLING_STEP_MINUTES


def calculate_auto_close_time(office: OfficeSettings, *, in_at: datetime) -> datetime:
    """Return the closing time of the day of `in_at`, or midnight if none follows `in_at`."""
    day = get_office_date(office, in_at)
    opening = get_opening_interval(office, day)
    if opening and in_at < opening.end:
        return opening.end
    return get_day_interval(office, day).end


def calculate_check_out_time(
    *, in_at: datetime, auto_close_at: datetime, now: datetime
) -> datetime:
    """Clamp `now` to the session. It precedes `in_at` if the check-in committed concurrently."""
    return max(in_at, min(now, auto_close_at))


def calculate_session_cost(
    *, in_at: datetime, out_at: datetime, available_minutes: int, hourly_price_cents: int
) -> SessionCostRead:
    """Take up to `available_minutes` from packages, and price the remainder."""
    minutes = calculate_billable_minutes(in_at=in_at, out_at=out_at)
    pay_per_use_minutes = max(0, minutes - available_minutes)
    return SessionCostRead(
        minutes=minutes,
        package_minutes=minutes - pay_per_use_minutes,
        pay_per_use_minutes=pay_per_use_minutes,
        price_cents=calculate_time_price_cents(
            hourly_price_cents=hourly_price_cents, minutes=pay_per_use_minutes
        ),
    )

"""Time rules of a reservation."""

from datetime import datetime, timedelta

from mezanino.office.calendar import Interval, convert_to_office_time, get_opening_interval
from mezanino.office.models import OfficeSettings
from mezanino.reservations import errors

STEP_MINUTES = 30
STEP = timedelta(minutes=STEP_MINUTES)
MAX_DURATION_MINUTES = 480
MAX_DURATION = timedelta(minutes=MAX_DURATION_MINUTES)
FREE_CANCELLATION_NOTICE = timedelta(minutes=120)


def validate_steps(office: OfficeSettings, interval: Interval) -> None:
    for bound in interval:
        timestamp = convert_to_office_time(office, bound)
        if timestamp.minute % STEP_MINUTES or timestamp.second or timestamp.microsecond:
            raise errors.OffStepTimeError(timestamp=timestamp, step_minutes=STEP_MINUTES)


def validate_interval(office: OfficeSettings, interval: Interval, *, now: datetime) -> None:
    """Raise unless `interval` is on the step grid, of a valid length, future, and in open hours."""
    start = convert_to_office_time(office, interval.start)
    validate_steps(office, interval)
    if interval.duration_minutes < STEP_MINUTES:
        raise errors.DurationTooShortError(duration_minutes=interval.duration_minutes)
    if interval.duration_minutes > MAX_DURATION_MINUTES:
        raise errors.DurationTooLongError(
            duration_minutes=interval.duration_minutes, max_duration_minutes=MAX_DURATION_MINUTES
        )
    if start <= now:
        raise errors.StartInPastError(start=start, now=now)
    opening = get_opening_interval(office, start.date())
    if opening is None:
        raise errors.OfficeClosedError(day=start.date())
    if not opening.contains(interval):
        raise errors.OutsideOpeningHoursError(
            opens_at=convert_to_office_time(office, opening.start),
            closes_at=convert_to_office_time(office, opening.end),
        )


def get_free_cancellation_deadline(*, start: datetime, is_cost_due: bool) -> datetime | None:
    """Return the last instant of free cancellation (inclusive), or None if there is none."""
    return None if is_cost_due else start - FREE_CANCELLATION_NOTICE


def is_cancellation_free(*, start: datetime, is_cost_due: bool, now: datetime) -> bool:
    deadline = get_free_cancellation_deadline(start=start, is_cost_due=is_cost_due)
    return deadline is not None and now <= deadline

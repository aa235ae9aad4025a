"""Days, months and opening hours in the office's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from mezanino.office.models import OfficeSettings


class Interval(NamedTuple):
    """A half-open range of time: `start` is included and `end` is not."""

    start: datetime
    end: datetime

    @property
    def duration_minutes(self) -> int:
        return (self.end - self.start) // timedelta(minutes=1)

    @property
    def last_second(self) -> datetime:
        return self.end - timedelta(seconds=1)

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end


def convert_to_office_time(office: OfficeSettings, timestamp: datetime) -> datetime:
    return timestamp.astimezone(ZoneInfo(office.time_zone))


def get_office_date(office: OfficeSettings, timestamp: datetime) -> date:
    return convert_to_office_time(office, timestamp).date()


def build_timestamp(office: OfficeSettings, day: date, time_of_day: str = "00:00") -> datetime:
    """Return the UTC instant of `time_of_day` ("00:00" to "24:00") on `day` in the office."""
    hours, minutes = map(int, time_of_day.split(":"))
    midnight = datetime.combine(day, time.min, ZoneInfo(office.time_zone))
    return (midnight + timedelta(hours=hours, minutes=minutes)).astimezone(UTC)


def get_day_interval(office: OfficeSettings, day: date) -> Interval:
    return Interval(build_timestamp(office, day), build_timestamp(office, day, "24:00"))


def get_month(day: date) -> str:
    return f"{day:%Y-%m}"


def get_first_day(month: str) -> date:
    return date.fromisoformat(f"{month}-01")


def get_previous_month(month: str) -> str:
    return get_month(get_first_day(month) - timedelta(days=1))


def get_month_interval(office: OfficeSettings, month: str) -> Interval:
    """Return the interval of `month`, given as YYYY-MM."""
    first_day = get_first_day(month)
    next_first_day = (first_day + timedelta(days=31)).replace(day=1)
    return Interval(build_timestamp(office, first_day), build_timestamp(office, next_first_day))


def get_opening_interval(office: OfficeSettings, day: date) -> Interval | None:
    """Return the opening hours of `day`, or None if the office is closed on it."""
    if day in office.closed_dates:
        return None
    for hours in office.opening_hours:
        if hours["weekday"] == day.weekday():
            return Interval(
                build_timestamp(office, day, hours["opens_at"]),
                build_timestamp(office, day, hours["closes_at"]),
            )
    return None

import re
from datetime import date
from functools import cache
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, HttpUrl, ValidationError, model_validator

from mezanino.core.errors import InvalidInputError
from mezanino.core.fields import CalendarDate, Cents, Name, Note, Phone, limit_length
from mezanino.core.i18n import LocalizedText
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel, UpdateModel
from mezanino.office.models import DEFAULT_TIME_ZONE
from mezanino.office.pix_key import PixKey

MAX_CLOSED_DATE_COUNT = 1000
HALF_HOUR_PATTERN = re.compile(r"([01][0-9]|2[0-3]):[03]0|24:00")

get_time_zone_names = cache(available_timezones)


class UnknownTimeZoneError(InvalidInputError):
    message = LocalizedText(en="This time zone is not known.", pt="Fuso horário desconhecido.")


class OffGridTimeError(InvalidInputError):
    message = LocalizedText(
        en="Use a time in 30-minute steps, such as 08:00 or 08:30.",
        pt="Use um horário de 30 em 30 minutos, como 08:00 ou 08:30.",
    )


class ClosingNotAfterOpeningError(InvalidInputError):
    message = LocalizedText(
        en="The office must close after it opens.",
        pt="O horário de fechamento deve ser depois da abertura.",
    )


class RepeatedWeekdayError(InvalidInputError):
    message = LocalizedText(
        en="Give each weekday only once.", pt="Informe cada dia da semana uma só vez."
    )


class InvalidWebUrlError(InvalidInputError):
    message = LocalizedText(
        en="Enter a web address that starts with https:// or http://.",
        pt="Informe um endereço que comece com https:// ou http://.",
    )


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise UnknownTimeZoneError(time_zone=time_zone)
    return time_zone


def validate_half_hour(time_of_day: str) -> str:
    if not HALF_HOUR_PATTERN.fullmatch(time_of_day):
        raise OffGridTimeError(time_of_day=time_of_day)
    return time_of_day


def normalize_web_url(url: str) -> str:
    try:
        return url and str(HttpUrl(url))
    except ValidationError as error:
        raise InvalidWebUrlError from error


TimeZoneName = Annotated[Name, AfterValidator(validate_time_zone)]
HalfHour = Annotated[str, limit_length(1, 8), AfterValidator(validate_half_hour)]
WebUrl = Annotated[Note, AfterValidator(normalize_web_url)]


class OpeningHours(RequestModel):
    """The hours of one weekday, where 0 is Monday."""

    weekday: int = Field(strict=True, ge=0, le=6)
    opens_at: HalfHour
    closes_at: HalfHour

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.closes_at <= self.opens_at:
            raise ClosingNotAfterOpeningError(opens_at=self.opens_at, closes_at=self.closes_at)
        return self


def normalize_week(week: list[OpeningHours]) -> list[OpeningHours]:
    if len({hours.weekday for hours in week}) < len(week):
        raise RepeatedWeekdayError
    return sorted(week, key=lambda hours: hours.weekday)


def normalize_dates(dates: list[date]) -> list[date]:
    return sorted(set(dates))


OpeningWeek = Annotated[list[OpeningHours], Field(max_length=7), AfterValidator(normalize_week)]
ClosedDates = Annotated[
    list[CalendarDate], Field(max_length=MAX_CLOSED_DATE_COUNT), AfterValidator(normalize_dates)
]


class OfficeCreate(RequestModel):
    name: Name
    city: Name
    time_zone: TimeZoneName = DEFAULT_TIME_ZONE
    pay_per_use_hourly_price_cents: Cents
    mono_page_price_cents: Cents
    color_page_price_cents: Cents


class OfficeUpdate(UpdateModel):
    """A list replaces the stored one. A weekday missing from `openingHours` is closed."""

    name: Name | None = None
    city: Name | None = None
    time_zone: TimeZoneName | None = None
    opening_hours: OpeningWeek | None = None
    closed_dates: ClosedDates | None = None
    pay_per_use_hourly_price_cents: Cents | None = None
    mono_page_price_cents: Cents | None = None
    color_page_price_cents: Cents | None = None
    pix_key: PixKey | None = None
    reception_phone: Phone | None = None
    help_url: WebUrl | None = None
    privacy_url: WebUrl | None = None


class OpeningHoursRead(ResponseModel):
    weekday: int
    opens_at: str
    closes_at: str


class OfficeRead(ResponseModel):
    name: str
    city: str
    time_zone: str
    opening_hours: list[OpeningHoursRead]
    closed_dates: list[date]
    pay_per_use_hourly_price_cents: int
    mono_page_price_cents: int
    color_page_price_cents: int
    pix_key: str
    reception_phone: str
    help_url: str
    privacy_url: str
    now: OfficeTimestamp


class ScheduleEntryRead(ResponseModel):
    """A reservation as staff list it: who has which room, and when."""

    id: UUID
    member_id: UUID
    member_name: str
    room_name: str
    start: OfficeTimestamp
    end: OfficeTimestamp


class UpdatedOfficeRead(OfficeRead):
    affected_reservations: list[ScheduleEntryRead]

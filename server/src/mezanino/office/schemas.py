from datetime import date
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from mezanino.core.errors import InvalidInputError
from mezanino.core.fields import Cents, Name
from mezanino.core.i18n import LocalizedText
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel
from mezanino.office.models import DEFAULT_TIME_ZONE

get_time_zone_names = cache(available_timezones)


class UnknownTimeZoneError(InvalidInputError):
    message = LocalizedText(en="This time zone is not known.", pt="Fuso horário desconhecido.")


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise UnknownTimeZoneError(time_zone=time_zone)
    return time_zone


TimeZoneName = Annotated[Name, AfterValidator(validate_time_zone)]


class OfficeCreate(RequestModel):
    name: Name
    city: Name
    time_zone: TimeZoneName = DEFAULT_TIME_ZONE
    pay_per_use_hourly_price_cents: Cents
    mono_page_price_cents: Cents
    color_page_price_cents: Cents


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

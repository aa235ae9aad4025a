from datetime import date
from typing import Any

from sqlalchemy import CheckConstraint, Date
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Base

OFFICE_ID = 1
DEFAULT_TIME_ZONE = "America/Sao_Paulo"


def build_default_opening_hours() -> list[dict[str, Any]]:
    return [{"weekday": weekday, "opens_at": "08:00", "closes_at": "20:00"} for weekday in range(7)]


class OfficeSettings(Base):
    """The single row of settings. `opening_hours` has one entry per open weekday (0 is Monday)."""

    __tablename__ = "office_settings"
    __table_args__ = (CheckConstraint(f"id = {OFFICE_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=OFFICE_ID)
    name: Mapped[str]
    city: Mapped[str]
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    opening_hours: Mapped[list[dict[str, Any]]] = mapped_column(default=build_default_opening_hours)
    closed_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    pay_per_use_hourly_price_cents: Mapped[int]
    mono_page_price_cents: Mapped[int]
    color_page_price_cents: Mapped[int]
    pix_key: Mapped[str] = mapped_column(default="")
    reception_phone: Mapped[str] = mapped_column(default="")
    help_url: Mapped[str] = mapped_column(default="")
    privacy_url: Mapped[str] = mapped_column(default="")

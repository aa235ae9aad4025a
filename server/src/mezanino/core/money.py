"""Integer arithmetic on amounts in cents."""

from decimal import Decimal

from babel.numbers import format_currency


def calculate_time_price_cents(*, hourly_price_cents: int, minutes: int) -> int:
    """Return hourly_price_cents × minutes / 60, rounded half up."""
    return (hourly_price_cents * minutes + 30) // 60


def convert_cents_to_reais(amount_cents: int) -> Decimal:
    return Decimal(amount_cents).scaleb(-2)


def format_cents(amount_cents: int) -> str:
    return format_currency(convert_cents_to_reais(amount_cents), "BRL", locale="pt_BR")

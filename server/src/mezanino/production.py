"""Settings and services of the production entry points."""

from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import BaseSettings

from mezanino.core.clock import SystemClock
from mezanino.core.services import Services
from mezanino.core.settings import Settings
from mezanino.notifications.push_gateway import PushGatewaySettings, create_push_sender
from mezanino.notifications.smtp import SmtpEmailSender, SmtpSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ProductionSettings(PushGatewaySettings, SmtpSettings, Settings):
    pass


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


def create_services(settings: ProductionSettings) -> Services:
    clock = SystemClock()
    return Services(
        clock=clock,
        email_sender=SmtpEmailSender(settings),
        push_sender=create_push_sender(settings, clock),
    )

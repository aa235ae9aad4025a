"""Reminders for a package that runs low, or is about to expire with hours left."""

from datetime import timedelta

from sqlalchemy import select

from mezanino.core.i18n import LocalizedText
from mezanino.members.models import Member
from mezanino.notifications.service import NotificationTemplate, Push
from mezanino.office.calendar import build_timestamp
from mezanino.office.context import ServiceContext
from mezanino.packages.models import HourPackage
from mezanino.packages.service import is_low_on_hours
from mezanino.reminders.service import Reminder, enqueue_unsent_reminders

EXPIRY_LEAD_TIME = timedelta(days=7)
# Keeps the push from arriving at midnight, when the date changes.
EXPIRY_REMINDER_TIME = "08:00"

BALANCE_TEXT = LocalizedText(
    en="{minutes:duration} left, valid until {day:date}.",
    pt="Saldo de {minutes:duration}, válido até {day:date}.",
)
LOW_PUSH = NotificationTemplate(
    title=LocalizedText(en="Your hours are running low", pt="Suas horas estão acabando"),
    body=BALANCE_TEXT,
    time_to_live=timedelta(hours=12),
)
EXPIRY_PUSH = NotificationTemplate(
    title=LocalizedText(en="Your package expires soon", pt="Seu pacote de horas vence em breve"),
    body=BALANCE_TEXT,
    time_to_live=timedelta(hours=12),
)


def build_push(package: HourPackage, template: NotificationTemplate) -> Push:
    return Push(
        member_id=package.member_id,
        template=template,
        link="/billing?section=hours",
        values={"minutes": package.remaining_minutes, "day": package.valid_until},
    )


def build_due_reminders(context: ServiceContext, package: HourPackage) -> list[Reminder]:
    reminders = []
    if is_low_on_hours(
        remaining_minutes=package.remaining_minutes, total_minutes=package.total_minutes
    ):
        key = f"low:{package.id}:{package.total_minutes}"
        reminders.append(Reminder(key=key, push=build_push(package, LOW_PUSH)))
    due_day = package.valid_until - EXPIRY_LEAD_TIME
    if context.now >= build_timestamp(context.office, due_day, EXPIRY_REMINDER_TIME):
        key = f"expiry:{package.id}:{package.valid_until}"
        reminders.append(Reminder(key=key, push=build_push(package, EXPIRY_PUSH)))
    return reminders


async def enqueue_package_reminders(context: ServiceContext) -> None:
    packages = await context.db_session.scalars(
        select(HourPackage).where(
            HourPackage.valid_until >= context.today,
            HourPackage.used_minutes < HourPackage.total_minutes,
        )
    )
    reminders = [item for package in packages for item in build_due_reminders(context, package)]
    await enqueue_unsent_reminders(context, reminders, preference=Member.notify_package_balance)

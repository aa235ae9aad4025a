from datetime import timedelta

from sqlalchemy import delete

from mezanino.core.jobs import Job
from mezanino.core.runtime import Runtime
from mezanino.office.context import open_context
from mezanino.reminders.models import SentReminder
from mezanino.reminders.packages import enqueue_package_reminders
from mezanino.reminders.reservations import enqueue_deadline_reminders, enqueue_start_reminders


async def send_reservation_reminders(runtime: Runtime) -> None:
    async with open_context(runtime) as context:
        await enqueue_deadline_reminders(context)
        await enqueue_start_reminders(context)
        await context.db_session.execute(
            delete(SentReminder).where(SentReminder.expires_at <= context.now)
        )


async def send_package_reminders(runtime: Runtime) -> None:
    async with open_context(runtime) as context:
        await enqueue_package_reminders(context)


JOBS = (
    Job(send_reservation_reminders, timedelta(minutes=1)),
    Job(send_package_reminders, timedelta(minutes=5)),
)

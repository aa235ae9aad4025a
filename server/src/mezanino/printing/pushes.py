"""The pushes that tell a member that a print job is ready or was rejected."""

from datetime import timedelta

from mezanino.core.i18n import LocalizedText
from mezanino.notifications.service import NotificationTemplate, Push, enqueue_pushes
from mezanino.office.context import ServiceContext
from mezanino.printing.models import PrintJob, PrintJobState

TIME_TO_LIVE = timedelta(hours=4)
STATE_PUSHES = {
    PrintJobState.READY: NotificationTemplate(
        title=LocalizedText(en="Your print is ready", pt="Sua impressão está pronta"),
        body=LocalizedText(
            en="Collect {file_name} at reception ({price_cents:money}).",
            pt="Retire {file_name} na recepção ({price_cents:money}).",
        ),
        time_to_live=TIME_TO_LIVE,
    ),
    PrintJobState.REJECTED: NotificationTemplate(
        title=LocalizedText(en="Your print was rejected", pt="Sua impressão foi recusada"),
        body=LocalizedText(en="{file_name}: {reason}", pt="{file_name}: {reason}"),
        time_to_live=TIME_TO_LIVE,
    ),
}


async def enqueue_state_push(context: ServiceContext, job: PrintJob) -> None:
    if template := STATE_PUSHES.get(job.state):
        values = {"file_name": job.file_name, "price_cents": job.price_cents, "reason": job.reason}
        push = Push(member_id=job.member_id, template=template, link="/print", values=values)
        await enqueue_pushes(context, [push])

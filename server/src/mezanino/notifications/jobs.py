from datetime import timedelta

from mezanino.core.jobs import Job
from mezanino.notifications.delivery import delete_expired_outbox_entries, deliver_outbox_entries

JOBS = (
    Job(deliver_outbox_entries, timedelta(seconds=15)),
    Job(delete_expired_outbox_entries, timedelta(hours=1)),
)

from datetime import timedelta

from mezanino.core.jobs import Job
from mezanino.notifications.delivery import (
    delete_expired_outbox_entries,
    deliver_emails,
    deliver_pushes,
)

JOBS = (
    # Separate jobs, so that a backlog of e-mails delays no push.
    Job(deliver_pushes, timedelta(seconds=15)),
    Job(deliver_emails, timedelta(seconds=15)),
    Job(delete_expired_outbox_entries, timedelta(hours=1)),
)

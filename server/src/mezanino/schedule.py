"""The one definition of the scheduled jobs."""

from datetime import timedelta

from mezanino.auth.jobs import delete_expired_auth_records
from mezanino.core.idempotency import delete_expired_idempotency_records
from mezanino.core.jobs import Job
from mezanino.notifications.delivery import delete_expired_outbox_entries, deliver_outbox_entries
from mezanino.reservations.jobs import complete_reservations

JOBS = (
    Job(complete_reservations, timedelta(minutes=1)),
    Job(deliver_outbox_entries, timedelta(seconds=15)),
    Job(delete_expired_outbox_entries, timedelta(hours=1)),
    Job(delete_expired_idempotency_records, timedelta(minutes=10)),
    Job(delete_expired_auth_records, timedelta(hours=1)),
)

"""The one definition of the scheduled jobs."""

from mezanino.auth import jobs as auth_jobs
from mezanino.checkins import jobs as checkins_jobs
from mezanino.invoices import jobs as invoices_jobs
from mezanino.notifications import jobs as notifications_jobs
from mezanino.reminders import jobs as reminders_jobs
from mezanino.reservations import jobs as reservations_jobs
from mezanino.uploads import jobs as uploads_jobs

JOBS = (
    *reservations_jobs.JOBS,
    *checkins_jobs.JOBS,
    *auth_jobs.JOBS,
    *invoices_jobs.JOBS,
    *reminders_jobs.JOBS,
    *notifications_jobs.JOBS,
    *uploads_jobs.JOBS,
)

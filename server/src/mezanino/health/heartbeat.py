"""Records the runs of the scheduled jobs, and tells whether they have stopped."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from mezanino.core.jobs import Job
from mezanino.core.runtime import Runtime, open_transaction
from mezanino.health.models import JobHeartbeat
from mezanino.health.schemas import JobStatusRead
from mezanino.office.context import ServiceContext
from mezanino.schedule import JOBS

MAX_HEARTBEAT_AGE = timedelta(minutes=5)
MONITORED_JOB_NAMES = [job.name for job in JOBS if job.interval < MAX_HEARTBEAT_AGE]
HEARTBEAT_STATEMENT = select(func.count(), func.min(JobHeartbeat.succeeded_at)).where(
    JobHeartbeat.job_name.in_(MONITORED_JOB_NAMES)
)


async def run_job(runtime: Runtime, job: Job) -> None:
    """Run `job` and, unless it raises, record its heartbeat."""
    await job.run(runtime)
    now = runtime.services.clock.get_now()
    async with open_transaction(runtime) as db_session:
        await db_session.execute(
            insert(JobHeartbeat)
            .values(job_name=job.name, succeeded_at=now)
            .on_conflict_do_update(index_elements=["job_name"], set_={"succeeded_at": now})
        )


async def get_job_status(context: ServiceContext) -> JobStatusRead:
    """Jobs have stopped if a monitored job has not succeeded within MAX_HEARTBEAT_AGE."""
    heartbeat_count, last_run_at = (await context.db_session.execute(HEARTBEAT_STATEMENT)).one()
    if heartbeat_count < len(MONITORED_JOB_NAMES):
        return JobStatusRead(is_stopped=True, last_run_at=None)
    is_stopped = context.now - last_run_at > MAX_HEARTBEAT_AGE
    return JobStatusRead(is_stopped=is_stopped, last_run_at=last_run_at)

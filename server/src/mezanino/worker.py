"""Celery entry point: `celery -A mezanino.worker worker` and `celery -A mezanino.worker beat`."""

import asyncio
import time

import structlog
from celery import Celery, signals
from pydantic import Field
from sqlalchemy import NullPool

import mezanino.routers  # noqa: F401  # Importing the routers registers every model.
from mezanino.core.database import create_database_engine
from mezanino.core.logs import configure_logging
from mezanino.core.runtime import Runtime
from mezanino.health.heartbeat import run_job
from mezanino.production import ProductionSettings, create_services, load_settings
from mezanino.schedule import JOBS

JOB_TIME_LIMIT_SECONDS = 240
JOBS_BY_NAME = {job.name: job for job in JOBS}


class WorkerSettings(ProductionSettings):
    redis_url: str = Field(pattern=r"^rediss?://")


logger = structlog.get_logger()
settings = load_settings(WorkerSettings)
# Each run has its own event loop, and a pooled connection works only in the loop that opened it.
engine = create_database_engine(settings.database_url, poolclass=NullPool)
runtime = Runtime(settings, create_services(settings), engine)


def run_scheduled_job(job_name: str) -> None:
    start_time = time.perf_counter()
    with structlog.contextvars.bound_contextvars(job_name=job_name):
        try:
            asyncio.run(run_job(runtime, JOBS_BY_NAME[job_name]))
        except Exception:
            # Not raised: Celery would log the exception's message. The next run is the retry.
            logger.exception("job_failed")
        else:
            duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
            logger.info("job_succeeded", duration_ms=duration_ms)


def configure_worker_logging(**_signal_arguments: object) -> None:
    configure_logging()


def enqueue_every_job(**_signal_arguments: object) -> None:
    """Process what became due while no worker was running, without waiting for an interval."""
    for job in JOBS:
        job_task.apply_async([job.name], expires=job.interval.total_seconds())


app = Celery("mezanino", broker=settings.redis_url)
job_task = app.task(run_scheduled_job, time_limit=JOB_TIME_LIMIT_SECONDS)
app.conf.update(
    # A queued run expires when the next one is due, so an outage leaves no backlog to execute.
    beat_schedule={
        job.name: {
            "task": job_task.name,
            "args": [job.name],
            "schedule": job.interval,
            "options": {"expires": job.interval.total_seconds()},
        }
        for job in JOBS
    },
    # The schedule has only intervals, so beat needs no state file.
    beat_scheduler="celery.beat:Scheduler",
    broker_connection_max_retries=None,
    result_expires=None,
    worker_concurrency=2,
    worker_enable_remote_control=False,
    worker_prefetch_multiplier=1,
)
signals.setup_logging.connect(configure_worker_logging)
signals.worker_ready.connect(enqueue_every_job)

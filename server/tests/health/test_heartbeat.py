from datetime import timedelta

import pytest

from mezanino.core.jobs import Job
from mezanino.health.heartbeat import get_job_status, run_job
from mezanino.health.models import JobHeartbeat
from mezanino.office.context import open_context
from mezanino.schedule import JOBS
from tests.support.database import fetch_rows
from tests.support.responses import get_refusal
from tests.support.time import DEFAULT_NOW


async def run_jobs(runtime, *, skipped_name=None):
    for job in JOBS:
        if job.name != skipped_name:
            await run_job(runtime, job)


def test_job_names_are_unique():
    assert len({job.name for job in JOBS}) == len(JOBS)


async def test_jobs_that_never_ran_count_as_stopped(anonymous):
    assert get_refusal(await anonymous.get("/health/jobs")) == (503, "jobs_stopped")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(300, 200), (301, 503)])
async def test_jobs_count_as_stopped_after_five_minutes(
    runtime, clock, anonymous, elapsed_seconds, expected_status
):
    await run_jobs(runtime)

    clock.fixed_now += timedelta(seconds=elapsed_seconds)

    assert (await anonymous.get("/health/jobs")).status_code == expected_status


async def test_one_stopped_job_is_reported_with_its_last_run(runtime, clock):
    await run_jobs(runtime)
    clock.fixed_now += timedelta(hours=1)
    await run_jobs(runtime, skipped_name="complete_reservations")

    async with open_context(runtime) as context:
        job_status = await get_job_status(context)

    assert (job_status.is_stopped, job_status.last_run_at) == (True, DEFAULT_NOW)


async def test_next_run_clears_the_warning(runtime, clock, anonymous):
    await run_jobs(runtime)
    clock.fixed_now += timedelta(hours=1)

    await run_jobs(runtime)

    assert (await anonymous.get("/health/jobs")).status_code == 200


async def test_failed_run_records_no_heartbeat(runtime):
    async def raise_error(_runtime):
        raise RuntimeError

    with pytest.raises(RuntimeError):
        await run_job(runtime, Job(raise_error, timedelta(minutes=1)))

    assert await fetch_rows(runtime, JobHeartbeat) == []

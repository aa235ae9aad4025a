from redis.asyncio import Redis

from dev.processes import stop_process, wait_until
from mezanino.schedule import JOBS

MOST_FREQUENT_JOB = min(JOBS, key=lambda job: job.interval)


async def test_worker_runs_every_job_when_it_starts(deployment):
    await deployment.start_job_worker()

    await deployment.wait_for_every_job()

    assert deployment.read_log("worker", level="error") == []


async def test_worker_discards_the_expired_runs_that_beat_queued(deployment):
    async def has_queued_two_runs():
        messages = await redis.lrange("celery", 0, -1)
        return sum(MOST_FREQUENT_JOB.name.encode() in message for message in messages) >= 2

    await deployment.start_beat()
    async with Redis(host="127.0.0.1", port=deployment.redis_port) as redis:
        await wait_until(has_queued_two_runs)
    await stop_process(deployment.beat_process)

    await deployment.start_job_worker()
    await deployment.wait_for_every_job()
    await stop_process(deployment.job_worker_process)

    runs = deployment.read_log("worker", event="job_succeeded", job_name=MOST_FREQUENT_JOB.name)
    # At most the newer queued run, and the run of the worker's start.
    assert len(runs) <= 2


async def test_failed_job_is_logged_without_its_message_and_others_still_run(deployment):
    async def has_run_every_job():
        job_names = {entry.get("job_name") for entry in deployment.read_log("worker")}
        return job_names >= {job.name for job in JOBS}

    await deployment.database.execute("DROP TABLE idempotency_records")

    await deployment.start_job_worker()
    await wait_until(has_run_every_job)

    (entry,) = deployment.read_log("worker", level="error")
    assert entry["job_name"] == "delete_expired_idempotency_records"
    assert entry["exception"][-1]["type"] == "asyncpg.exceptions.UndefinedTableError"
    assert "does not exist" not in str(entry)

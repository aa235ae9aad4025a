"""Each test injects one fault into real processes, then checks every invariant."""

import asyncio

import pytest

from dev.database import open_connection
from dev.processes import wait_until
from mezanino.reservations.jobs import BATCH_SIZE
from system_tests.support.deployment import get_credentials
from system_tests.support.invariants import find_invariant_violations, find_violations
from system_tests.support.load import CONNECTION_LOST, PNG_UPLOAD, run_mixed_load
from tests.support.responses import get_refusal

FAULT_REPEAT_COUNT = 3
API_WORKER_COUNT = 2
# The outbox retries after 30 s and after 60 s more, and its job runs every 15 s.
REDELIVERY_TIMEOUT_SECONDS = 150


@pytest.fixture(autouse=True)
async def start_processes(deployment):
    await deployment.start_beat()
    await deployment.start_job_worker()
    await deployment.start_api(worker_count=API_WORKER_COUNT)
    await deployment.wait_for_every_job()


async def insert_ended_reservations(database, *, count):
    """Insert reservations that are due for completion, and return the id of the last one."""
    rows = await database.fetch(
        """
        INSERT INTO reservations
          (id, room_id, member_id, title, start, "end", state, price_cents, is_cost_due, updated_at)
        SELECT gen_random_uuid(), (SELECT id FROM rooms LIMIT 1), (SELECT id FROM members LIMIT 1),
          '', start, start + interval '1 hour', 'booked', 9000, false, start
        FROM generate_series(1, $1) AS day_offset,
          LATERAL (SELECT timestamptz '2020-01-01 12:00Z' + day_offset * interval '1 day') t(start)
        RETURNING id
        """,
        count,
    )
    return rows[-1]["id"]


async def test_killed_api_workers_lose_and_repeat_no_write(deployment):
    async with run_mixed_load(deployment) as load:
        for _ in range(FAULT_REPEAT_COUNT):
            deployment.kill_api_worker()
            await load.wait_for_reservations(20)

    assert load.outcome_counts[CONNECTION_LOST] > 0
    assert await find_violations(deployment, load) == []


async def test_job_worker_killed_in_mid_run_charges_each_reservation_once(deployment):
    database = deployment.database

    async def count_due_reservations():
        return await database.fetchval(
            "SELECT count(*) FROM reservations WHERE state = 'booked' AND start < '2024-01-01'"
        )

    async def is_job_blocked():
        query = "SELECT true FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))"
        return await database.fetchval(query, blocking_connection.get_server_pid())

    async def is_job_done():
        return await count_due_reservations() == 0

    await deployment.kill_job_worker()
    async with run_mixed_load(deployment) as load:
        last_id = await insert_ended_reservations(database, count=BATCH_SIZE + 100)
        async with open_connection(deployment.settings.database_url) as blocking_connection:
            # This uncommitted charge blocks the job's second batch on the unique index.
            await blocking_connection.execute("BEGIN")
            await blocking_connection.execute(
                """
                INSERT INTO charges (id, member_id, kind, ref_id, description, quantity,
                  is_covered_by_package, amount_cents, occurred_at)
                SELECT id, member_id, 'reservation', id, '', 0, false, 0, now()
                FROM reservations WHERE id = $1
                """,
                last_id,
            )
            await deployment.start_job_worker()
            await wait_until(is_job_blocked)
            await deployment.kill_job_worker()
        interrupted_count = await count_due_reservations()
        await deployment.start_job_worker()
        await wait_until(is_job_done)

    assert interrupted_count > 0
    assert await find_violations(deployment, load) == []


async def test_dropped_database_connections_give_503_and_recover(deployment):
    async with run_mixed_load(deployment) as load:
        for _ in range(FAULT_REPEAT_COUNT):
            await deployment.drop_database_connections()
            await load.wait_for_reservations(20)

    assert load.outcome_counts[503] > 0
    assert await find_violations(deployment, load) == []


async def test_database_outage_fails_readiness_until_it_ends(deployment):
    async def has_refused_requests():
        return load.outcome_counts[503] >= 50

    async with run_mixed_load(deployment) as load, deployment.refuse_database_connections():
        await deployment.drop_database_connections()
        await wait_until(has_refused_requests)
        outage_response = await load.admin.get("/ready")

    assert outage_response.status_code == 503
    assert (await load.admin.get("/ready")).status_code == 200
    assert await find_violations(deployment, load) == []


async def test_mail_and_pushes_queued_during_an_outage_arrive_once(deployment):
    smtp_server, push_gateway = deployment.smtp_server, deployment.push_gateway
    email, password = get_credentials("member")
    member = await deployment.sign_in(email, password)
    await member.post("/me/push-token", json={"token": "device-token", "platform": "ios"})
    alert = {"memberId": (await member.get("/me")).json()["id"], "kind": "mail", "from": "Correios"}

    async def has_beat_failed_to_publish():
        return deployment.read_log("beat", level="error")

    async def is_outbox_empty():
        return not await deployment.database.fetchval("SELECT count(*) FROM outbox_entries")

    await asyncio.gather(deployment.kill_redis(), smtp_server.stop(), push_gateway.stop())
    async with run_mixed_load(deployment) as load:
        (await member.post("/auth/reset", json={"email": email})).raise_for_status()
        (await load.admin.post("/alerts", json=alert)).raise_for_status()
    await wait_until(has_beat_failed_to_publish)
    await asyncio.gather(deployment.start_redis(), smtp_server.start(), push_gateway.start())
    await wait_until(is_outbox_empty, timeout_seconds=REDELIVERY_TIMEOUT_SECONDS)

    reset_messages = [item for item in smtp_server.messages if "?token=" in item.get_content()]
    # Depending on the time of day, the member also gets reminders of the sample reservations.
    mail_pushes = [push for push in push_gateway.notifications if alert["from"] in push["title"]]
    assert [message["To"] for message in reset_messages] == [email]
    assert [push["tokens"] for push in mail_pushes] == [["device-token"]]
    assert await find_violations(deployment, load) == []


async def test_unwritable_upload_directory_gives_a_clear_error_and_no_print_job(deployment):
    member = await deployment.sign_in(*get_credentials("member"))
    upload_directory = deployment.settings.upload_directory
    request = {"files": PNG_UPLOAD, "data": {"note": "fault"}, "headers": {"Idempotency-Key": "1"}}
    count_query = "SELECT count(*) FROM print_jobs WHERE note = 'fault'"

    # A file at the directory's path also stops root, whom permission bits do not restrict.
    moved_directory = upload_directory.rename(upload_directory.with_name("moved"))
    upload_directory.touch()
    failed_response = await member.post("/print-jobs", **request)
    count_after_failure = await deployment.database.fetchval(count_query)
    upload_directory.unlink()
    moved_directory.rename(upload_directory)
    retried_response = await member.post("/print-jobs", **request)

    assert get_refusal(failed_response) == (503, "storage_unavailable")
    assert count_after_failure == 0
    assert retried_response.status_code == 201
    assert await deployment.database.fetchval(count_query) == 1
    assert await find_invariant_violations(deployment) == []

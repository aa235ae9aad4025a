"""Sends valid, boundary and invalid requests, generated from openapi.json, to the sample office."""

import asyncio
import os
import shutil
import sys
from datetime import timedelta
from pathlib import Path
from random import Random

import httpx
import pytest
import schemathesis
from hypothesis import strategies

from dev.app import build_dev_settings
from dev.database import build_sibling_database_url, recreate_database
from dev.processes import find_free_port, run_process, wait_until_healthy
from system_tests.support.accepted_values import fetch_record_ids, insert_accepted_values
from system_tests.support.deployment import get_credentials, open_client
from tests.support.time import build_timestamp

SEED = int(os.environ.get("SCHEMA_TEST_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("SCHEMA_TEST_EXAMPLES", "10"))
NOW = build_timestamp("10:10")
SERVER_DIRECTORY = Path(__file__).parents[1]

# Uniformly random dates are all refused for their year, before any rule sees them.
DATES = strategies.one_of(
    strategies.integers(-3, 3).map(lambda day_offset: NOW.date() + timedelta(days=day_offset)),
    strategies.sampled_from(["0001-01-01", "2000-01-01", "2100-12-31", "9999-12-31"]),
).map(str)
TIMES = strategies.sampled_from(
    ["14:00:00-03:00", "15:30:00-03:00", "20:00:00Z", "00:00:00+23:59", "23:59:59.999999-23:59"]
)
schemathesis.openapi.format("date", DATES)
schemathesis.openapi.format("date-time", strategies.tuples(DATES, TIMES).map("T".join))

config = schemathesis.Config.from_dict(
    {
        "seed": SEED,
        "suppress-health-check": ["all"],
        "generation": {
            "max-examples": EXAMPLE_COUNT,
            "no-shrink": True,
            "database": "none",
            "with-security-parameters": False,
        },
        "phases": {"coverage": {"unexpected-methods": []}},
    }
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@pytest.fixture(scope="module")
async def dev_settings(worker_id):
    """Run the dev server, whose fixed clock makes the sample office the same on every run."""
    database_url = build_sibling_database_url(f"schema_{worker_id}")
    await asyncio.to_thread(recreate_database, database_url)
    port = find_free_port()
    settings = build_dev_settings(database_url=database_url).model_copy(
        update={"public_url": f"http://127.0.0.1:{port}"}
    )
    async with run_process(
        *(sys.executable, "-m", "dev", "serve", "--host", "127.0.0.1", "--port", str(port)),
        *("--no-schedule", "--now", NOW.isoformat()),
        environment=os.environ | {"DATABASE_URL": database_url},
    ):
        await wait_until_healthy(settings)
        yield settings
    shutil.rmtree(settings.upload_directory, ignore_errors=True)


@pytest.fixture(scope="module")
async def callers(dev_settings):
    """The Authorization header and the visible record ids of a member and of an admin."""
    callers = []
    for role in ("member", "admin"):
        async with open_client(dev_settings, *get_credentials(role)) as client:
            member_id = (await client.get("/me")).json()["id"] if role == "member" else None
        ids_by_table = await fetch_record_ids(dev_settings.database_url, member_id=member_id)
        callers.append(({"Authorization": client.headers["Authorization"]}, ids_by_table))
    return callers


@pytest.fixture(scope="module")
def snapshot_client(dev_settings, callers):
    """Capture the sample office, with `callers` signed in."""
    with httpx.Client(base_url=dev_settings.public_url, timeout=None) as client:
        client.put("/dev/snapshot").raise_for_status()
        yield client


@pytest.fixture(autouse=True)
def restore_sample_office(snapshot_client):
    snapshot_client.post("/dev/snapshot/restore").raise_for_status()


@pytest.fixture
def random():
    return Random(SEED)


@schema.parametrize()
def test_no_input_gives_a_server_error(case, dev_settings, callers, random):
    for headers, ids_by_table in callers:
        insert_accepted_values(case, ids_by_table=ids_by_table, random=random)

        response = case.call(base_url=dev_settings.public_url, headers=headers)

        case.validate_response(response, checks=[schemathesis.checks.not_a_server_error])

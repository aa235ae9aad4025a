"""Sends valid, boundary and invalid requests, generated from openapi.json, to the sample office."""

import asyncio
import os
import shutil
import sys
from dataclasses import dataclass, field, replace
from datetime import timedelta
from pathlib import Path
from random import Random

import pytest
import requests
import schemathesis
from hypothesis import strategies

from dev.app import build_dev_settings
from dev.database import build_sibling_database_url, recreate_database
from dev.processes import find_free_port, run_process, wait_until_healthy
from system_tests.support.accepted_values import fetch_record_ids, insert_accepted_values
from system_tests.support.deployment import get_credentials, open_client
from system_tests.support.valid_requests import NOW, VALID_REQUESTS, prepare_valid_requests

SEED = int(os.environ.get("SCHEMA_TEST_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("SCHEMA_TEST_EXAMPLES", "10"))
SERVER_DIRECTORY = Path(__file__).parents[1]
LABELS_WITH_FIELDS = [
    label for label, request in VALID_REQUESTS.items() if request.query or request.body
]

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
# Generated bodies also hold random additional properties, which the server ignores.
BODY_FIELD_NAMES = {
    name
    for definition in schema.raw_schema["components"]["schemas"].values()
    for name in definition.get("properties", ())
}


@dataclass(frozen=True)
class Caller:
    authorization: str
    ids_by_table: dict


@dataclass
class SchemaClient:
    """Records the label of each operation that was sent, and of each that accepted a request."""

    base_url: str
    http_session: requests.Session
    sent_labels: set = field(default_factory=set)
    accepted_labels: set = field(default_factory=set)

    def send_case(self, case, caller):
        headers = {"Authorization": caller.authorization}
        response = case.call(base_url=self.base_url, session=self.http_session, headers=headers)
        self.sent_labels.add(case.operation.label)
        if response.status_code < 300:
            self.accepted_labels.add(case.operation.label)
        return response

    def restore_office(self):
        self.http_session.post(f"{self.base_url}/dev/snapshot/restore").raise_for_status()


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
async def valid_requests(dev_settings):
    async with open_client(dev_settings, *get_credentials("admin")) as admin:
        return await prepare_valid_requests(admin)


@pytest.fixture(scope="module")
async def callers(dev_settings, valid_requests):
    """A member and an admin, who also knows the records that `valid_requests` created."""
    callers = {}
    for role in ("member", "admin"):
        async with open_client(dev_settings, *get_credentials(role)) as client:
            member_id = (await client.get("/me")).json()["id"] if role == "member" else None
        ids_by_table = await fetch_record_ids(dev_settings.database_url, member_id=member_id)
        callers[role] = Caller(client.headers["Authorization"], ids_by_table)
    return callers


@pytest.fixture(scope="module")
def http_session(dev_settings, callers):
    """Capture the office with `callers` signed in, and keep the connection for every request."""
    with requests.Session() as http_session:
        http_session.trust_env = False
        http_session.put(dev_settings.build_public_url("/dev/snapshot")).raise_for_status()
        yield http_session


@pytest.fixture
def client(dev_settings, http_session):
    client = SchemaClient(dev_settings.public_url, http_session)
    client.restore_office()
    yield client
    refused_labels = client.sent_labels - client.accepted_labels - VALID_REQUESTS.keys()
    assert not refused_labels, f"every request was refused; add {refused_labels} to VALID_REQUESTS"


@pytest.fixture
def random():
    return Random(SEED)


@pytest.fixture
def sent_variations():
    return set()


def build_case(operation, request):
    path_parameters = {"id": request.id} if request.id else {}
    body_options = {"body": request.body} if request.body else {}
    return operation.Case(path_parameters=path_parameters, query=request.query, **body_options)


def generate_variations(request, case):
    """Yield `request` once for each field of `case`, with that field's generated value."""
    for name, value in case.query.items():
        yield replace(request, query=request.query | {name: value})
    if isinstance(case.body, dict):
        for name, value in case.body.items():
            if name in BODY_FIELD_NAMES:
                yield replace(request, body=request.body | {name: value})


@schema.parametrize()
def test_no_input_gives_a_server_error(case, client, callers, random):
    for caller in callers.values():
        insert_accepted_values(case, ids_by_table=caller.ids_by_table, random=random)

        response = client.send_case(case, caller)

        case.validate_response(response, checks=[schemathesis.checks.not_a_server_error])
        # An earlier case can sign the caller out, for example by changing their role.
        if response.status_code == 401:
            client.restore_office()


@pytest.mark.parametrize("label", VALID_REQUESTS)
def test_valid_request_succeeds(label, client, callers, valid_requests):
    method, path = label.split()
    case = build_case(schema[path][method], valid_requests[label])

    response = client.send_case(case, callers["admin"])

    assert response.status_code < 300, response.text


@schema.include(name=LABELS_WITH_FIELDS).parametrize()
def test_no_variation_of_a_valid_request_gives_a_server_error(
    case, client, callers, valid_requests, sent_variations
):
    for request in generate_variations(valid_requests[case.operation.label], case):
        if repr(request) in sent_variations:
            continue
        sent_variations.add(repr(request))
        varied_case = build_case(case.operation, request)

        response = client.send_case(varied_case, callers["admin"])

        varied_case.validate_response(response, checks=[schemathesis.checks.not_a_server_error])
        # After a write or at the rate limit, the next variation would be refused for that alone.
        if response.status_code < 300 or response.status_code == 429:
            client.restore_office()

"""Calls every operation as anonymous, another member, staff and admin."""

import json
import re
from pathlib import Path

import pytest

from tests.access.table import EXPECTED_OUTCOMES, REQUESTS
from tests.support.members import create_user
from tests.support.printing import PNG_CONTENT
from tests.support.records import RecordFactory

OPENAPI_PATHS = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())["paths"]
PLACEHOLDER_PATTERN = re.compile(r"<(\w+)>")
CASES = [
    pytest.param(access, request_line, body, id=request_line)
    for access, requests in REQUESTS.items()
    for request_line, body in requests.items()
]


async def fill_placeholders(template, factory):
    for kind in set(PLACEHOLDER_PATTERN.findall(template)):
        record_id = factory.member.id if kind == "member" else await factory.create_record(kind)
        template = template.replace(f"<{kind}>", record_id)
    return template


async def send_request(caller, request_line, body, factory):
    request_line, body = json.loads(
        await fill_placeholders(json.dumps([request_line, body]), factory)
    )
    method, url = request_line.split()
    if body and "file" in body:
        files = {"file": (body.pop("file"), PNG_CONTENT)}
        return await caller.request(method, url, data=body, files=files)
    return await caller.request(method, url, json=body)


def classify_response(response):
    """409 and 422 refuse an allowed caller's input, and no job runs for GET /health/jobs."""
    is_allowed = (
        response.is_success
        or response.status_code in (409, 422)
        or response.json()["code"] == "jobs_stopped"
    )
    return "allowed" if is_allowed else response.status_code


def test_table_has_every_operation_of_the_openapi_document():
    listed_operations = {
        PLACEHOLDER_PATTERN.sub("{id}", request_line.split("?")[0])
        for requests in REQUESTS.values()
        for request_line in requests
    }

    assert listed_operations == {
        f"{method.upper()} {path}" for path, methods in OPENAPI_PATHS.items() for method in methods
    }


@pytest.mark.parametrize(("access", "request_line", "body"), CASES)
async def test_operation_admits_only_its_roles(
    app, anonymous, other_member, staff, admin, access, request_line, body
):
    outcomes = []
    for caller in (anonymous, other_member, staff, admin):
        factory = RecordFactory(await create_user(app), admin)
        response = await send_request(caller, request_line, body, factory)
        outcomes.append(classify_response(response))

    assert outcomes == EXPECTED_OUTCOMES[access]

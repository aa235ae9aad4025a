from unittest.mock import ANY
from uuid import uuid4

import pytest
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from mezanino.core.logs import describe_exception_chain


async def test_request_is_logged_by_route_template_under_its_response_id(member):
    with capture_logs([merge_contextvars]) as entries:
        response = await member.delete(f"/reservations/{uuid4()}?expectNoCharge=true")

    assert entries == [
        {
            "event": "request",
            "log_level": "info",
            "request_id": response.headers["X-Request-ID"],
            "method": "DELETE",
            "route": "/reservations/{id}",
            "status": 404,
            "duration_ms": ANY,
        }
    ]


async def test_unknown_path_is_logged_without_a_route(anonymous):
    with capture_logs() as entries:
        await anonymous.get("/pasted-token")

    assert [(entry["route"], entry["status"]) for entry in entries] == [(None, 404)]


async def test_each_request_has_its_own_id(anonymous):
    responses = [await anonymous.get("/health") for _ in range(2)]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


def test_exception_is_described_by_types_and_frames_without_values():
    def parse_number(text):
        try:
            return int(text)
        except ValueError as error:
            raise LookupError(text) from error

    with pytest.raises(LookupError) as raised:
        parse_number("confidential")

    chain = describe_exception_chain((raised.type, raised.value, raised.tb))

    assert [item["type"] for item in chain] == ["builtins.LookupError", "builtins.ValueError"]
    assert chain[0]["frames"][-1].endswith(" parse_number")
    assert "confidential" not in str(chain)

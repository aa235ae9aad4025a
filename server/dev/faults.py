"""Fault switches that apply to every route outside /dev."""

import asyncio
import logging
from dataclasses import dataclass
from enum import StrEnum

from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mezanino.core.error_handlers import handle_domain_error
from mezanino.core.errors import ConflictError, InternalError
from mezanino.core.i18n import LocalizedText

SLOW_RESPONSE_SECONDS = 11


class FaultMode(StrEnum):
    TIMEOUT = "timeout"
    UNREACHABLE = "unreachable"
    CLIENT_ERROR = "client_error"
    SERVER_ERROR = "server_error"


@dataclass
class FaultSwitch:
    mode: FaultMode | None = None


class ForcedRefusalError(ConflictError):
    code = "forced_refusal"
    message = LocalizedText(
        en="The office refused this request.", pt="O escritório recusou esta solicitação."
    )


class FaultMiddleware:
    def __init__(self, app: ASGIApp, switch: FaultSwitch) -> None:
        self.app = app
        self.switch = switch
        # Uvicorn logs an error for each response that FaultMode.UNREACHABLE leaves unfinished.
        logging.getLogger("uvicorn.error").addFilter(
            lambda _record: switch.mode is not FaultMode.UNREACHABLE
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        mode = self.switch.mode
        if mode is None or scope["type"] != "http" or scope["path"].startswith("/dev/"):
            await self.app(scope, receive, send)
        elif mode is FaultMode.TIMEOUT:
            await self.respond_slowly(scope, receive, send)
        elif mode is FaultMode.UNREACHABLE:
            # Uvicorn drops the connection of an unfinished response: a network error to the client.
            headers = [(b"content-length", b"1")]
            await send({"type": "http.response.start", "status": 503, "headers": headers})
        else:
            error = ForcedRefusalError() if mode is FaultMode.CLIENT_ERROR else InternalError()
            response = await handle_domain_error(Request(scope), error)
            await response(scope, receive, send)

    async def respond_slowly(self, scope: Scope, receive: Receive, send: Send) -> None:
        """Run the request at once and delay only its response, so a retry repeats a done write."""

        async def send_after_delay(message: Message) -> None:
            if message["type"] == "http.response.start":
                await self.delay_response()
            await send(message)

        await self.app(scope, receive, send_after_delay)

    async def delay_response(self) -> None:
        """Wait for SLOW_RESPONSE_SECONDS, or until the switch leaves FaultMode.TIMEOUT."""
        for _ in range(SLOW_RESPONSE_SECONDS):
            if self.switch.mode is not FaultMode.TIMEOUT:
                return
            await asyncio.sleep(1)

"""Limits request bodies while they are read, before a route parses or authenticates them.

Starlette's RequestBodyLimitMiddleware has one limit and answers in plain text; this API needs
a lower limit for JSON than for uploads, and a `{code, message}` body.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_JSON_MEGABYTES = 1
MAX_UPLOAD_MEGABYTES = 20
FORM_OVERHEAD_BYTES = 64 * 1024


class BodyTooLargeError(HTTPException):
    """An HTTPException, because FastAPI turns any other error of body parsing into a 400."""

    def __init__(self, limit_megabytes: int) -> None:
        super().__init__(413, f"request body exceeds limit_megabytes={limit_megabytes}")
        self.limit_megabytes = limit_megabytes


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        limit_megabytes = MAX_UPLOAD_MEGABYTES if is_upload else MAX_JSON_MEGABYTES
        limit_bytes = limit_megabytes * BYTES_PER_MEGABYTE + FORM_OVERHEAD_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if int(headers.get("content-length", 0)) > limit_bytes:
                raise BodyTooLargeError(limit_megabytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit_bytes:
                raise BodyTooLargeError(limit_megabytes)
            return message

        await self.app(scope, receive_within_limit, send)

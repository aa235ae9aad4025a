"""Gives each request an id, and logs one line when its response starts."""

import secrets
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "x-request-id"
LIVENESS_PATH = "/health"

logger = structlog.get_logger()


def log_request(scope: Scope, *, status: int, start_time: float) -> None:
    """Log the route's template, not the URL: a path or a query can hold a token or search text."""
    route = scope.get("route")
    logger.info(
        "request",
        method=scope["method"],
        route=route and route.path,
        status=status,
        duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
    )


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = secrets.token_hex(8)
        # It stays bound, so Uvicorn's traceback of an unhandled exception carries it too.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        has_responded = False

        async def send_with_request_id(message: Message) -> None:
            nonlocal has_responded
            if message["type"] == "http.response.start":
                has_responded = True
                header = (REQUEST_ID_HEADER.encode(), request_id.encode())
                message["headers"] = [*message["headers"], header]
                if scope["path"] != LIVENESS_PATH:
                    log_request(scope, status=message["status"], start_time=start_time)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            # Starlette sends the 500 response outside every added middleware.
            if not has_responded:
                log_request(scope, status=500, start_time=start_time)
            raise

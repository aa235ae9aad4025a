"""A loopback stand-in for gorush, with the responses of its router/server.go in sync mode."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import Any

MAX_NOTIFICATION_COUNT = 100
PLATFORM_NAMES = {1: "ios", 2: "android"}


class LoopbackPushGateway(ThreadingHTTPServer):
    """`errors_by_token` holds the error text that APNs or FCM answers for a token."""

    def __init__(self, port: int) -> None:
        super().__init__(("127.0.0.1", port), PushRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.batches: list[list[dict[str, Any]]] = []
        self.errors_by_token: dict[str, str] = {}

    def handle_notifications(self, notifications: list[dict[str, Any]]) -> tuple[int, object]:
        if not 0 < len(notifications) <= MAX_NOTIFICATION_COUNT:
            return 400, {"code": 400, "message": f"notification_count={len(notifications)}"}
        self.batches.append(notifications)
        targets = [(item, token) for item in notifications for token in item["tokens"]]
        logs = [
            {
                "notif_id": notification.get("notif_id"),
                "type": "failed-push",
                "platform": PLATFORM_NAMES[notification["platform"]],
                "token": "*" * len(token),
                "message": notification["message"],
                "error": self.errors_by_token[token],
            }
            for notification, token in targets
            if token in self.errors_by_token
        ]
        return 200, {"success": "ok", "counts": len(targets), "logs": logs}


class PushRequestHandler(BaseHTTPRequestHandler):
    server: LoopbackPushGateway

    def do_POST(self) -> None:
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.path != "/api/push":
            self.send_error(404)
            return
        status_code, body = self.server.handle_notifications(request_body["notifications"])
        self.send_response(status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, format: str, *args: object) -> None:
        """Disable the access log."""


@contextmanager
def run_push_gateway(port: int = 0) -> Iterator[LoopbackPushGateway]:
    with LoopbackPushGateway(port) as gateway:
        Thread(target=gateway.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()

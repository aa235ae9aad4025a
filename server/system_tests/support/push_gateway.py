import asyncio
import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from dev.processes import find_free_port


class PushRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.notifications.extend(body["notifications"])
        self.send_response_only(200)
        self.end_headers()
        self.wfile.write(b'{"success": "ok", "logs": []}')


class PushGateway:
    """A loopback stand-in for gorush that accepts and records every notification."""

    def __init__(self):
        self.port = find_free_port()
        self.notifications = []

    async def start(self):
        self.server = ThreadingHTTPServer(("127.0.0.1", self.port), PushRequestHandler)
        self.server.notifications = self.notifications
        Thread(target=self.server.serve_forever, daemon=True).start()

    async def stop(self):
        await asyncio.to_thread(self.server.shutdown)
        self.server.server_close()

import asyncio
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from dev.processes import find_free_port


class SmtpServer:
    """A real SMTP server on loopback. `options` are passed to aiosmtpd's SMTP."""

    def __init__(self, *, implicit_tls_context=None, **options):
        self.port = find_free_port()
        self.implicit_tls_context = implicit_tls_context
        self.options = options
        self.messages = []

    async def start(self):
        self.server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", **self.options),
            "127.0.0.1",
            self.port,
            ssl=self.implicit_tls_context,
        )

    async def stop(self):
        self.server.close()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd's hook.
        message = message_from_bytes(envelope.content, policy=policy.default)
        message["Envelope-To"] = ", ".join(envelope.rcpt_tos)
        self.messages.append(message)
        return "250 OK"

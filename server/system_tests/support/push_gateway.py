import asyncio
from contextlib import ExitStack

from dev.processes import find_free_port
from dev.push_gateway import run_push_gateway


class PushGateway:
    """The loopback gateway on a fixed port, so that it can be stopped and started again."""

    def __init__(self):
        self.port = find_free_port()
        self.batches = []
        self.exit_stack = ExitStack()

    @property
    def notifications(self):
        return [notification for batch in self.batches for notification in batch]

    async def start(self):
        self.exit_stack.enter_context(run_push_gateway(self.port)).batches = self.batches

    async def stop(self):
        await asyncio.to_thread(self.exit_stack.close)

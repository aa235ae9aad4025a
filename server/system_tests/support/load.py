"""A mixed load of members and staff who, like the app, retry with the same Idempotency-Key."""

import asyncio
from collections import Counter, defaultdict
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from httpx import TransportError

from dev.processes import wait_until
from system_tests.support.deployment import get_credentials
from tests.support.database import create_runtime
from tests.support.members import PASSWORD, create_member
from tests.support.printing import PNG_CONTENT
from tests.support.responses import list_items
from tests.support.time import build_timestamp

MEMBER_COUNT = 12
RETRY_DELAY_SECONDS = 0.1
CONNECTION_LOST = "connection_lost"
PNG_UPLOAD = {"file": ("planta.png", PNG_CONTENT)}


def build_slot(*, day_offset, half_hour_index=0):
    """Return a one-hour slot, `day_offset` days from the system date that real processes use."""
    start = build_timestamp("09:00", day=datetime.now(UTC).date(), day_offset=day_offset)
    start += timedelta(minutes=30 * half_hour_index)
    return {"start": start.isoformat(), "end": (start + timedelta(hours=1)).isoformat()}


class Load:
    """`acknowledged_rows` maps a table and a row id to the column values that were confirmed."""

    def __init__(self, *, admin, room_ids, item_ids):
        self.admin = admin
        self.room_ids = room_ids
        self.item_ids = item_ids
        self.member_ids = []
        self.is_running = True
        self.outcome_counts = Counter()
        self.acknowledged_rows = defaultdict(dict)

    async def send_request(self, client, method, path, **options):
        """Retry until the server decides. Return the response body, or None for a 409."""
        headers = {"Idempotency-Key": str(uuid4())}
        while True:
            try:
                response = await client.request(method, path, headers=headers, **options)
            except TransportError:
                self.outcome_counts[CONNECTION_LOST] += 1
            else:
                self.outcome_counts[response.status_code] += 1
                if response.status_code == 409:
                    return None
                if response.status_code != 503:
                    assert response.is_success, f"{method} {path}: {response.text}"
                    return response.json()
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def create_row(self, table, client, path, **options):
        """Return the id of the created row, or None if the request was refused."""
        record = await self.send_request(client, "POST", path, **options)
        if record is None:
            return None
        self.acknowledged_rows[table][UUID(record["id"])] = {}
        return UUID(record["id"])

    async def wait_for_reservations(self, count):
        """Wait until `count` more reservations are acknowledged."""
        expected_count = len(self.acknowledged_rows["reservations"]) + count

        async def has_expected_count():
            return len(self.acknowledged_rows["reservations"]) >= expected_count

        await wait_until(has_expected_count)


class SimulatedMember:
    def __init__(self, load, *, client, member_id, seed):
        self.load = load
        self.client = client
        self.member_id = member_id
        self.random = Random(seed)

    def choose_slot(self):
        return build_slot(
            day_offset=self.random.randint(2, 20), half_hour_index=self.random.randint(0, 18)
        )

    async def book_room(self):
        load = self.load
        body = {"roomId": self.random.choice(load.room_ids), **self.choose_slot()}
        row_id = await load.create_row("reservations", self.client, "/reservations", json=body)
        if row_id is None:
            return
        path, slot = f"/reservations/{row_id}", self.choose_slot()
        expected_values = load.acknowledged_rows["reservations"][row_id]
        if await load.send_request(self.client, "PATCH", path, json=slot):
            expected_values["start"] = datetime.fromisoformat(slot["start"])
        if self.random.random() < 0.5 and await load.send_request(self.client, "DELETE", path):
            expected_values["state"] = "cancelled"

    async def check_in_and_out(self):
        load = self.load
        row_id = await load.create_row("check_in_sessions", self.client, "/sessions/checkin")
        if session := await load.send_request(self.client, "POST", "/sessions/checkout"):
            load.acknowledged_rows["check_in_sessions"][row_id] = {"minutes": session["minutes"]}

    async def order_item(self):
        load = self.load
        body = {"lines": [{"itemId": self.random.choice(load.item_ids), "qty": 2}]}
        row_id = await load.create_row("orders", self.client, "/orders", json=body)
        change = {"state": "delivered"}
        if await load.send_request(load.admin, "PATCH", f"/orders/{row_id}", json=change):
            load.acknowledged_rows["orders"][row_id] = change

    async def print_file(self):
        load = self.load
        row_id = await load.create_row("print_jobs", self.client, "/print-jobs", files=PNG_UPLOAD)
        if self.random.random() < 0.5:
            return
        path = f"/print-jobs/{row_id}"
        for state in ("printing", "ready"):
            await load.send_request(load.admin, "PATCH", path, json={"state": state})
        change = {"state": "collected"}
        if await load.send_request(load.admin, "PATCH", path, json=change):
            load.acknowledged_rows["print_jobs"][row_id] = change

    async def receive_call(self):
        body = {"memberId": self.member_id, "kind": "call", "from": "Cartório"}
        await self.load.create_row("alerts", self.load.admin, "/alerts", json=body)

    async def read_home(self):
        await self.load.send_request(self.client, "GET", "/me/home")

    async def run_actions(self):
        actions = [
            self.book_room,
            self.book_room,
            self.check_in_and_out,
            self.order_item,
            self.print_file,
            self.receive_call,
            self.read_home,
        ]
        while self.load.is_running:
            for action in self.random.sample(actions, len(actions)):
                await action()


async def create_simulated_member(deployment, load, *, index):
    """Create a member with a push token. Every second member has an hour package."""
    member = await create_member(create_runtime(deployment.settings))
    client = await deployment.sign_in(member.email, PASSWORD)
    push_token = {"token": uuid4().hex, "platform": "ios"}
    (await client.post("/me/push-token", json=push_token)).raise_for_status()
    if index % 2:
        valid_until = (datetime.now(UTC) + timedelta(days=60)).date().isoformat()
        package = {"memberId": str(member.id), "totalMinutes": 300, "validUntil": valid_until}
        await load.create_row("hour_packages", load.admin, "/packages", json=package)
    return SimulatedMember(load, client=client, member_id=str(member.id), seed=index)


@asynccontextmanager
async def run_mixed_load(deployment):
    """Run the load from before the block until after it, and until every request is decided."""
    admin = await deployment.sign_in(*get_credentials("admin"))
    load = Load(
        admin=admin,
        room_ids=[room["id"] for room in await list_items(admin, "/rooms", limit=2)],
        item_ids=[item["id"] for item in await list_items(admin, "/items")],
    )
    members = [
        await create_simulated_member(deployment, load, index=index)
        for index in range(MEMBER_COUNT)
    ]
    load.member_ids = [member.member_id for member in members]
    async with asyncio.TaskGroup() as task_group:
        for member in members:
            task_group.create_task(member.run_actions())
        await load.wait_for_reservations(MEMBER_COUNT)
        yield load
        await load.wait_for_reservations(MEMBER_COUNT)
        load.is_running = False

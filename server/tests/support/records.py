"""Creates one record of each kind for a member, through the API."""

from dataclasses import dataclass
from uuid import uuid4

from tests.support import accounts, checkins, front_desk, invoices, orders, packages, printing
from tests.support.members import User
from tests.support.reservation_series import build_series_request, create_series
from tests.support.reservations import build_interval, create_room
from tests.support.responses import list_items
from tests.support.room_blocks import create_block
from tests.support.time import build_timestamp

FUTURE_DAY_OFFSET = 3


async def post_record(user, path, **body):
    return (await user.post(path, json=body)).raise_for_status().json()["id"]


@dataclass
class RecordFactory:
    """Each `create_<kind>` returns the new record's id."""

    member: User
    admin: User

    async def create_record(self, kind):
        return await getattr(self, f"create_{kind}")()

    async def create_alert(self):
        return (await front_desk.create_alert(self.admin, self.member, kind="visitor"))["id"]

    async def create_block(self):
        return (await create_block(self.admin, await create_room(self.admin.runtime)))["id"]

    async def create_company(self):
        return (await accounts.create_company(self.admin, name=uuid4().hex, taxId=""))["id"]

    async def create_invoice(self):
        invoice = await invoices.create_invoice(self.admin, self.member, 5000)
        (await invoices.put_slip(self.admin, invoice)).raise_for_status()
        return invoice["id"]

    async def create_item(self):
        return str((await orders.create_item(self.admin.runtime)).id)

    async def create_mail(self):
        return (await front_desk.post_mail_with_photo(self.admin, self.member)).json()["id"]

    async def create_message(self):
        return (await front_desk.create_message(self.admin, self.member))["id"]

    async def create_notice(self):
        return (await front_desk.create_notice(self.admin))["id"]

    async def create_order(self):
        return (await orders.create_order(self.member))["id"]

    async def create_package(self):
        return str((await packages.create_package(self.member)).id)

    async def create_print_job(self):
        content = printing.PNG_CONTENT + self.member.email.encode()
        return (await printing.create_print_job(self.member, content))["id"]

    async def create_reservation(self):
        room = await create_room(self.admin.runtime)
        await create_series(self.member, build_series_request(room, week_count=2))
        return (await list_items(self.member, "/reservations", period="upcoming"))[0]["id"]

    async def create_room(self):
        return str((await create_room(self.admin.runtime)).id)

    async def create_session(self):
        return (await checkins.create_flagged_session(self.member))["id"]

    async def create_visitor(self):
        expected_at = build_timestamp("10:00", day_offset=FUTURE_DAY_OFFSET).isoformat()
        return await post_record(self.member, "/visitors", name="Paulo", expectedAt=expected_at)

    async def create_waitlist_entry(self):
        room = await create_room(self.admin.runtime)
        await create_block(self.admin, room, "10:00", "12:00")
        interval = build_interval("10:00", "11:00")
        return await post_record(self.member, "/waitlist", roomId=str(room.id), **interval)

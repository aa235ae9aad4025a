from contextlib import asynccontextmanager
from datetime import timedelta
from unittest.mock import patch

from mezanino.notifications.delivery import deliver_pushes
from tests.support.printing import JPG_CONTENT


async def post_alert(staff, member, *, sender="Paulo Lima", headers=None, **values):
    body = {"memberId": member.id, "kind": "call", "from": sender, **values}
    return await staff.post("/alerts", json=body, headers=headers)


async def create_alert(staff, member, **options):
    return (await post_alert(staff, member, **options)).raise_for_status().json()


async def post_mail_with_photo(staff, member, content=JPG_CONTENT):
    fields = {"memberId": member.id, "from": "Correios", "detail": "Caixa média"}
    return await staff.post("/alerts/mail", data=fields, files={"file": ("photo.jpg", content)})


async def create_message(staff, member, *, sender="Dr. Nunes", **values):
    body = {"memberId": member.id, "from": sender, "body": "Call me back", **values}
    return (await staff.post("/messages", json=body)).raise_for_status().json()


async def create_notice(staff, **values):
    body = {"category": "lecture", "title": "Tax reform", "body": "In room Ipê", **values}
    return (await staff.post("/notices", json=body)).raise_for_status().json()


async def get_unread_counts(member):
    return (await member.get("/me/unread")).raise_for_status().json()


@asynccontextmanager
async def simulate_push_outage(runtime, fakes, duration=timedelta(minutes=5)):
    """Fail every push inside the block, then retry the outbox `duration` later."""
    with patch.object(fakes.push_sender, "send", side_effect=ConnectionError):
        yield
    fakes.clock.fixed_now += duration
    await deliver_pushes(runtime)

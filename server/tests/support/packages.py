from datetime import timedelta

from mezanino.packages.models import HourPackage
from tests.support.database import fetch_rows, insert_row
from tests.support.time import DEFAULT_NOW, TODAY


async def create_package(user, **values):
    defaults = {
        "member_id": user.actor.id,
        "total_minutes": 600,
        "valid_until": TODAY + timedelta(days=30),
        "created_at": DEFAULT_NOW,
    }
    return await insert_row(user.runtime, HourPackage(**defaults | values))


async def get_used_minutes(runtime, package):
    (row,) = await fetch_rows(runtime, HourPackage, id=package.id)
    return row.used_minutes

from mezanino.charges.models import Charge
from tests.support.database import fetch_rows


async def list_charge_amounts(runtime, **filters):
    return sorted(charge.amount_cents for charge in await fetch_rows(runtime, Charge, **filters))

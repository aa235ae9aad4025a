from datetime import timedelta

import pytest

from tests.support.charges import list_charge_amounts
from tests.support.packages import create_package
from tests.support.responses import list_items
from tests.support.time import TODAY


async def test_selling_a_package_charges_its_price(admin, member, runtime):
    body = {"memberId": member.id, "totalMinutes": 600, "validUntil": "2027-02-28"}

    await admin.post("/packages", json=body | {"priceCents": 32000})

    assert await list_charge_amounts(runtime) == [32000]


@pytest.mark.parametrize(
    ("used_minutes", "valid_until", "expected_state"),
    [
        (539, TODAY, "active"),
        (540, TODAY, "low"),
        (600, TODAY, "exhausted"),
        (0, TODAY - timedelta(days=1), "expired"),
    ],
)
async def test_package_state_follows_balance_and_expiry(
    member, used_minutes, valid_until, expected_state
):
    await create_package(member, used_minutes=used_minutes, valid_until=valid_until)

    (package,) = await list_items(member, "/packages")

    assert package["state"] == expected_state

from functools import partial

import pytest

from tests.support.front_desk import simulate_push_outage
from tests.support.invoices import (
    build_lines,
    create_invoice,
    patch_invoice,
    pay_invoice,
    put_slip,
    void_invoice,
)
from tests.support.members import create_push_token


@pytest.mark.parametrize(
    ("send_change", "expected_push_count"),
    [
        (put_slip, 1),
        (partial(patch_invoice, lines=build_lines(120)), 0),
        (pay_invoice, 0),
        (void_invoice, 0),
    ],
)
async def test_delayed_push_is_sent_only_while_its_amount_is_due(
    admin, member, runtime, fakes, send_change, expected_push_count
):
    await create_push_token(member)

    async with simulate_push_outage(runtime, fakes):
        invoice = await create_invoice(admin, member, 100)
        (await send_change(admin, invoice)).raise_for_status()

    assert len(fakes.push_sender.sent) == expected_push_count

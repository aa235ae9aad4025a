import pytest

from tests.support.invoices import create_invoice
from tests.support.orders import create_order, move_order
from tests.support.printing import create_print_job, move_print_job


async def create_queue_entries_and_invoice(admin, user):
    await create_order(user)
    await move_order(admin, await create_order(user), "delivered")
    for states in ([], ["ready"], ["rejected"]):
        await move_print_job(admin, await create_print_job(user), *states)
    await create_invoice(admin, user, 100)


@pytest.mark.parametrize(
    "url",
    [
        "/orders?view=pending",
        "/orders?view=done_today",
        "/print-jobs?view=pending",
        "/print-jobs?view=ready",
        "/print-jobs?view=done_today",
        "/invoices?q=2027",
        "/invoices?awaitingSlip=true",
    ],
)
async def test_staff_filter_gives_a_member_only_their_own_rows(admin, member, other_member, url):
    await create_queue_entries_and_invoice(admin, member)
    await create_queue_entries_and_invoice(admin, other_member)

    items = (await member.get(url)).json()["items"]

    assert [item["memberId"] for item in items] == [member.id]

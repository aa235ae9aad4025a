from tests.support.reservations import cancel_reservation, create_reservation
from tests.support.responses import list_items
from tests.support.room_blocks import create_block


async def test_day_schedule_names_the_members_in_time_order(staff, member, other_member, room):
    await create_reservation(member, room, "14:00", "15:00")
    await create_reservation(other_member, room, "10:00", "11:00")

    items = await list_items(staff, "/day-schedule")

    assert [item["memberName"] for item in items] == ["Caio Reis", "Ana Souza"]


async def test_day_schedule_omits_other_days_cancellations_and_blocks(staff, member, room):
    await create_reservation(member, room, day_offset=1)
    await cancel_reservation(member, await create_reservation(member, room))
    await create_block(staff, room)

    assert await list_items(staff, "/day-schedule") == []

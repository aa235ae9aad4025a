import pytest

from tests.support.front_desk import create_message
from tests.support.responses import list_items


async def test_message_raises_a_call_alert(staff, member):
    message = await create_message(staff, member, phone="(11) 3000-0199")

    (alert,) = await list_items(member, "/alerts")

    expected_values = {"kind": "call", "messageId": message["id"], "phone": "(11) 3000-0199"}
    assert alert.items() >= expected_values.items()


async def test_message_records_who_took_it(staff, member):
    assert (await create_message(staff, member))["takenBy"] == staff.id


@pytest.mark.parametrize(
    ("search_query", "expected_senders"),
    [
        ("", ["Gráfica", "João"]),
        ("JOAO", ["João"]),
        ("procuracao", ["João"]),
        ("dêsconto", ["Gráfica"]),
        ("3000-0199", ["João"]),
        ("%", ["Gráfica"]),
        ("_", []),
    ],
)
async def test_search_ignores_accents_and_case_and_has_no_wildcards(
    staff, member, search_query, expected_senders
):
    await create_message(staff, member, sender="João", body="PROCURAÇÃO", phone="11 3000-0199")
    await create_message(staff, member, sender="Gráfica", body="10% de desconto")

    messages = await list_items(member, "/messages", q=search_query)

    assert [message["from"] for message in messages] == expected_senders


async def test_member_does_not_list_another_members_messages(staff, member, other_member):
    await create_message(staff, member)

    assert await list_items(other_member, "/messages") == []


async def test_withdrawing_the_alert_deletes_its_message(staff, member):
    await create_message(staff, member)
    (entry,) = await list_items(staff, "/alerts/today")

    await staff.delete(f"/alerts/{entry['id']}")

    assert await list_items(member, "/messages") == []

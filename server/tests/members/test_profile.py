import pytest


async def test_profile_update_stores_the_trimmed_name(member):
    await member.patch("/me", json={"name": " Ana Lima "})

    assert (await member.get("/me")).json()["name"] == "Ana Lima"


async def test_profile_update_cannot_change_the_role(member):
    assert (await member.patch("/me", json={"role": "admin"})).json()["role"] == "member"


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        ("(11) 91234-5678", "(11) 91234-5678"),
        ("\u202a+55\u00a011\u00a091234\u20115678\u202c", "+55 11 91234-5678"),
        ("", ""),
    ],
)
async def test_phone_is_accepted_as_typed_or_pasted(member, phone, expected_phone):
    assert (await member.patch("/me", json={"phone": phone})).json()["phone"] == expected_phone


async def test_invalid_phone_is_refused_with_a_field_message(member):
    response = await member.patch("/me", json={"phone": "call me"})

    assert response.json()["fields"] == {"phone": "Enter a phone number of 8 to 15 digits."}


async def test_notification_toggle_changes_only_its_category(member):
    prefs = (await member.patch("/me", json={"prefs": {"reservationStart": False}})).json()["prefs"]

    assert [category for category, is_enabled in prefs.items() if not is_enabled] == [
        "reservationStart"
    ]

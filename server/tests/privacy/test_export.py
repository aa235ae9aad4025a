from mezanino.core.database import Base
from mezanino.privacy.export import MODELS_BY_SECTION

CREDENTIAL_AND_DELIVERY_TABLES = {
    "auth_sessions",
    "outbox_entries",
    "password_tokens",
    "sent_reminders",
}


async def download_export(user):
    return (await user.get("/me/export")).raise_for_status()


def test_every_table_of_member_records_is_exported():
    member_tables = {table.name for table in Base.metadata.sorted_tables if "member_id" in table.c}
    exported_tables = {model.__tablename__ for model in MODELS_BY_SECTION.values()}

    assert member_tables - exported_tables == CREDENTIAL_AND_DELIVERY_TABLES


async def test_export_has_records_in_every_section(member_with_history):
    document = (await download_export(member_with_history)).json()

    assert [section for section, content in document.items() if not content] == []


async def test_export_holds_no_record_of_another_member(member_with_history, other_member):
    document = (await download_export(other_member)).json()

    assert {section for section, content in document.items() if content} == {
        "office",
        "exportedAt",
        "profile",
    }


async def test_export_holds_no_credential(member_with_history):
    text = (await download_export(member_with_history)).text

    assert [word for word in ("token", "bcrypt", "hash") if word in text.lower()] == []

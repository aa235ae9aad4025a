import asyncio

from mezanino.core.idempotency import IdempotencyRecord
from tests.support.accounts import create_company, invite_member
from tests.support.database import fetch_rows
from tests.support.responses import list_items

CSV_TEXT = """Nome;E-mail;Empresa
Inês Araújo;ines@example.com;Nuvem Contábil
João Reis;joao@example.com;NUVEM CONTABIL
"""


async def post_import(admin, text=CSV_TEXT, *, headers=None, **options):
    files = {"file": ("members.csv", text.encode("cp1252"))}
    return await admin.post("/members/import", files=files, data=options, headers=headers)


async def list_member_names(admin):
    return [member["name"] for member in await list_items(admin, "/members", role="member")]


async def test_import_adds_and_invites_each_member(admin, fakes):
    await post_import(admin)

    assert await list_member_names(admin) == ["Inês Araújo", "João Reis"]
    recipients = sorted(email.to for email in fakes.email_sender.sent)
    assert recipients == ["ines@example.com", "joao@example.com"]


async def test_import_can_skip_the_invitations(admin, fakes):
    response = await post_import(admin, invite=False)

    assert (response.status_code, fakes.email_sender.sent) == (201, [])


async def test_import_matches_a_company_without_accents_or_letter_case(admin):
    company = await create_company(admin, name="nuvem contábil")

    await post_import(admin)

    assert await list_items(admin, "/companies") == [company | {"memberCount": 2}]


async def test_preview_lists_new_members_before_existing_ones(admin):
    await invite_member(admin, email="ines@example.com")

    rows = (await post_import(admin, preview=True)).json()["previewRows"]

    assert [(row["line"], row["isNew"]) for row in rows] == [(3, True), (2, False)]


async def test_preview_stores_nothing(admin, runtime):
    response = await post_import(admin, preview=True, headers={"Idempotency-Key": "key"})

    assert response.status_code == 200
    assert await list_member_names(admin) == []
    assert await fetch_rows(runtime, IdempotencyRecord) == []


async def test_one_invalid_row_prevents_the_whole_import(admin):
    response = await post_import(admin, CSV_TEXT + "Lia;;")

    assert response.json()["rowErrors"] == [{"line": 4, "message": "E-mail: This is required."}]
    assert await list_member_names(admin) == []


async def test_simultaneous_imports_add_nobody_twice(admin):
    responses = await asyncio.gather(post_import(admin), post_import(admin))

    assert sorted(response.json()["newMemberCount"] for response in responses) == [0, 2]
    assert len(await list_items(admin, "/companies")) == 1

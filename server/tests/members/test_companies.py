from uuid import uuid4

from tests.support.accounts import create_company, invite_member, post_member
from tests.support.responses import get_refusal, list_items


async def test_company_stores_its_cnpj_without_punctuation(admin):
    assert (await create_company(admin, taxId="12.abc.345/01de-35"))["taxId"] == "12ABC34501DE35"


async def test_company_refuses_a_cpf(admin):
    response = await admin.post("/companies", json={"name": "Nuvem", "taxId": "111.444.777-35"})

    assert list(response.json()["fields"]) == ["taxId"]


async def test_company_search_ignores_accents_and_counts_members(admin):
    company = await create_company(admin, name="Nuvem Contábil")
    await create_company(admin, name="Reis Arquitetura")
    await invite_member(admin, companyId=company["id"])

    assert await list_items(admin, "/companies", q="CONTABIL") == [company | {"memberCount": 1}]


async def test_company_list_pages_in_alphabetical_order(admin):
    for name in ("Zeta", "Ágil", "beta"):
        await create_company(admin, name=name)
    cursor = (await admin.get("/companies", params={"limit": 1})).json()["nextCursor"]

    companies = await list_items(admin, "/companies", cursor=cursor)

    assert [company["name"] for company in companies] == ["beta", "Zeta"]


async def test_member_sees_the_new_name_of_the_assigned_company(admin, member):
    company = await create_company(admin)
    await admin.patch(f"/members/{member.id}", json={"companyId": company["id"]})

    await admin.patch(f"/companies/{company['id']}", json={"name": "Nuvem S.A."})

    assert (await member.get("/me")).json()["company"]["name"] == "Nuvem S.A."


async def test_null_company_id_removes_the_member_from_the_company(admin):
    invited = await invite_member(admin, companyId=(await create_company(admin))["id"])

    await admin.patch(f"/members/{invited['id']}", json={"companyId": None})

    assert (await admin.get(f"/members/{invited['id']}")).json()["company"] is None


async def test_member_cannot_choose_a_company(admin, member):
    company = await create_company(admin)

    assert (await member.patch("/me", json={"companyId": company["id"]})).json()["company"] is None


async def test_unknown_company_is_refused(admin):
    response = await post_member(admin, companyId=str(uuid4()))

    assert get_refusal(response) == (404, "company_not_found")


async def test_company_with_members_cannot_be_deleted(admin):
    company = await create_company(admin)
    await invite_member(admin, companyId=company["id"])

    response = await admin.delete(f"/companies/{company['id']}")

    assert get_refusal(response) == (409, "company_has_members")


async def test_company_without_members_is_deleted(admin):
    company = await create_company(admin)

    await admin.delete(f"/companies/{company['id']}")

    assert await list_items(admin, "/companies") == []

import re

from mezanino.audit.models import AuditEntry
from tests.support.database import fetch_rows
from tests.support.members import PASSWORD


async def post_member(admin, **values):
    body = {"name": "Lia Martins", "email": "lia@example.com", "role": "member"}
    return await admin.post("/members", json=body | values)


async def invite_member(admin, **values):
    return (await post_member(admin, **values)).raise_for_status().json()


async def create_company(admin, **values):
    body = {"name": "Nuvem Contábil"} | values
    return (await admin.post("/companies", json=body)).raise_for_status().json()


def extract_link_token(text):
    return re.search(r"\?token=(\S+)", text)[1]


async def redeem_emailed_link(client, email):
    token = extract_link_token(email.body)
    return await client.post("/auth/reset/confirm", json={"token": token, "password": PASSWORD})


async def list_audit_descriptions(runtime):
    return sorted(entry.descriptions["en"] for entry in await fetch_rows(runtime, AuditEntry))

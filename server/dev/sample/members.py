import json
import secrets
from pathlib import Path

from dev.sample.office import SampleOffice
from mezanino.auth.passwords import hash_password
from mezanino.members.models import Company, Member, Role

ACCOUNTS = json.loads((Path(__file__).parents[3] / "dev" / "accounts.json").read_bytes())
COMPANY_TAX_IDS = {
    "Souza Advocacia": "12ABC34501DE35",
    "Reis Arquitetura": "11222333000181",
    "Nuvem Contábil": "0000A1B2000172",
}
# Name, phone, company, days since joining.
PEOPLE = (
    ("Helena Prado", "(11) 90000-0101", None, 400),
    ("Rafael Santos", "(11) 90000-0102", None, 300),
    ("Ana Souza", "(11) 90000-0103", "Souza Advocacia", 150),
    ("Bruno Alves", "", None, 0),
    ("Caio Reis", "(11) 90000-0105", "Reis Arquitetura", 220),
    ("Lia Martins", "(11) 90000-0106", None, 180),
    ("Marcos Conceição", "(11) 90000-0107", "Nuvem Contábil", 160),
    ("Paula Araújo", "(11) 90000-0108", "Nuvem Contábil", 140),
)


async def seed_members(sample: SampleOffice) -> None:
    accounts = {account["email"]: account for account in ACCOUNTS}
    companies = {name: Company(name=name, tax_id=cnpj) for name, cnpj in COMPANY_TAX_IDS.items()}
    async with sample.open_context_at(sample.now) as context:
        for name, phone, company_name, membership_days in PEOPLE:
            first_name = name.split()[0]
            member = Member(
                name=name,
                email=f"{first_name.lower()}@example.com",
                phone=phone,
                company=companies[company_name] if company_name else None,
                created_at=sample.get_timestamp(-membership_days, "00:00"),
            )
            if account := accounts.get(member.email):
                member.role = Role(account["role"])
            password = account["password"] if account else secrets.token_hex()
            member.password_hash = await hash_password(context.settings, password)
            context.db_session.add(member)
            sample.members[first_name] = member

from dev.sample.office import SampleOffice
from mezanino.packages.schemas import PackageCreate
from mezanino.packages.service import create_package

# Member, hours, price in cents, day offset of the sale, day offset of the expiry.
PACKAGES = (
    ("Ana", 10, 32000, -110, -43),
    ("Ana", 20, 58000, -16, 44),
    ("Caio", 40, 108000, -30, 60),
    ("Lia", 5, 17000, -20, 10),
)


async def seed_packages(sample: SampleOffice) -> None:
    for first_name, hours, price_cents, sale_offset, expiry_offset in PACKAGES:
        create = PackageCreate(
            member_id=sample.members[first_name].id,
            total_minutes=hours * 60,
            valid_until=sample.get_date(expiry_offset),
            price_cents=price_cents,
        )
        async with sample.open_context_at(sample.get_timestamp(sale_offset, "09:00")) as context:
            await create_package(context, actor=sample.get_actor("Helena"), create=create)

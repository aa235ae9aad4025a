"""Seeds a believable office, with dates relative to today."""

from datetime import datetime

from dev.fakes import Fakes
from dev.sample.checkins import seed_checkins
from dev.sample.front_desk import seed_front_desk
from dev.sample.heartbeats import seed_heartbeats
from dev.sample.invitations import seed_invitations
from dev.sample.invoices import seed_invoices
from dev.sample.members import seed_members
from dev.sample.notices import seed_notices
from dev.sample.office import SampleOffice
from dev.sample.orders import seed_orders
from dev.sample.packages import seed_packages
from dev.sample.printing import seed_printing
from dev.sample.privacy import seed_privacy
from dev.sample.reservation_series import seed_reservation_series
from dev.sample.reservations import seed_reservations
from dev.sample.room_blocks import seed_room_blocks
from dev.sample.rooms import seed_rooms
from dev.sample.visitors import seed_visitors
from dev.sample.waitlist import seed_waitlist
from mezanino.core.database import create_database_engine
from mezanino.core.runtime import Runtime, open_transaction
from mezanino.core.settings import Settings
from mezanino.office.models import OFFICE_ID, OfficeSettings

SEED_STEPS = (
    seed_members,
    seed_rooms,
    seed_packages,
    seed_reservations,
    seed_checkins,
    seed_orders,
    seed_printing,
    seed_front_desk,
    seed_heartbeats,
    seed_invitations,
    seed_notices,
    seed_privacy,
    seed_reservation_series,
    seed_room_blocks,
    seed_visitors,
    seed_waitlist,
    seed_invoices,
)


def build_office_settings() -> OfficeSettings:
    return OfficeSettings(
        name="Mezanino Pinheiros",
        city="São Paulo",
        pay_per_use_hourly_price_cents=2000,
        mono_page_price_cents=50,
        color_page_price_cents=150,
        pix_key="financeiro@example.com",
        reception_phone="(11) 3000-0100",
        help_url="https://example.com/ajuda",
        privacy_url="https://example.com/privacidade",
    )


async def seed_sample_office(settings: Settings, *, now: datetime | None) -> None:
    """Seed the database, unless it already holds an office."""
    fakes = Fakes()
    engine = create_database_engine(settings.database_url)
    runtime = Runtime(settings, fakes.build_services(), engine)
    office = build_office_settings()
    try:
        async with open_transaction(runtime) as db_session:
            if await db_session.get(OfficeSettings, OFFICE_ID):
                return
            db_session.add(office)
        sample = SampleOffice(runtime, fakes.clock, office, now or fakes.clock.get_now())
        for seed_step in SEED_STEPS:
            await seed_step(sample)
    finally:
        await engine.dispose()

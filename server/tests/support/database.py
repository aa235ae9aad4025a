from sqlalchemy import NullPool, delete, select, update

from dev.fakes import Fakes
from dev.snapshot import build_delete_all_rows_script
from mezanino.core.database import create_database_engine
from mezanino.core.runtime import Runtime, open_transaction
from mezanino.office.models import OFFICE_ID, OfficeSettings


def create_runtime(settings):
    """Return a runtime with fake services. It has no connection pool, so it needs no disposal."""
    engine = create_database_engine(settings.database_url, poolclass=NullPool)
    return Runtime(settings, Fakes().build_services(), engine)


async def insert_row(runtime, row):
    async with open_transaction(runtime) as db_session:
        db_session.add(row)
    return row


async def fetch_rows(runtime, model, **filters):
    async with open_transaction(runtime) as db_session:
        return (await db_session.scalars(select(model).filter_by(**filters))).all()


async def update_row(runtime, model, row_id, **values):
    async with open_transaction(runtime) as db_session:
        await db_session.execute(update(model).where(model.id == row_id).values(**values))


async def delete_row(runtime, model, row_id):
    async with open_transaction(runtime) as db_session:
        await db_session.execute(delete(model).where(model.id == row_id))


async def update_office(runtime, **values):
    await update_row(runtime, OfficeSettings, OFFICE_ID, **values)


async def reset_office(runtime):
    """Delete every row, then create the test office."""
    async with runtime.engine.begin() as connection:
        await connection.exec_driver_sql(f"DO $$ BEGIN {build_delete_all_rows_script()}; END $$")
    office = OfficeSettings(
        name="Mezanino Pinheiros",
        city="São Paulo",
        pay_per_use_hourly_price_cents=2000,
        mono_page_price_cents=50,
        color_page_price_cents=150,
    )
    await insert_row(runtime, office)

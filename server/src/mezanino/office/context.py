"""The first argument of a service function: one transaction, the office and the current time."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import BackgroundTasks, Depends, Request
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mezanino.core.errors import UnavailableError
from mezanino.core.i18n import LocalizedText
from mezanino.core.runtime import Runtime, get_runtime, open_transaction
from mezanino.core.schemas import response_time_zone
from mezanino.core.settings import Settings
from mezanino.office.calendar import get_office_date
from mezanino.office.models import OfficeSettings

OFFICE_STATEMENT = select(OfficeSettings)


class OfficeMissingError(UnavailableError):
    code = "office_missing"
    message = LocalizedText(
        en="This office has not been set up yet.", pt="Este escritório ainda não foi configurado."
    )


@dataclass(frozen=True)
class ServiceContext:
    db_session: AsyncSession
    settings: Settings
    office: OfficeSettings
    now: datetime

    @property
    def today(self) -> date:
        return get_office_date(self.office, self.now)


@asynccontextmanager
async def open_context(
    runtime: Runtime, background_tasks: BackgroundTasks | None = None
) -> AsyncIterator[ServiceContext]:
    async with open_transaction(runtime, background_tasks) as db_session:
        office = await db_session.scalar(OFFICE_STATEMENT)
        if office is None:
            raise OfficeMissingError
        response_time_zone.set(ZoneInfo(office.time_zone))
        yield ServiceContext(db_session, runtime.settings, office, runtime.services.clock.get_now())


async def provide_context(
    request: Request, background_tasks: BackgroundTasks
) -> AsyncIterator[ServiceContext]:
    # Not a RuntimeDep parameter, which FastAPI would solve again for each use of ContextDep.
    async with open_context(await get_runtime(request), background_tasks) as context:
        yield context


# scope="function" commits before the response is sent, so a failed commit cannot answer 2xx.
ContextDep = Annotated[ServiceContext, Depends(provide_context, scope="function")]

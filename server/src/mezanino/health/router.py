"""Probes for a load balancer and an uptime monitor."""

import asyncio

from fastapi import APIRouter
from sqlalchemy import select

from mezanino.core.runtime import RuntimeDep
from mezanino.health.errors import JobsStoppedError
from mezanino.health.heartbeat import get_job_status
from mezanino.health.schemas import StatusRead
from mezanino.office.context import ContextDep

READINESS_TIMEOUT_SECONDS = 5

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health() -> StatusRead:
    return StatusRead(status="ok")


@router.get("/ready")
async def get_readiness(runtime: RuntimeDep) -> StatusRead:
    async with asyncio.timeout(READINESS_TIMEOUT_SECONDS), runtime.engine.connect() as connection:
        await connection.execute(select(1))
    return StatusRead(status="ok")


@router.get("/health/jobs")
async def get_job_health(context: ContextDep) -> StatusRead:
    job_status = await get_job_status(context)
    if job_status.is_stopped:
        raise JobsStoppedError(last_run_at=job_status.last_run_at)
    return StatusRead(status="ok")

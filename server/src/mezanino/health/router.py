"""Liveness and readiness probes."""

from fastapi import APIRouter
from sqlalchemy import select

from mezanino.core.runtime import RuntimeDep
from mezanino.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class StatusRead(ResponseModel):
    status: str


@router.get("/health")
async def get_health() -> StatusRead:
    return StatusRead(status="ok")


@router.get("/ready")
async def get_readiness(runtime: RuntimeDep) -> StatusRead:
    async with runtime.engine.connect() as connection:
        await connection.execute(select(1))
    return StatusRead(status="ok")

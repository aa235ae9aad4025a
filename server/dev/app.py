"""Adds the /dev routes, fault switches, CORS and an in-process schedule to the real API."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.database import get_database_name
from dev.fakes import Fakes
from dev.faults import FaultMiddleware
from dev.router import DevState, router
from mezanino.app import create_app
from mezanino.core.clock import SystemClock
from mezanino.core.settings import Settings
from mezanino.health.heartbeat import run_job
from mezanino.schedule import JOBS

DEV_JWT_KEY = "development-key-0123456789-abcdefghij-placeholder"


class DevSettings(Settings):
    """Accepts DEV_JWT_KEY, which the production settings refuse as a placeholder."""

    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        return secret


def build_dev_settings(*, database_url: str, port: int = 8000) -> Settings:
    return DevSettings(
        database_url=database_url,
        jwt_secret=DEV_JWT_KEY,
        public_url=os.environ.get("PUBLIC_URL", f"http://localhost:{port}"),
        upload_directory=Path(__file__).parent / "uploads" / get_database_name(database_url),
        bcrypt_rounds=4,
    )


@asynccontextmanager
async def run_scheduler(app: FastAPI) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            [app.state.runtime, job],
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=SystemClock().get_now(),
        )
    scheduler.start()
    yield
    scheduler.shutdown()


def create_dev_app(settings: Settings, fakes: Fakes, *, run_schedule: bool) -> FastAPI:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    app = create_app(settings, fakes.build_services())
    app.state.dev = state = DevState(fakes)
    app.include_router(router)
    if run_schedule:
        app.include_router(APIRouter(lifespan=run_scheduler))
    app.add_middleware(FaultMiddleware, switch=state.fault_switch)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app

"""The /dev routes."""

from dataclasses import dataclass, field
from typing import Annotated

from fastapi import APIRouter, Depends, WebSocket
from fastapi.encoders import jsonable_encoder
from fastapi.requests import HTTPConnection

from dev.fakes import Fakes, SentEmail, SentPush
from dev.faults import FaultMode, FaultSwitch
from dev.snapshot import Snapshot
from mezanino.core.fields import Timestamp
from mezanino.core.runtime import RuntimeDep
from mezanino.core.schemas import RequestModel
from mezanino.health.heartbeat import run_job
from mezanino.schedule import JOBS

router = APIRouter(prefix="/dev", include_in_schema=False)


@dataclass
class DevState:
    fakes: Fakes
    fault_switch: FaultSwitch = field(default_factory=FaultSwitch)
    snapshot: Snapshot = field(default_factory=Snapshot)


class ClockUpdate(RequestModel):
    now: Timestamp | None


class FaultUpdate(RequestModel):
    mode: FaultMode | None


async def get_dev_state(connection: HTTPConnection) -> DevState:
    state: DevState = connection.app.state.dev
    return state


DevStateDep = Annotated[DevState, Depends(get_dev_state)]


@router.put("/clock")
async def set_clock(body: ClockUpdate, state: DevStateDep) -> ClockUpdate:
    state.fakes.clock.fixed_now = body.now
    return body


@router.put("/fault")
async def set_fault(body: FaultUpdate, state: DevStateDep) -> FaultUpdate:
    state.fault_switch.mode = body.mode
    return body


@router.get("/state")
async def get_switches(state: DevStateDep) -> dict[str, object]:
    return {"now": state.fakes.clock.fixed_now, "mode": state.fault_switch.mode}


@router.get("/pushes")
async def list_pushes(state: DevStateDep) -> dict[str, list[SentPush]]:
    return {"items": state.fakes.push_sender.sent}


@router.websocket("/pushes/{token}")
async def stream_pushes(websocket: WebSocket, token: str, state: DevStateDep) -> None:
    """Deliver the pushes for `token` to the app's fake PushService."""

    async def forward_push(push: SentPush) -> None:
        await websocket.send_json(jsonable_encoder(push))

    receivers = state.fakes.push_sender.receivers
    await websocket.accept()
    receivers[token] = forward_push
    await websocket.receive()
    if receivers.get(token) is forward_push:
        del receivers[token]


@router.get("/emails")
async def list_emails(state: DevStateDep) -> dict[str, list[SentEmail]]:
    return {"items": state.fakes.email_sender.sent}


@router.post("/jobs/run")
async def run_jobs(runtime: RuntimeDep) -> dict[str, list[str]]:
    for job in JOBS:
        await run_job(runtime, job)
    return {"items": [job.name for job in JOBS]}


@router.put("/snapshot", status_code=204)
async def capture_snapshot(runtime: RuntimeDep, state: DevStateDep) -> None:
    await state.snapshot.capture(runtime.settings)


@router.post("/snapshot/restore", status_code=204)
async def restore_snapshot(runtime: RuntimeDep, state: DevStateDep) -> None:
    await state.snapshot.restore(runtime.settings)
    state.fakes.clear_sent()

from mezanino.core.schemas import OfficeTimestamp, ResponseModel


class StatusRead(ResponseModel):
    status: str


class JobStatusRead(ResponseModel):
    """`last_run_at` is the oldest heartbeat, or null if a monitored job has never succeeded."""

    is_stopped: bool
    last_run_at: OfficeTimestamp | None

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File, Query
from fastapi.responses import FileResponse

from mezanino.auth.dependencies import (
    ActorDep,
    BearerDep,
    IdempotencyDep,
    StaffDep,
    authenticate_in_own_transaction,
)
from mezanino.core.file_storage import build_file_response
from mezanino.core.pagination import Page
from mezanino.core.runtime import RuntimeDep
from mezanino.members.records import get_record
from mezanino.office.context import ContextDep
from mezanino.printing import queue_counts, service
from mezanino.printing.errors import PrintFileDeletedError
from mezanino.printing.models import PrintJob
from mezanino.printing.schemas import (
    MemberPrintJobRead,
    PrintJobCreate,
    PrintJobQuery,
    PrintJobRead,
    PrintJobUpdate,
    QueueCountsRead,
)
from mezanino.printing.upload import PrintUpload, inspect_upload

router = APIRouter(tags=["printing"])


async def receive_upload(
    form: Annotated[PrintJobCreate, File()], bearer: BearerDep, runtime: RuntimeDep
) -> PrintUpload:
    """Authenticate the caller, release the database connection, then inspect the file."""
    await authenticate_in_own_transaction(bearer, runtime)
    return await inspect_upload(form)


@router.get("/queue-counts")
async def get_queue_counts(context: ContextDep, _actor: StaffDep) -> QueueCountsRead:
    return await queue_counts.get_queue_counts(context)


@router.get("/print-jobs")
async def list_print_jobs(
    query: Annotated[PrintJobQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[MemberPrintJobRead]:
    """List a member's print jobs. Staff who pass no `memberId` get those of every member."""
    return await service.list_print_jobs(context, actor=actor, query=query)


@router.post("/print-jobs", status_code=201)
async def create_print_job(
    # Must stay first: dependencies run in order, and `context` takes a database connection.
    upload: Annotated[PrintUpload, Depends(receive_upload)],
    context: ContextDep,
    actor: ActorDep,
    idempotency: IdempotencyDep,
) -> PrintJobRead:
    job = await service.create_print_job(context, actor=actor, upload=upload)
    return await idempotency.save_result(job)


@router.patch("/print-jobs/{id}")
async def update_print_job(
    id: UUID, body: PrintJobUpdate, context: ContextDep, actor: StaffDep
) -> PrintJobRead:
    return await service.update_print_job(context, actor=actor, print_job_id=id, update=body)


@router.get("/print-jobs/{id}/file", response_class=FileResponse)
async def download_print_job_file(id: UUID, context: ContextDep, actor: ActorDep) -> FileResponse:
    job = await get_record(context, PrintJob, actor=actor, record_id=id)
    if job.file_path is None:
        raise PrintFileDeletedError(print_job_id=id)
    return build_file_response(
        context.settings, file_path=job.file_path, download_name=job.file_name
    )

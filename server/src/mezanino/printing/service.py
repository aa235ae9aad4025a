"""Creates print jobs and moves them through their states."""

from uuid import UUID, uuid4

from sqlalchemy import text

from mezanino.charges.models import ChargeKind
from mezanino.charges.service import record_charge
from mezanino.core.events import Topic, publish_event
from mezanino.core.file_storage import delete_file_after_commit, store_file
from mezanino.core.pagination import Page
from mezanino.members.access import Actor
from mezanino.members.records import lock_record
from mezanino.members.service import lock_member
from mezanino.office.context import ServiceContext
from mezanino.orders.queue import list_entries
from mezanino.printing import audit, errors
from mezanino.printing.models import (
    IS_PENDING_PRINT_JOB,
    IS_READY_PRINT_JOB,
    PrintJob,
    PrintJobState,
)
from mezanino.printing.pushes import enqueue_state_push
from mezanino.printing.schemas import (
    MemberPrintJobRead,
    PrintJobQuery,
    PrintJobRead,
    PrintJobUpdate,
    PrintJobView,
)
from mezanino.printing.upload import PrintUpload

# A state that is not a key is final.
NEXT_STATES = {
    PrintJobState.SENT: {PrintJobState.PRINTING, PrintJobState.READY, PrintJobState.REJECTED},
    PrintJobState.PRINTING: {PrintJobState.READY, PrintJobState.REJECTED},
    PrintJobState.READY: {PrintJobState.COLLECTED, PrintJobState.REJECTED},
}
VIEW_CONDITIONS = {
    PrintJobView.PENDING: IS_PENDING_PRINT_JOB,
    PrintJobView.READY: IS_READY_PRINT_JOB,
    PrintJobView.DONE_TODAY: text("print_jobs.state IN ('collected', 'rejected')"),
}


async def list_print_jobs(
    context: ServiceContext, *, actor: Actor, query: PrintJobQuery
) -> Page[MemberPrintJobRead]:
    return await list_entries(
        context,
        PrintJob,
        actor=actor,
        query=query,
        state_condition=VIEW_CONDITIONS[query.view] if query.view else None,
        is_done_today=query.view is PrintJobView.DONE_TODAY,
        build_item=MemberPrintJobRead.model_validate,
    )


def set_page_count(job: PrintJob, pages: int | None) -> None:
    job.pages = pages
    job.price_cents = None if pages is None else pages * job.copies * job.page_price_cents


async def create_print_job(
    context: ServiceContext, *, actor: Actor, upload: PrintUpload
) -> PrintJobRead:
    form, office = upload.form, context.office
    member_id = actor.resolve_member_id(form.member_id)
    page_price_cents = office.color_page_price_cents if form.color else office.mono_page_price_cents
    if form.expected_page_price_cents not in (None, page_price_cents):
        raise errors.PagePriceChangedError(
            page_price_cents=page_price_cents,
            expected_page_price_cents=form.expected_page_price_cents,
        )
    file_path = await store_file(
        context.db_session, context.settings, source=form.file.file, file_type=upload.file_type
    )
    await lock_member(context, member_id=member_id, require_active=True)
    job = PrintJob(
        id=uuid4(),
        member_id=member_id,
        file_path=file_path,
        file_name=upload.file_name,
        file_type=upload.file_type,
        copies=form.copies,
        color=form.color,
        duplex=form.duplex,
        note=form.note,
        page_price_cents=page_price_cents,
        state=PrintJobState.SENT,
        created_at=context.now,
        updated_at=context.now,
    )
    set_page_count(job, upload.pages)
    context.db_session.add(job)
    if actor.is_staff:
        audit.audit_print_job(context, audit.PRINT_JOB_CREATED, actor=actor, job=job)
    publish_event(context.db_session, Topic.PRINT_JOBS, member_id=member_id)
    return PrintJobRead.model_validate(job)


def charge_print_job(context: ServiceContext, job: PrintJob) -> None:
    if job.pages is None or job.price_cents is None:
        raise errors.PagesRequiredError(print_job_id=job.id)
    record_charge(
        context,
        member_id=job.member_id,
        kind=ChargeKind.PRINT_JOB,
        ref_id=job.id,
        amount_cents=job.price_cents,
        occurred_at=context.now,
        quantity=job.pages * job.copies,
    )


async def change_state(
    context: ServiceContext,
    job: PrintJob,
    *,
    actor: Actor,
    state: PrintJobState,
    reason: str | None,
) -> None:
    if state not in NEXT_STATES[job.state]:
        raise errors.PrintJobStateError(state=job.state)
    if state is PrintJobState.READY and job.pages is None:
        raise errors.PagesRequiredError(print_job_id=job.id)
    if state is PrintJobState.REJECTED:
        if not reason:
            raise errors.ReasonRequiredError(print_job_id=job.id)
        job.reason = reason
    if state is PrintJobState.COLLECTED:
        charge_print_job(context, job)
        audit.audit_print_job(context, audit.PRINT_JOB_COLLECTED, actor=actor, job=job)
    if state not in NEXT_STATES and job.file_path:
        delete_file_after_commit(context.db_session, file_path=job.file_path)
        job.file_path = None
    job.state = state
    await enqueue_state_push(context, job)


async def update_print_job(
    context: ServiceContext, *, actor: Actor, print_job_id: UUID, update: PrintJobUpdate
) -> PrintJobRead:
    job = await lock_record(context, PrintJob, actor=actor, record_id=print_job_id)
    if job.state not in NEXT_STATES:
        raise errors.PrintJobStateError(state=job.state)
    job.updated_at = context.now
    if update.pages not in (None, job.pages):
        set_page_count(job, update.pages)
        audit.audit_print_job(context, audit.PRINT_JOB_COUNTED, actor=actor, job=job)
    if update.state:
        await change_state(context, job, actor=actor, state=update.state, reason=update.reason)
    publish_event(context.db_session, Topic.PRINT_JOBS, member_id=job.member_id)
    return PrintJobRead.model_validate(job)

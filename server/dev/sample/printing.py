from dataclasses import dataclass
from datetime import datetime, timedelta
from io import BytesIO

from fastapi import UploadFile

from dev.sample.documents import build_blank_pdf, build_docx
from dev.sample.office import SampleOffice
from mezanino.core.file_types import FileType
from mezanino.printing.models import PrintJobState
from mezanino.printing.schemas import PrintJobCreate, PrintJobUpdate
from mezanino.printing.service import create_print_job, update_print_job
from mezanino.printing.upload import PrintUpload

HANDLING_TIME = timedelta(minutes=10)
READY = (PrintJobState.READY,)
COLLECTED = (PrintJobState.READY, PrintJobState.COLLECTED)
REJECTED = (PrintJobState.REJECTED,)


@dataclass(frozen=True)
class SampleJob:
    """`states` are those that reception moves the job through."""

    first_name: str
    file_name: str
    pages: int
    states: tuple[PrintJobState, ...] = ()
    copies: int = 1
    color: bool = False
    note: str = ""
    reason: str | None = None


# Keyed by day offset; oldest first.
PAST_JOBS = {
    -67: SampleJob("Ana", "Petição inicial.pdf", 18, COLLECTED, copies=2),
    -36: SampleJob("Ana", "Acordo extrajudicial.pdf", 6, COLLECTED, copies=3),
    -21: SampleJob("Marcos", "Apostila do treinamento.pdf", 12, COLLECTED, copies=8),
    -6: SampleJob("Ana", "Procuração.pdf", 2, COLLECTED),
    -3: SampleJob("Ana", "Matrícula do imóvel.pdf", 4, REJECTED, reason="Digitalização ilegível"),
}
# Keyed by minutes ago; oldest first.
RECENT_JOBS = {
    40: SampleJob("Ana", "Proposta.docx", 6, READY, copies=3),
    14: SampleJob("Paula", "Balancete.docx", 4, (PrintJobState.PRINTING,)),
    5: SampleJob("Caio", "Planta baixa.pdf", 3, copies=2, color=True, note="Grampear cada cópia"),
}


def build_upload(job: SampleJob) -> PrintUpload:
    is_pdf = job.file_name.endswith(".pdf")
    content = build_blank_pdf(job.pages) if is_pdf else build_docx()
    form = PrintJobCreate(
        file=UploadFile(BytesIO(content), filename=job.file_name),
        copies=job.copies,
        color=job.color,
        duplex=not job.color,
        note=job.note,
    )
    if is_pdf:
        return PrintUpload(form, job.file_name, FileType.PDF, job.pages)
    return PrintUpload(form, job.file_name, FileType.DOCX, pages=None)


async def send_job(sample: SampleOffice, job: SampleJob, *, sent_at: datetime) -> None:
    member, staff = sample.get_actor(job.first_name), sample.get_actor("Rafael")
    async with sample.open_context_at(sent_at) as context:
        created = await create_print_job(context, actor=member, upload=build_upload(job))
    for step_number, state in enumerate(job.states, start=1):
        pages = job.pages if state is PrintJobState.READY else None
        update = PrintJobUpdate(state=state, pages=pages, reason=job.reason)
        async with sample.open_context_at(sent_at + step_number * HANDLING_TIME) as context:
            await update_print_job(context, actor=staff, print_job_id=created.id, update=update)


async def seed_printing(sample: SampleOffice) -> None:
    for day_offset, job in PAST_JOBS.items():
        await send_job(sample, job, sent_at=sample.get_timestamp(day_offset, "09:20"))
    for minutes_ago, job in RECENT_JOBS.items():
        await send_job(sample, job, sent_at=sample.now - timedelta(minutes=minutes_ago))

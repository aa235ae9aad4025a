"""Counts what waits in the order and print queues, in one statement."""

from sqlalchemy import bindparam, func, select

from mezanino.office.context import ServiceContext
from mezanino.orders.models import IS_OPEN_ORDER, Order
from mezanino.printing.models import IS_PENDING_PRINT_JOB, IS_READY_PRINT_JOB, PrintJob
from mezanino.printing.schemas import QueueCountsRead

COUNT_STATEMENTS = {
    name: select(func.count()).select_from(model).where(condition)
    for name, model, condition in (
        ("open_order_count", Order, IS_OPEN_ORDER),
        ("pending_print_job_count", PrintJob, IS_PENDING_PRINT_JOB),
        ("ready_print_job_count", PrintJob, IS_READY_PRINT_JOB),
    )
}
OFFICE_STATEMENT = select(*(count.label(name) for name, count in COUNT_STATEMENTS.items()))
MEMBER_QUEUE_COUNTS_STATEMENT = select(
    *(
        count.filter_by(member_id=bindparam("member_id")).label(name)
        for name, count in COUNT_STATEMENTS.items()
    )
)


async def get_queue_counts(context: ServiceContext) -> QueueCountsRead:
    """Return the counts of the whole office."""
    result = await context.db_session.execute(OFFICE_STATEMENT)
    return QueueCountsRead.model_validate(result.one())

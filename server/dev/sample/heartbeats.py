from dev.sample.office import SampleOffice
from mezanino.health.models import JobHeartbeat
from mezanino.schedule import JOBS


async def seed_heartbeats(sample: SampleOffice) -> None:
    async with sample.open_context_at(sample.now) as context:
        context.db_session.add_all(
            JobHeartbeat(job_name=job.name, succeeded_at=sample.now) for job in JOBS
        )

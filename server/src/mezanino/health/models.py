from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Base


class JobHeartbeat(Base):
    """The latest successful run of one scheduled job."""

    __tablename__ = "job_heartbeats"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    succeeded_at: Mapped[datetime]

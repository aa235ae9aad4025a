from mezanino.core.errors import (
    UnavailableError,
)
from mezanino.core.i18n import LocalizedText


class JobsStoppedError(UnavailableError):
    code = "jobs_stopped"
    message = LocalizedText(
        en="Scheduled jobs have stopped.", pt="As tarefas automáticas estão paradas."
    )

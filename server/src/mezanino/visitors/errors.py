from mezanino.core.errors import (
    ConflictError,
    InvalidInputError,
)
from mezanino.core.i18n import LocalizedText


class VisitInPastError(InvalidInputError):
    code = "visit_in_past"
    field = "expectedAt"
    message = LocalizedText(
        en="Choose today or a later date.", pt="Escolha hoje ou uma data futura."
    )


class VisitorArrivedError(ConflictError):
    code = "visitor_already_arrived"
    message = LocalizedText(en="This visitor has already arrived.", pt="Esta visita já chegou.")

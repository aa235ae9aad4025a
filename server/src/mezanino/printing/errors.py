from mezanino.core.errors import ConflictError, InvalidInputError, NotFoundError
from mezanino.core.i18n import LocalizedText
from mezanino.printing.models import PrintJobState

STATE_DESCRIPTIONS = {
    PrintJobState.SENT: LocalizedText(en="has not been printed yet", pt="ainda não foi feita"),
    PrintJobState.PRINTING: LocalizedText(en="is being printed", pt="está em andamento"),
    PrintJobState.READY: LocalizedText(en="is already ready", pt="já está pronta"),
    PrintJobState.COLLECTED: LocalizedText(en="was already collected", pt="já foi retirada"),
    PrintJobState.REJECTED: LocalizedText(en="was already rejected", pt="já foi recusada"),
}


class PagePriceChangedError(ConflictError):
    code = "price_changed"
    message = LocalizedText(
        en="A page now costs {page_price_cents:money}. Check the price and send again.",
        pt="A página agora custa {page_price_cents:money}. Confira o preço e envie de novo.",
    )


class PagesRequiredError(InvalidInputError):
    code = "pages_required"
    field = "pages"
    message = LocalizedText(
        en="Enter the number of pages first.", pt="Informe antes o número de páginas."
    )


class ReasonRequiredError(InvalidInputError):
    code = "reason_required"
    field = "reason"
    message = LocalizedText(
        en="Tell the member why it was rejected.", pt="Informe o motivo da recusa."
    )


class PrintFileDeletedError(NotFoundError):
    code = "print_file_deleted"
    message = LocalizedText(
        en="The file was deleted when this job was collected or rejected.",
        pt="O arquivo foi apagado quando esta impressão foi retirada ou recusada.",
    )


class PrintJobStateError(ConflictError):
    code = "print_job_state_conflict"
    message = LocalizedText(en="This print job {description}.", pt="Esta impressão {description}.")

    def __init__(self, *, state: PrintJobState) -> None:
        super().__init__(state=state, description=STATE_DESCRIPTIONS[state])

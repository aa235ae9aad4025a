from mezanino.core.errors import ConflictError, InvalidInputError
from mezanino.core.i18n import LocalizedText


class AlreadyCheckedInError(ConflictError):
    code = "already_checked_in"
    message = LocalizedText(
        en="A check-in is already open, since {in_at:%H:%M}.",
        pt="Já existe um check-in aberto, desde as {in_at:%H:%M}.",
    )


class NotCheckedInError(ConflictError):
    code = "not_checked_in"
    message = LocalizedText(
        en="There is no open check-in to end.", pt="Não há check-in aberto para encerrar."
    )


class SessionNotAutoClosedError(ConflictError):
    code = "session_not_auto_closed"
    message = LocalizedText(
        en="Only a check-in that was closed automatically can be reviewed.",
        pt="Só é possível revisar um check-in encerrado automaticamente.",
    )


class CorrectionOutOfRangeError(InvalidInputError):
    code = "correction_out_of_range"
    field = "outAt"
    message = LocalizedText(
        en="Choose a time from {in_at:%H:%M} to {out_at:%H:%M} on {in_at:date}.",
        pt="Escolha um horário entre {in_at:%H:%M} e {out_at:%H:%M} de {in_at:date}.",
    )

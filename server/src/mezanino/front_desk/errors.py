from mezanino.core.errors import ConflictError
from mezanino.core.i18n import LocalizedText


class ReplyClosedError(ConflictError):
    code = "reply_closed"
    message = LocalizedText(
        en="This alert can no longer be answered. Contact reception.",
        pt="Não é mais possível responder a este alerta. Fale com a recepção.",
    )


class MailNotWaitingError(ConflictError):
    code = "mail_not_waiting"
    message = LocalizedText(
        en="This mail is no longer waiting at reception.",
        pt="Esta correspondência não está mais na recepção.",
    )

from mezanino.core.errors import (
    ForbiddenError,
)
from mezanino.core.i18n import LocalizedText


class CreditForbiddenError(ForbiddenError):
    message = LocalizedText(
        en="Only an admin can enter a credit.", pt="Só a administração pode lançar um crédito."
    )

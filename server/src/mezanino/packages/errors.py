from mezanino.core.errors import ConflictError
from mezanino.core.i18n import LocalizedText


class PackageUsedError(ConflictError):
    code = "package_used"
    message = LocalizedText(
        en="This package cannot be deleted: {used_minutes:duration} of it has been used.",
        pt="Este pacote não pode ser excluído: ele já tem {used_minutes:duration} de uso.",
    )


class TotalBelowUsedError(ConflictError):
    code = "total_below_used"
    field = "totalMinutes"
    message = LocalizedText(
        en="The total cannot be less than the {used_minutes:duration} already used.",
        pt="O total não pode ser menor que o tempo já usado: {used_minutes:duration}.",
    )

from mezanino.core.errors import (
    ConflictError,
)
from mezanino.core.i18n import LocalizedText
from mezanino.privacy.schemas import DeletionBlockerRead


class DeletionBlockedError(ConflictError):
    code = "deletion_blocked"
    message = LocalizedText(
        en="Settle these before deleting the account: {summary}.",
        pt="Resolva estas pendências antes de excluir a conta: {summary}.",
    )

    def __init__(self, blockers: list[DeletionBlockerRead]) -> None:
        super().__init__(summary="; ".join(blocker.message for blocker in blockers))
        self.blockers = blockers

    def build_extra_body(self) -> dict[str, object]:
        return {"blockers": [blocker.model_dump(mode="json") for blocker in self.blockers]}

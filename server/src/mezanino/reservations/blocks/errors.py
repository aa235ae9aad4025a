from mezanino.core.errors import ConflictError, InvalidInputError
from mezanino.core.i18n import LocalizedText


class BlockEndError(InvalidInputError):
    code = "invalid_block_end"
    field = "end"
    message = LocalizedText(
        en="The block must end after it starts, and in the future.",
        pt="O bloqueio deve terminar depois do início e no futuro.",
    )


class BlockTooLongError(InvalidInputError):
    code = "block_too_long"
    field = "end"
    message = LocalizedText(
        en="A block can last up to {max_days} days.",
        pt="Um bloqueio pode durar até {max_days} dias.",
    )


class BlockOverlapsReservationError(ConflictError):
    code = "block_overlaps_reservation"
    message = LocalizedText(
        en="{member_name} has this room on {start:date} at {start:%H:%M}. "
        "Move or cancel that booking first.",
        pt="{member_name} reservou esta sala para {start:date} às {start:%H:%M}. "
        "Altere ou cancele essa reserva antes.",
    )


class BlockOverlapsBlockError(ConflictError):
    code = "block_overlaps_block"
    message = LocalizedText(
        en="This room is already blocked for part of that time.",
        pt="Esta sala já está bloqueada em parte desse período.",
    )

from mezanino.core.errors import (
    ConflictError,
    NotFoundError,
)
from mezanino.core.i18n import LocalizedText


class RoomHasReservationsError(ConflictError):
    code = "room_has_future_reservations"
    message = LocalizedText(
        en="This room has future bookings ({reservation_count}). Cancel or move them first.",
        pt="Esta sala tem reservas futuras ({reservation_count}). Cancele-as ou altere-as antes.",
    )


class RoomNotFoundError(NotFoundError):
    code = "room_not_found"
    message = LocalizedText(en="This room no longer exists.", pt="Esta sala não existe mais.")

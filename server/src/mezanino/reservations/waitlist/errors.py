from mezanino.core.errors import ConflictError
from mezanino.core.i18n import LocalizedText


class SlotFreeError(ConflictError):
    code = "slot_free"
    message = LocalizedText(
        en="This time is free now, so you can book it.",
        pt="Este horário está livre agora. Você já pode reservá-lo.",
    )


class OwnSlotError(ConflictError):
    code = "own_slot"
    message = LocalizedText(
        en="You already have a booking in this room at that time.",
        pt="Você já tem uma reserva nesta sala nesse horário.",
    )


class WaitlistFullError(ConflictError):
    code = "waitlist_full"
    message = LocalizedText(
        en="You can wait for up to {max_entry_count} times. Remove one in My bookings first.",
        pt="Você pode esperar por até {max_entry_count} horários. Remova um em Minhas reservas.",
    )

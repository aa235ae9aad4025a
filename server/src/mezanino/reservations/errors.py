from mezanino.core.errors import ConflictError, InvalidInputError
from mezanino.core.i18n import LocalizedText
from mezanino.reservations.schemas import QuoteRead


class OffStepTimeError(InvalidInputError):
    code = "off_step_time"
    field = "start"
    message = LocalizedText(
        en="Bookings start and end in 30-minute steps, such as 10:00 or 10:30.",
        pt="As reservas começam e terminam de 30 em 30 minutos, como 10:00 ou 10:30.",
    )


class DurationTooShortError(InvalidInputError):
    code = "duration_too_short"
    field = "end"
    message = LocalizedText(
        en="A booking must end at least 30 minutes after it starts.",
        pt="A reserva deve terminar pelo menos 30 minutos depois do início.",
    )


class DurationTooLongError(InvalidInputError):
    code = "duration_too_long"
    field = "end"
    message = LocalizedText(
        en="A booking can last up to 8 hours.", pt="Uma reserva pode durar até 8 horas."
    )


class StartInPastError(InvalidInputError):
    code = "start_in_past"
    field = "start"
    message = LocalizedText(
        en="This time has passed. Choose a start in the future.",
        pt="Este horário já passou. Escolha um início no futuro.",
    )


class OfficeClosedError(InvalidInputError):
    code = "office_closed"
    field = "start"
    message = LocalizedText(
        en="The office is closed on {day:date}.", pt="O escritório está fechado em {day:date}."
    )


class OutsideOpeningHoursError(InvalidInputError):
    code = "outside_opening_hours"
    field = "start"
    message = LocalizedText(
        en="Book within opening hours, {opens_at:%H:%M} to {closes_at:%H:%M}.",
        pt="Reserve no horário de funcionamento, das {opens_at:%H:%M} às {closes_at:%H:%M}.",
    )


class RoomInactiveError(InvalidInputError):
    code = "room_inactive"
    field = "roomId"
    message = LocalizedText(
        en="This room is not available for booking.",
        pt="Esta sala não está disponível para reserva.",
    )


class SlotTakenError(ConflictError):
    code = "slot_taken"
    message = LocalizedText(en="Slot just taken", pt="Este horário acabou de ser reservado")


class ReservationStartedError(ConflictError):
    code = "reservation_started"
    message = LocalizedText(
        en="This booking has already started, so it cannot be changed or cancelled.",
        pt="Esta reserva já começou e não pode ser alterada nem cancelada.",
    )


class ReservationCancelledError(ConflictError):
    code = "reservation_cancelled"
    message = LocalizedText(
        en="This booking was already cancelled.", pt="Esta reserva já foi cancelada."
    )


class CancellationChargeError(ConflictError):
    code = "cancellation_charge_applies"
    message = LocalizedText(
        en="Free cancellation has ended, so this booking is still charged if you cancel.",
        pt="O cancelamento grátis terminou. Se você cancelar, a reserva ainda será cobrada.",
    )


class LateChangeError(ConflictError):
    code = "late_change_applies"
    message = LocalizedText(
        en="Free cancellation has ended, so this booking is still charged if you move it and "
        "then cancel. Save again to confirm.",
        pt="O cancelamento grátis terminou. Se você alterar a reserva e depois cancelar, ela "
        "ainda será cobrada. Salve de novo para confirmar.",
    )


class PriceChangedError(ConflictError):
    code = "price_changed"
    message = LocalizedText(
        en="The price is now {price_cents:money}. Check it and confirm again.",
        pt="O preço agora é {price_cents:money}. Confira e confirme de novo.",
    )

    def __init__(self, *, quote: QuoteRead, expected_price_cents: int) -> None:
        super().__init__(price_cents=quote.price_cents, expected_price_cents=expected_price_cents)
        self.quote = quote

    def build_extra_body(self) -> dict[str, object]:
        return {"quote": self.quote.model_dump(mode="json")}

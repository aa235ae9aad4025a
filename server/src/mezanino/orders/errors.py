from mezanino.core.errors import ConflictError, InvalidInputError, NotFoundError
from mezanino.core.i18n import LocalizedText
from mezanino.orders.models import OrderState

STATE_DESCRIPTIONS = {
    OrderState.SENT: LocalizedText(en="was already sent", pt="já foi enviado"),
    OrderState.PREPARING: LocalizedText(en="is already being prepared", pt="já está em preparo"),
    OrderState.DELIVERED: LocalizedText(en="was already delivered", pt="já foi entregue"),
    OrderState.CANCELLED: LocalizedText(en="was already cancelled", pt="já foi cancelado"),
}


class ItemNotFoundError(NotFoundError):
    code = "item_not_found"
    message = LocalizedText(
        en="An item was removed from the menu.", pt="Um item foi removido do cardápio."
    )


class ItemInactiveError(InvalidInputError):
    code = "item_inactive"
    field = "lines"
    message = LocalizedText(
        en="{name} is no longer on the menu.", pt="{name} não está mais no cardápio."
    )


class TotalChangedError(ConflictError):
    code = "price_changed"
    message = LocalizedText(
        en="The total is now {total_cents:money}. Check it and send again.",
        pt="O total agora é {total_cents:money}. Confira e envie de novo.",
    )


class OrderStateError(ConflictError):
    code = "order_state_conflict"
    message = LocalizedText(en="This order {description}.", pt="Este pedido {description}.")

    def __init__(self, *, state: OrderState) -> None:
        super().__init__(state=state, description=STATE_DESCRIPTIONS[state])

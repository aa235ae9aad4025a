"""Describes a charge in the reader's language."""

from functools import lru_cache

from mezanino.charges.models import CATEGORIES_BY_KIND, Charge, ChargeKind
from mezanino.charges.schemas import ChargeDetails, ChargeRead
from mezanino.core.i18n import Language, LocalizedText

LABEL_CACHE_SIZE = 2048
DESCRIPTION_LABEL = LocalizedText(en="{description}", pt="{description}")
SINGLE_PAGE_LABEL = LocalizedText(en="Printing, 1 page", pt="Impressão, 1 página")
LABELS = {
    ChargeKind.RESERVATION: LocalizedText(
        en="{description}, {quantity:duration}", pt="{description}, {quantity:duration}"
    ),
    ChargeKind.LATE_CANCELLATION: LocalizedText(
        en="Late cancellation: {description}, {quantity:duration}",
        pt="Cancelamento fora do prazo: {description}, {quantity:duration}",
    ),
    ChargeKind.PAY_PER_USE: LocalizedText(
        en="Coworking, {quantity:duration}", pt="Coworking, {quantity:duration}"
    ),
    ChargeKind.PAY_PER_USE_ADJUSTMENT: LocalizedText(
        en="Check-in correction", pt="Correção de check-in"
    ),
    ChargeKind.PACKAGE: LocalizedText(
        en="{quantity:duration} package", pt="Pacote de {quantity:duration}"
    ),
    ChargeKind.PACKAGE_ADJUSTMENT: LocalizedText(en="Package correction", pt="Correção de pacote"),
    ChargeKind.ORDER: DESCRIPTION_LABEL,
    ChargeKind.PRINT_JOB: LocalizedText(
        en="Printing, {quantity} pages", pt="Impressão, {quantity} páginas"
    ),
    ChargeKind.MANUAL: DESCRIPTION_LABEL,
    ChargeKind.MANUAL_REVERSAL: LocalizedText(
        en="Reversal: {description}", pt="Estorno: {description}"
    ),
}

ADJUSTMENT_KIND_LABEL = LocalizedText(en="Adjustment", pt="Ajuste")
CREDIT_KIND_LABEL = LocalizedText(en="Credit", pt="Crédito")
ROOM_KIND_LABEL = LocalizedText(en="Room", pt="Sala")
KIND_LABELS = {
    ChargeKind.RESERVATION: ROOM_KIND_LABEL,
    ChargeKind.LATE_CANCELLATION: ROOM_KIND_LABEL,
    ChargeKind.PAY_PER_USE: LocalizedText(en="Pay per use", pt="Uso avulso"),
    ChargeKind.PAY_PER_USE_ADJUSTMENT: ADJUSTMENT_KIND_LABEL,
    ChargeKind.PACKAGE: LocalizedText(en="Hour package", pt="Pacote de horas"),
    ChargeKind.PACKAGE_ADJUSTMENT: ADJUSTMENT_KIND_LABEL,
    ChargeKind.ORDER: LocalizedText(en="Order", pt="Pedido"),
    ChargeKind.PRINT_JOB: LocalizedText(en="Print", pt="Impressão"),
    ChargeKind.MANUAL: LocalizedText(en="Manual charge", pt="Cobrança avulsa"),
    ChargeKind.MANUAL_REVERSAL: ADJUSTMENT_KIND_LABEL,
}


@lru_cache(maxsize=LABEL_CACHE_SIZE)
def render_label(kind: ChargeKind, description: str, quantity: int, language: Language) -> str:
    is_single_page = kind == ChargeKind.PRINT_JOB and quantity == 1
    label = SINGLE_PAGE_LABEL if is_single_page else LABELS[kind]
    return label.render(language, description=description, quantity=quantity)


def render_kind_label(charge: Charge | ChargeDetails, language: Language) -> str:
    is_credit = charge.kind is ChargeKind.MANUAL and charge.amount_cents < 0
    return (CREDIT_KIND_LABEL if is_credit else KIND_LABELS[charge.kind]).render(language)


def build_charge_read(charge: Charge | ChargeDetails, language: Language) -> ChargeRead:
    return ChargeRead.build_from(
        charge,
        category=CATEGORIES_BY_KIND[charge.kind],
        label=render_label(charge.kind, charge.description, charge.quantity, language),
        kind_label=render_kind_label(charge, language),
    )

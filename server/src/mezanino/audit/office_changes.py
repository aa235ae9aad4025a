"""Audit entries for the office settings that affect money or hours."""

from typing import Any
from uuid import UUID

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.office.context import ServiceContext

ACTIONS_BY_SETTING = {
    "pay_per_use_hourly_price_cents": AuditAction(
        code="office.repriced",
        en="Changed the pay-per-use hour from {previous:money} to {current:money}",
        pt="Alterou a hora avulsa de {previous:money} para {current:money}",
    ),
    "mono_page_price_cents": AuditAction(
        code="office.repriced",
        en="Changed the black-and-white page from {previous:money} to {current:money}",
        pt="Alterou a página em preto e branco de {previous:money} para {current:money}",
    ),
    "color_page_price_cents": AuditAction(
        code="office.repriced",
        en="Changed the colour page from {previous:money} to {current:money}",
        pt="Alterou a página colorida de {previous:money} para {current:money}",
    ),
    # The key is omitted because it can be a person's e-mail address, phone number or CPF.
    "pix_key": AuditAction(
        code="pix_key.changed", en="Changed the Pix key", pt="Alterou a chave Pix"
    ),
    "time_zone": AuditAction(
        code="time_zone.changed",
        en="Changed the time zone from {previous} to {current}",
        pt="Alterou o fuso horário de {previous} para {current}",
    ),
    "opening_hours": AuditAction(
        code="opening_hours.changed",
        en="Changed the opening hours",
        pt="Alterou o horário de funcionamento",
    ),
    "closed_dates": AuditAction(
        code="closed_dates.changed",
        en="Changed the closed dates",
        pt="Alterou os dias sem expediente",
    ),
}


def audit_office_changes(
    context: ServiceContext, *, actor_id: UUID, previous_values: dict[str, Any]
) -> None:
    for name, previous_value in previous_values.items():
        if action := ACTIONS_BY_SETTING.get(name):
            current_value = getattr(context.office, name)
            record_audit_entry(
                context, action, actor_id=actor_id, previous=previous_value, current=current_value
            )

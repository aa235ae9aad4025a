from dev.sample.office import SampleOffice
from mezanino.notices.models import NoticeCategory
from mezanino.notices.schemas import NoticeCreate
from mezanino.notices.service import create_notice, mark_notices_read

# Day offset of posting, category, title, body, day offset and time of the event.
NOTICES = (
    (
        -20,
        NoticeCategory.EVENT,
        "Café da manhã dos membros",
        "Pão de queijo, bolo e boa conversa na copa. Traga seus cartões de visita.",
        (-14, "08:30"),
    ),
    (
        -9,
        NoticeCategory.PROMOTION,
        "Indique um colega e ganhe 2 horas",
        "Quando a pessoa indicada contratar o primeiro pacote, você ganha 2 horas de sala.",
        None,
    ),
    (
        -5,
        NoticeCategory.COURSE,
        "Planilhas para pequenos negócios",
        "Um encontro prático sobre fluxo de caixa. São 12 vagas: inscreva-se na recepção.",
        (12, "18:30"),
    ),
    (
        -3,
        NoticeCategory.NOTICE,
        "Manutenção do ar-condicionado",
        "A equipe técnica passará pelas salas ao longo do dia. As reservas estão mantidas.",
        (4, "00:00"),
    ),
    (
        -1,
        NoticeCategory.LECTURE,
        "Reforma tributária para autônomos",
        "O que muda para quem emite nota de serviço. Entrada gratuita, na sala Jequitibá.",
        (9, "19:00"),
    ),
)


async def seed_notices(sample: SampleOffice) -> None:
    """Post the notices. Ana has read all but the newest."""
    for day_offset, category, title, body, event_time in NOTICES:
        event_at = sample.get_timestamp(*event_time) if event_time else None
        create = NoticeCreate(category=category, title=title, body=body, event_at=event_at)
        async with sample.open_context_at(sample.get_timestamp(day_offset, "10:00")) as context:
            await mark_notices_read(context, member_id=sample.members["Ana"].id)
            await create_notice(context, actor=sample.get_actor("Helena"), create=create)

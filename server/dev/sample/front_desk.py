from datetime import datetime, timedelta

from dev.sample.office import SampleOffice
from mezanino.front_desk import service
from mezanino.front_desk.models import AlertKind, VisitorReply
from mezanino.front_desk.schemas import AlertCreate, MessageCreate

CALL, VISITOR, MAIL = AlertKind.CALL, AlertKind.VISITOR, AlertKind.MAIL
READ_AFTER = timedelta(hours=1)
COLLECTED_AFTER = timedelta(days=4)

# Day offset, time, member, kind, sender, detail.
PAST_ALERTS = (
    (-88, "10:20", "Ana", MAIL, "OAB São Paulo", "Envelope"),
    (-67, "09:50", "Ana", VISITOR, "Renata Figueiredo", "Veio para a audiência das 10h"),
    (-41, "15:05", "Ana", CALL, "Fórum de Pinheiros", "Volta a ligar amanhã"),
    (-25, "09:55", "Ana", VISITOR, "Otávio Brandão", ""),
    (-6, "13:30", "Ana", MAIL, "TJSP", "Carta registrada"),
    (-3, "11:15", "Marcos", MAIL, "Receita Federal", "Carta registrada"),
    (-1, "16:40", "Ana", MAIL, "Correios", "Caixa média"),
)
# Age in minutes, member, kind, sender, detail.
RECENT_ALERTS = (
    (36, "Caio", MAIL, "Gráfica Aurora", "Tubo com plantas"),
    (29, "Ana", CALL, "Cartório Central", "A escritura está pronta"),
    (2, "Ana", VISITOR, "Paulo Lima", "Veio para a reunião"),
)
# Day offset, time, sender, phone, body.
MESSAGES = (
    (
        -72,
        "17:45",
        "Clínica São Lucas",
        "(11) 3000-0142",
        "Pede uma proposta de assessoria mensal.",
    ),
    (-33, "08:20", "Otávio Brandão", "(11) 90000-0177", "Enviou a procuração por e-mail."),
    (-12, "19:10", "Dona Célia", "", "Agradece pelo acordo. Não precisa retornar."),
    (-1, "11:05", "Dr. Nunes", "(11) 90000-0164", "A audiência foi remarcada. Pede que retorne."),
)


async def log_alert(
    sample: SampleOffice,
    created_at: datetime,
    first_name: str,
    kind: AlertKind,
    sender: str,
    detail: str,
) -> None:
    actor = sample.get_actor(first_name)
    create = AlertCreate(member_id=actor.id, kind=kind, sender=sender, detail=detail)
    age = sample.now - created_at
    async with sample.open_context_at(created_at) as context:
        alert = await service.create_alert(context, create=create)
        if age < READ_AFTER:
            return
        await service.mark_alert_read(context, actor=actor, alert_id=alert.id)
        if kind is MAIL and age > COLLECTED_AFTER:
            await service.collect_mail(context, actor=sample.get_actor("Rafael"), alert_id=alert.id)
        if kind is VISITOR:
            await service.reply_to_alert(
                context, actor=actor, alert_id=alert.id, reply=VisitorReply.ON_MY_WAY
            )


async def seed_front_desk(sample: SampleOffice) -> None:
    member_id = sample.members["Ana"].id
    for day_offset, time_of_day, sender, phone, body in MESSAGES:
        create = MessageCreate(member_id=member_id, sender=sender, phone=phone, body=body)
        async with sample.open_context_at(sample.get_timestamp(day_offset, time_of_day)) as context:
            await service.create_message(context, actor=sample.get_actor("Rafael"), create=create)
            await service.mark_all_alerts_read(context, member_id=member_id)
    for past_alert in PAST_ALERTS:
        await log_alert(sample, sample.get_timestamp(*past_alert[:2]), *past_alert[2:])
    for recent_alert in RECENT_ALERTS:
        await log_alert(sample, sample.now - timedelta(minutes=recent_alert[0]), *recent_alert[1:])

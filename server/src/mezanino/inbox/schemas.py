from mezanino.core.schemas import ResponseModel


class UnreadCountsRead(ResponseModel):
    alerts: int
    notices: int

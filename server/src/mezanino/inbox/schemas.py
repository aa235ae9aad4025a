from mezanino.core.schemas import ResponseModel


class UnreadCountsRead(ResponseModel):
    alerts: int
    notices: int

    @property
    def total(self) -> int:
        return self.alerts + self.notices

from mezanino.core.schemas import ResponseModel


class CalendarFeedRead(ResponseModel):
    """`url` is null while the member has no link."""

    url: str | None

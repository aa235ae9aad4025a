from mezanino.core.fields import CalendarDate
from mezanino.core.pagination import PageQuery


class DayScheduleQuery(PageQuery):
    date: CalendarDate | None = None

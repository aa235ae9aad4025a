from mezanino.core.errors import (
    ConflictError,
)
from mezanino.core.i18n import LocalizedText


class SeriesChangedError(ConflictError):
    code = "series_changed"
    message = LocalizedText(
        en="A date or its cost just changed, so nothing was booked. Check them and confirm again.",
        pt="Uma data ou um custo mudou, e nada foi reservado. Confira e confirme de novo.",
    )


class NotInSeriesError(ConflictError):
    code = "not_in_series"
    message = LocalizedText(en="This booking does not repeat.", pt="Esta reserva não se repete.")

from datetime import date, datetime, timedelta

TODAY = date(2027, 1, 12)


def build_timestamp(time_of_day, *, day=TODAY, day_offset=0):
    """Return `time_of_day` in the test office's zone, America/Sao_Paulo."""
    return datetime.fromisoformat(f"{day + timedelta(days=day_offset)}T{time_of_day}-03:00")


DEFAULT_NOW = build_timestamp("05:00")

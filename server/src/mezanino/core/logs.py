"""JSON logs on standard output, one object a line, without any value that a user sent."""

import logging.config
import os
import re
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

QUERY_STRING_PATTERN = re.compile(r"\?\S+")


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return the type and frames of an exception and its causes.

    Messages and local variables are left out: they quote input, as in PostgreSQL's
    `Failing row contains (...)`.
    """
    chain: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "frames": [
                f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ],
        }
        for error in chain
    ]


def add_process_id(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    entry["process_id"] = os.getpid()
    return entry


def remove_query_strings(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """Uvicorn logs the whole URL of a WebSocket handshake."""
    entry["event"] = QUERY_STRING_PATTERN.sub("", entry["event"]).strip()
    return entry


def configure_logging() -> None:
    """Configure structlog, and the standard loggers that Uvicorn and Celery write to."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        add_process_id,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception_chain),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*shared_processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    formatter = {
        "()": structlog.stdlib.ProcessorFormatter,
        "foreign_pre_chain": [
            structlog.stdlib.add_logger_name,
            remove_query_strings,
            *shared_processors,
        ],
        "processor": renderer,
    }
    handler = {"class": "logging.StreamHandler", "stream": "ext://sys.stdout", "formatter": "json"}
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": formatter},
            "handlers": {"stdout": handler},
            "root": {"handlers": ["stdout"], "level": "WARNING"},
            "loggers": {
                "uvicorn": {"handlers": [], "propagate": True},
                # Its lines hold query strings. RequestLogMiddleware replaces it.
                "uvicorn.access": {"handlers": [], "propagate": False},
                # Its warnings quote bytes of the uploaded document.
                "pypdf": {"level": "CRITICAL"},
            },
        }
    )

"""JSON logs that hold no token, sign-in code, search text or file name."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def configure_logging() -> None:
    """Send structlog's and the standard library's records through one JSON formatter."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("app").setLevel(logging.INFO)
    # Uvicorn's access log prints query strings. app.web.request_log replaces it.
    logging.getLogger("uvicorn.access").disabled = True


def _format_exception(exc_info: ExcInfo) -> str:
    """Render the stack and type but not the message, which often quotes user data."""
    error_type, _, stack = exc_info
    return f"{''.join(traceback.format_tb(stack))}{error_type.__module__}.{error_type.__name__}"

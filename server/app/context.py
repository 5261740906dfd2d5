"""The long-lived objects of one API or worker process."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager

import structlog
from sqlalchemy.orm import Session

from app.adapters.factory import Adapters
from app.database import create_database_engine
from app.outbox import Outbox, get_outbox
from app.settings import Settings

FLUSH_TIMEOUT_SECONDS = 5

logger = structlog.get_logger(__name__)


class Context:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings.database_url)
        # Publishing on another thread keeps a slow or unreachable Redis from delaying responses.
        self._publisher = ThreadPoolExecutor(max_workers=1, thread_name_prefix="outbox")

    @contextmanager
    def open_transaction(self) -> Iterator[Session]:
        """Commit on exit and then publish the outbox, or roll back on an exception."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session
        outbox = get_outbox(session)
        if outbox.jobs or outbox.events:
            self._publisher.submit(self._publish_outbox, outbox)

    def flush_outboxes(self) -> None:
        """Wait until every committed outbox is published, or for `FLUSH_TIMEOUT_SECONDS`."""
        wait([self._publisher.submit(lambda: None)], FLUSH_TIMEOUT_SECONDS)

    def close(self) -> None:
        self.flush_outboxes()
        self._publisher.shutdown(cancel_futures=True)
        self.engine.dispose()

    def _publish_outbox(self, outbox: Outbox) -> None:
        try:
            for job_id, kind in outbox.jobs.items():
                self.adapters.job_queue.publish_job(job_id, kind)
            for message in outbox.events:
                self.adapters.event_bus.publish_event(message)
        except Exception:
            # Nothing is lost: the sweep republishes jobs, and clients refetch on reconnecting.
            logger.exception("outbox_publish_failed")

from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from app.database import MAX_SHORT_TRANSACTIONS
from app.users.owner_lock import lock_owner
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until
from tests.support.factories import upload_file

COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def count_lock_waiters(context):
    with context.open_transaction() as session:
        return session.scalar(COUNT_LOCK_WAITERS)


def test_listing_answers_while_uploads_wait_for_the_owner_lock(context, owner):
    executor = ThreadPoolExecutor(MAX_SHORT_TRANSACTIONS + 1)
    with executor, context.open_transaction() as session:
        lock_owner(session, owner.id)
        for _ in range(MAX_SHORT_TRANSACTIONS):
            executor.submit(upload_file, owner)
        wait_until(lambda: count_lock_waiters(context) == MAX_SHORT_TRANSACTIONS)

        response = executor.submit(owner.get, "/files").result(TIMEOUT_SECONDS)

    assert response.status_code == 200

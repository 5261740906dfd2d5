from uuid import UUID

from app.account.purge import cancel_account_uploads, run_purge_step
from app.context import Context


def purge_account(context: Context, user_id: UUID) -> None:
    with context.open_transaction() as session:
        cancel_account_uploads(session, user_id)
    is_purged = False
    while not is_purged:
        with context.open_transaction() as session:
            is_purged = run_purge_step(session, user_id)

from app.context import Context
from app.plans.service import list_lapsed_user_ids, refresh_plan
from app.users.owner_lock import lock_owner


def expire_subscriptions(context: Context) -> None:
    with context.open_transaction() as session:
        user_ids = list_lapsed_user_ids(session)
    for user_id in user_ids:
        with context.open_transaction() as session:
            refresh_plan(session, lock_owner(session, user_id))

from sqlalchemy import select

from app.models.user import User
from app.users.maintenance import run_for_each_owner


def test_failure_for_one_owner_does_not_stop_the_others(context, owner, stranger):
    attempted_ids = set()

    def fail_action(_session, owner_id):
        attempted_ids.add(str(owner_id))
        raise RuntimeError

    run_for_each_owner(context, select(User.id), fail_action)

    assert attempted_ids == {owner.id, stranger.id}


def test_deleted_account_is_left_out(context, owner, stranger):
    stranger.delete("/account").raise_for_status()
    owner_ids = []

    run_for_each_owner(
        context, select(User.id), lambda _, owner_id: owner_ids.append(str(owner_id))
    )

    assert owner_ids == [owner.id]

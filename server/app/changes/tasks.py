from app.changes import service
from app.context import Context


def delete_expired_tombstones(context: Context) -> None:
    with context.open_transaction() as session:
        service.delete_expired_tombstones(session)

from app.auth.codes import delete_expired_codes
from app.context import Context
from app.rate_limits import delete_expired_hits
from app.sessions.service import delete_expired_sessions


def delete_expired_credentials(context: Context) -> None:
    with context.open_transaction() as session:
        delete_expired_codes(session)
        delete_expired_sessions(session)
        delete_expired_hits(session)

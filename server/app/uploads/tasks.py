from sqlalchemy import select

from app.clock import get_current_time
from app.context import Context
from app.models.upload import Upload
from app.uploads.cancellation import cancel_uploads


def cancel_expired_uploads(context: Context) -> None:
    is_expired = Upload.expires_at <= get_current_time()
    with context.open_transaction() as session:
        owner_ids = session.scalars(select(Upload.owner_id).where(is_expired).distinct()).all()
    for owner_id in owner_ids:
        with context.open_transaction() as session:
            cancel_uploads(session, Upload.owner_id == owner_id, is_expired)

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.context import Context
from app.models.upload import Upload
from app.uploads.cancellation import cancel_uploads
from app.users.maintenance import run_for_each_owner


def cancel_expired_uploads(context: Context) -> None:
    is_expired = Upload.expires_at <= get_current_time()

    def cancel_uploads_of(session: Session, owner_id: UUID) -> None:
        cancel_uploads(session, Upload.owner_id == owner_id, is_expired)

    run_for_each_owner(context, select(Upload.owner_id).where(is_expired), cancel_uploads_of)

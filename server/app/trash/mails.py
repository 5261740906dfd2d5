from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from app.adapters.mailer import Mail
from app.mail.service import queue_mail
from app.models.file_item import TRASH_RETENTION, FileItem
from app.models.user import User
from app.rate_limits import RateLimit, try_consume_limit

# An app replays queued deletions one request at a time, which must not flood the owner's inbox.
DELETION_MAILS = RateLimit("deletion mails per editor and owner", 5, timedelta(hours=1))


def queue_editor_deletion_mail(
    session: Session, owner: User, items: Sequence[FileItem], *, editor_id: UUID
) -> None:
    if not try_consume_limit(session, DELETION_MAILS, f"{editor_id}:{owner.id}"):
        return

    editor_email = session.get_one(User, editor_id).email
    description = f"“{items[0].name}”" + (f" and {len(items) - 1} more" if len(items) > 1 else "")
    mail = Mail(
        recipient=owner.email,
        subject=f"{editor_email} deleted {description}",
        body=(
            f"{editor_email} deleted {description} from a folder you share.\n\n"
            f"Everything they delete stays in your trash for {TRASH_RETENTION.days} days. "
            "Open Trash in Tuckaway to see it all, or to restore it.\n"
        ),
    )
    queue_mail(session, mail, user_id=editor_id, item_id=items[0].id)

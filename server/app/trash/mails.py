from collections.abc import Sequence

from app.adapters.mailer import Mail
from app.models.file_item import TRASH_RETENTION, FileItem


def build_deletion_mail(items: Sequence[FileItem], *, owner_email: str, editor_email: str) -> Mail:
    description = f"“{items[0].name}”" + (f" and {len(items) - 1} more" if len(items) > 1 else "")
    return Mail(
        recipient=owner_email,
        subject=f"{editor_email} deleted {description}",
        body=(
            f"{editor_email} deleted {description} from a folder you share.\n\n"
            f"Everything they delete stays in your trash for {TRASH_RETENTION.days} days. "
            "Open Trash in Tuckaway to see it all, or to restore it.\n"
        ),
    )

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.access.service import require_folder
from app.database import sum_or_zero
from app.files.schemas import FolderSummary
from app.files.subtrees import load_subtree_condition
from app.models.file_item import FileItem, ItemKind
from app.models.share import Role


def summarize_folder(session: Session, *, user_id: UUID, folder_id: UUID) -> FolderSummary:
    require_folder(session, user_id=user_id, folder_id=folder_id, role=Role.VIEWER)
    is_in_subtree = load_subtree_condition(session, [folder_id])
    totals = session.execute(
        select(
            func.count().filter(FileItem.kind == ItemKind.FILE).label("file_count"),
            func.count().filter(FileItem.kind == ItemKind.FOLDER).label("folder_count"),
            sum_or_zero(FileItem.size_bytes).label("size_bytes"),
        ).where(is_in_subtree, FileItem.id != folder_id, FileItem.trashed_at.is_(None))
    ).one()
    return FolderSummary.model_validate(totals)

"""Shows what takes up an owner's cloud storage."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import Subquery, func, select
from sqlalchemy.orm import Session, aliased

from app.database import sum_or_zero
from app.files.listing import LARGEST_FIRST
from app.files.schemas import FileItemPage
from app.files.serialization import serialize_items, serialize_page
from app.files.tree import is_untrashed_file_of
from app.models.file_item import FileItem
from app.models.file_version import FileVersion
from app.models.locked_item import LockedItem
from app.pagination import fetch_page
from app.trash.service import IS_TRASH_ROOT
from app.usage.schemas import (
    CategoryUsage,
    DuplicateFile,
    DuplicateGroup,
    ListLargestQuery,
    UsageResponse,
)

MAX_FILES_PER_DUPLICATE_GROUP = 100


def get_usage(session: Session, owner_id: UUID) -> UsageResponse:
    total_size = sum_or_zero(FileItem.size_bytes).label("size_bytes")
    categories = session.execute(
        select(FileItem.category, func.count().label("file_count"), total_size)
        .where(is_untrashed_file_of(owner_id))
        .group_by(FileItem.category)
        .order_by(total_size.desc())
    )
    trash_bytes, trash_item_count = session.execute(
        select(total_size, func.count().filter(IS_TRASH_ROOT)).where(
            FileItem.owner_id == owner_id, FileItem.trash_root_id.is_not(None)
        )
    ).one()
    version_bytes = session.execute(
        select(sum_or_zero(FileVersion.size_bytes)).where(FileVersion.owner_id == owner_id)
    ).scalar_one()
    locked_bytes = session.execute(
        select(sum_or_zero(LockedItem.size_bytes)).where(LockedItem.owner_id == owner_id)
    ).scalar_one()
    groups = _select_duplicate_groups(owner_id)
    duplicate_bytes, duplicate_file_count = session.execute(
        select(sum_or_zero(groups.c.excess_bytes), sum_or_zero(groups.c.excess_count))
    ).one()
    return UsageResponse(
        categories=[CategoryUsage.model_validate(category) for category in categories],
        trash_bytes=trash_bytes,
        trash_item_count=trash_item_count,
        version_bytes=version_bytes,
        locked_bytes=locked_bytes,
        duplicate_bytes=duplicate_bytes,
        duplicate_file_count=duplicate_file_count,
    )


def list_largest_files(session: Session, owner_id: UUID, query: ListLargestQuery) -> FileItemPage:
    file_ids = select(FileItem.id).where(is_untrashed_file_of(owner_id))
    if query.category is not None:
        file_ids = file_ids.where(FileItem.category == query.category)
    # No index has this order, and sorting ids is faster than sorting whole rows.
    statement = select(FileItem).where(FileItem.id.in_(LARGEST_FIRST.apply_to(file_ids, query)))
    files, next_cursor = fetch_page(session, statement, LARGEST_FIRST, query)
    return serialize_page(session, owner_id, files, next_cursor)


def list_duplicate_groups(session: Session, owner_id: UUID, limit: int) -> list[DuplicateGroup]:
    groups = _select_duplicate_groups(owner_id)
    hashes = session.scalars(
        select(groups.c.sha256).order_by(groups.c.excess_bytes.desc(), groups.c.sha256).limit(limit)
    ).all()
    rank = func.row_number().over(
        partition_by=FileItem.sha256, order_by=(FileItem.is_corrupt, FileItem.created_at)
    )
    ranks = (
        select(FileItem.id, rank.label("rank"))
        .where(is_untrashed_file_of(owner_id), FileItem.sha256.in_(hashes))
        .subquery()
    )
    parent = aliased(FileItem)
    rows = session.execute(
        select(FileItem, parent.name)
        .join(ranks, ranks.c.id == FileItem.id)
        .outerjoin(parent, parent.id == FileItem.parent_id)
        .where(ranks.c.rank <= MAX_FILES_PER_DUPLICATE_GROUP)
        .order_by(ranks.c.rank)
    ).all()

    files = serialize_items(session, owner_id, [file for file, _ in rows])
    files_by_hash = defaultdict(list)
    for file, (_, parent_name) in zip(files, rows, strict=True):
        files_by_hash[file.sha256].append(DuplicateFile(**dict(file), parent_name=parent_name))
    return [DuplicateGroup(sha256=sha256, files=files_by_hash[sha256]) for sha256 in hashes]


def _select_duplicate_groups(owner_id: UUID) -> Subquery:
    excess_count = func.count() - 1
    return (
        select(
            FileItem.sha256,
            excess_count.label("excess_count"),
            (excess_count * func.max(FileItem.size_bytes)).label("excess_bytes"),
        )
        # The size excludes folders. A condition on `kind` would prevent an index-only scan.
        .where(
            FileItem.owner_id == owner_id, FileItem.trashed_at.is_(None), FileItem.size_bytes > 0
        )
        .group_by(FileItem.sha256)
        .having(func.count() > 1)
        .subquery()
    )

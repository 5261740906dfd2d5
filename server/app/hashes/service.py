"""Answers what an owner has stored, by hash.

Hashes are matched within one owner only. Matching across accounts would reveal who holds a file.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import CompoundSelect, any_, bindparam, case, literal, or_, select, union
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.hashes.integrity import request_verifications
from app.hashes.schemas import HashState, VerificationState
from app.models.backup_exclusion import BackupExclusion
from app.models.file_item import FileItem
from app.models.hash_tombstone import HashTombstone
from app.models.job import JobKind
from app.objects.purge_holds import hold_files
from app.sessions.service import Caller
from app.trash.restore import restore_items
from app.users.owner_lock import lock_owner

VERIFICATION_LIFETIME = timedelta(hours=1)

_FILE_STATE = case(
    (FileItem.trashed_at.is_not(None), HashState.TRASHED.value),
    (FileItem.is_corrupt, HashState.CORRUPT.value),
    else_=HashState.STORED.value,
)
_SELECT_MATCHES: CompoundSelect[str, str] = union(
    select(FileItem.sha256, _FILE_STATE).where(
        FileItem.owner_id == bindparam("owner_id"), FileItem.sha256 == any_(bindparam("hashes"))
    ),
    select(BackupExclusion.sha256, literal(HashState.EXCLUDED.value)).where(
        BackupExclusion.owner_id == bindparam("owner_id"),
        BackupExclusion.sha256 == any_(bindparam("hashes")),
    ),
    select(HashTombstone.sha256, literal(HashState.DELETED.value)).where(
        HashTombstone.owner_id == bindparam("owner_id"),
        HashTombstone.sha256 == any_(bindparam("hashes")),
    ),
)


def look_up_hashes(session: Session, owner_id: UUID, hashes: Sequence[str]) -> dict[str, HashState]:
    precedence = list(HashState)
    states = dict.fromkeys(hashes, HashState.MISSING)
    for sha256, state in session.execute(_SELECT_MATCHES, {"owner_id": owner_id, "hashes": hashes}):
        states[sha256] = min(states[sha256], HashState(state), key=precedence.index)
    return states


def verify_hashes(
    session: Session, caller: Caller, hashes: Sequence[str]
) -> dict[str, VerificationState]:
    """Like `look_up_hashes`, but `pending` until every stored copy has recently been re-read."""
    # This also keeps the owner's files from changing between the two queries below.
    hold_files(
        session, owner_id=caller.user_id, device_session_id=caller.device_session_id, hashes=hashes
    )
    states: dict[str, VerificationState] = {**look_up_hashes(session, caller.user_id, hashes)}
    cutoff = get_current_time() - VERIFICATION_LIFETIME
    unverified_files = session.execute(
        select(FileItem.sha256, FileItem.object_key).where(
            FileItem.owner_id == caller.user_id,
            FileItem.sha256.in_(hashes),
            FileItem.trashed_at.is_(None),
            ~FileItem.is_corrupt,
            or_(FileItem.verified_at.is_(None), FileItem.verified_at <= cutoff),
        )
    ).all()
    for file in unverified_files:
        states[file.sha256] = "pending"
    object_keys = [file.object_key for file in unverified_files]
    request_verifications(session, JobKind.VERIFY_OBJECT, object_keys)
    return states


def restore_hashes(session: Session, owner_id: UUID, hashes: Sequence[str]) -> dict[str, HashState]:
    """Restore one intact copy from the trash for each hash that is not `stored`."""
    lock_owner(session, owner_id)
    states = look_up_hashes(session, owner_id, hashes)
    lost_hashes = [sha256 for sha256, state in states.items() if state != HashState.STORED]
    file_ids = session.scalars(
        select(FileItem.id)
        .where(
            FileItem.owner_id == owner_id, FileItem.sha256.in_(lost_hashes), ~FileItem.is_corrupt
        )
        .ext(distinct_on(FileItem.sha256))
        .order_by(FileItem.sha256, FileItem.verified_at.desc().nulls_last())
    ).all()
    restore_items(session, user_id=owner_id, item_ids=file_ids)
    return look_up_hashes(session, owner_id, hashes)

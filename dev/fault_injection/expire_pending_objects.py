"""Expires uncommitted uploads now: `python -m fault_injection.expire_pending_objects`."""

import os

from sqlalchemy import update
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.database import create_database_engine
from app.models.pending_object import PendingObject
from app.objects.pending import delete_expired_objects

if __name__ == "__main__":
    with Session(create_database_engine(os.environ["DATABASE_URL"])) as session, session.begin():
        session.execute(update(PendingObject).values(expires_at=get_current_time()))
        delete_expired_objects(session)

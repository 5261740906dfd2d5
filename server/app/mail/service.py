from dataclasses import asdict
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from app.adapters.mailer import Mail
from app.jobs.service import enqueue_job
from app.models.job import JobKind
from app.models.outgoing_mail import OutgoingMail


def queue_mail(session: Session, mail: Mail, *, user_id: UUID, item_id: UUID | None = None) -> None:
    """Send `mail` after commit, unless the user or item that it mentions is deleted first."""
    mail_id = uuid4()
    session.add(OutgoingMail(id=mail_id, user_id=user_id, item_id=item_id, **asdict(mail)))
    enqueue_job(session, JobKind.SEND_MAIL, mail_id)

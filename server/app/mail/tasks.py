from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from app.adapters.mailer import Mail
from app.clock import get_current_time
from app.context import Context
from app.models.outgoing_mail import OutgoingMail

# Ends the retries for a message that the SMTP server keeps refusing.
DELIVERY_TIMEOUT = timedelta(days=3)


def send_queued_mail(context: Context, mail_id: UUID) -> None:
    with context.open_transaction() as session:
        mail = session.get(OutgoingMail, mail_id)
    if mail is None:
        return
    if get_current_time() < mail.created_at + DELIVERY_TIMEOUT:
        context.adapters.mailer.send_mail(Mail(mail.recipient, mail.subject, mail.body))
    with context.open_transaction() as session:
        session.execute(delete(OutgoingMail).where(OutgoingMail.id == mail_id))

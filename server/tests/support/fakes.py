import re

from app.adapters.mailer import MailDeliveryError


class FakeMailer:
    def __init__(self):
        self.mails = []
        self.is_available = True

    def send_mail(self, mail):
        if not self.is_available:
            raise MailDeliveryError
        self.mails.append(mail)

    def list_mails_to(self, email):
        return [mail for mail in self.mails if mail.recipient == email]

    def pop_code(self, email):
        """Remove the latest mail to `email`, and return the sign-in code in it."""
        mail = self.list_mails_to(email)[-1]
        self.mails.remove(mail)
        return re.search(r"\b\d{6}\b", mail.body).group()


class FakeJobQueue:
    """Runs nothing. Tests call the `run_jobs` fixture instead."""

    def __init__(self):
        self.published_job_ids = []
        self.message_count = 0

    def count_messages(self, kind):
        return self.message_count

    def publish_job(self, job_id, kind):
        self.published_job_ids.append(job_id)

from datetime import datetime, timedelta

from app.adapters.mailer import Mail


def build_reset_mail(email: str, *, reset_at: datetime, delay: timedelta) -> Mail:
    return Mail(
        recipient=email,
        subject=f"Your locked files will be deleted in {delay.days} days",
        body=(
            "Someone signed in to your Tuckaway account asked to reset the private area. "
            f"On {reset_at:%d %B %Y at %H:%M} UTC its passphrase and every locked file "
            "will be deleted. Your other files are not affected.\n\n"
            "To keep your locked files, unlock the private area before then. If this wasn't "
            "you, first sign out your other devices in Settings."
        ),
    )

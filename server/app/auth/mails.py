from app.adapters.mailer import Mail
from app.auth.codes import CODE_LIFETIME_MINUTES


def build_code_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject="Your Tuckaway sign-in code",
        body=(
            f"Your sign-in code is {code}\n\n"
            f"Enter it in Tuckaway within {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this message.\n"
        ),
    )

from app.adapters.mailer import Mail
from app.models.share import Role, Share


def build_invitation_mail(share: Share, *, owner_email: str, item_name: str) -> Mail:
    permission = "view and edit" if share.role == Role.EDITOR else "view"
    return Mail(
        recipient=share.email,
        subject=f"{owner_email} shared “{item_name}” with you",
        body=(
            f"{owner_email} invited you to {permission} “{item_name}”.\n\n"
            f"Open Tuckaway, sign in as {share.email}, and look under Shared.\n"
        ),
    )


def build_edit_request_mail(share: Share, *, owner_email: str, item_name: str) -> Mail:
    return Mail(
        recipient=owner_email,
        subject=f"{share.email} wants to edit “{item_name}”",
        body=(
            f"{share.email} can view “{item_name}” and is asking to edit it.\n\n"
            "Open Shared in Tuckaway to approve or decline.\n"
        ),
    )


def build_decision_mail(share: Share, *, owner_email: str, item_name: str) -> Mail:
    is_approved = share.role == Role.EDITOR
    decision = "approved" if is_approved else "declined"
    summary = f"{owner_email} {decision} your request to edit “{item_name}”"
    consequence = "You can now make changes." if is_approved else "You can still view it."
    return Mail(recipient=share.email, subject=summary, body=f"{summary}.\n\n{consequence}\n")

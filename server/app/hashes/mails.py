from app.adapters.mailer import Mail
from app.models.file_item import FileItem
from app.models.locked_item import LockedItem


def build_corruption_mail(email: str, item: FileItem | LockedItem) -> Mail:
    if isinstance(item, FileItem):
        body = (
            f'A check found that the cloud copy of "{item.name}" is damaged.\n\n'
            "If it is a photo or video that is still on your phone, the next backup repairs it. "
            "Otherwise, upload the original again if you have it."
        )
    else:
        body = (
            "A check found that one of your locked files is damaged. Unlock the private area to "
            "see which one, and add the original again if you have it."
        )
    return Mail(recipient=email, subject="A file in your Tuckaway is damaged", body=body)

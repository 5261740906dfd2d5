from app.schemas import ApiModel


class AccountSummary(ApiModel):
    """What deleting the account would remove."""

    file_count: int
    photo_count: int
    """Photos and videos in the timeline. Those whose asset is not on the phone are cloud-only."""
    locked_file_count: int
    shared_item_count: int
    used_bytes: int

from app.schemas import ApiModel


class PurgeResult(ApiModel):
    purged_count: int
    held_count: int
    """Items that stay in the trash for up to an hour, because a phone cleanup relies on them."""

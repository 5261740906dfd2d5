"""The premium tiers. Their prices are set in the store."""

QUOTA_BYTES_BY_PRODUCT_ID = {
    "premium_200gb": 200_000_000_000,
    "premium_2tb": 2_000_000_000_000,
}

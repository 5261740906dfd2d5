"""Index tombstones by item, since every upload checks whether its id was purged."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(op.f("ix_item_tombstones_item_id"), "item_tombstones", ["item_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_item_tombstones_item_id"), table_name="item_tombstones")

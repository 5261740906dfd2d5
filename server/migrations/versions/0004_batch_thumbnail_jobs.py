"""Give a thumbnail job a batch of objects as its subject, instead of one object."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "thumbnail_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("object_keys", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_thumbnail_batches")),
    )
    op.execute(
        "INSERT INTO thumbnail_batches (id, object_keys)"
        " SELECT id, ARRAY[subject_id] FROM jobs WHERE kind = 'create_thumbnail'"
    )
    op.execute(
        "UPDATE jobs SET kind = 'create_thumbnails', subject_id = id"
        " WHERE kind = 'create_thumbnail'"
    )


def downgrade() -> None:
    op.execute(
        "INSERT INTO jobs (id, kind, subject_id, attempt_count, run_at)"
        " SELECT gen_random_uuid(), 'create_thumbnail', object_key, 0, now()"
        " FROM thumbnail_batches, unnest(object_keys) AS object_key"
    )
    op.execute("DELETE FROM jobs WHERE kind = 'create_thumbnails'")
    op.drop_table("thumbnail_batches")

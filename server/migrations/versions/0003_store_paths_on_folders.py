"""Store paths on folders only, and make the foreign key checks of a purge cheaper."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

PATH_TYPE = postgresql.ARRAY(sa.Uuid(), dimensions=1)


def upgrade() -> None:
    op.add_column("file_items", sa.Column("folder_path_ids", PATH_TYPE))
    op.execute("UPDATE file_items SET folder_path_ids = path_ids WHERE kind = 'folder'")
    op.drop_column("file_items", "path_ids")
    op.create_check_constraint(
        op.f("ck_file_items_only_folders_have_path"),
        "file_items",
        "(kind = 'folder') = (folder_path_ids IS NOT NULL)",
    )
    op.create_index(
        "ix_file_items_folder_path_ids",
        "file_items",
        ["folder_path_ids"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
        postgresql_where=sa.text("folder_path_ids IS NOT NULL"),
    )

    folder_id = sa.Computed("CASE WHEN kind = 'folder' THEN id END", persisted=True)
    op.add_column("file_items", sa.Column("folder_id", sa.Uuid(), folder_id))
    op.create_unique_constraint("uq_file_items_folder_id", "file_items", ["folder_id"])
    _replace_foreign_key("file_items", "parent_id", "folder_id", ondelete=None)
    _replace_foreign_key("file_versions", "file_id", "id", ondelete="RESTRICT")
    _replace_hash_index(included_columns=["size_bytes", "trashed_at"])


def downgrade() -> None:
    _replace_hash_index(included_columns=[])
    _replace_foreign_key("file_versions", "file_id", "id", ondelete=None)
    _replace_foreign_key("file_items", "parent_id", "id", ondelete=None)
    op.drop_column("file_items", "folder_id")

    op.add_column("file_items", sa.Column("path_ids", PATH_TYPE))
    op.execute(
        "UPDATE file_items SET path_ids = array_append("
        "(SELECT folder_path_ids FROM file_items AS parent WHERE parent.id = file_items.parent_id),"
        " id)"
    )
    op.alter_column("file_items", "path_ids", nullable=False)
    op.drop_column("file_items", "folder_path_ids")
    op.create_index(
        "ix_file_items_path_ids",
        "file_items",
        ["path_ids"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
    )


def _replace_foreign_key(
    table: str, column: str, referenced_column: str, *, ondelete: str | None
) -> None:
    name = f"fk_{table}_{column}"
    op.drop_constraint(name, table)
    op.create_foreign_key(
        name, table, "file_items", [column], [referenced_column], ondelete=ondelete
    )


def _replace_hash_index(*, included_columns: list[str]) -> None:
    name = "ix_file_items_owner_id_sha256"
    op.drop_index(name)
    op.create_index(name, "file_items", ["owner_id", "sha256"], postgresql_include=included_columns)

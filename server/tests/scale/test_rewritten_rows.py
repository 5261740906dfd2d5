from sqlalchemy import text

from tests.support.factories import create_folder, move_item, upload_file

# xmin is the transaction that wrote the current version of a row.
SELECT_FILE_ROW_VERSION = text("SELECT xmin::text FROM file_items WHERE kind = 'file'")


def get_file_row_version(context):
    with context.open_transaction() as session:
        return session.scalars(SELECT_FILE_ROW_VERSION).one()


def test_moving_a_folder_rewrites_no_file(context, owner):
    folder = create_folder(owner)
    upload_file(owner, parent=folder)
    expected_version = get_file_row_version(context)

    move_item(owner, folder, create_folder(owner, "Target"))

    assert get_file_row_version(context) == expected_version

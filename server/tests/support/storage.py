def list_object_paths(storage_directory):
    """Return every file of the file-system object store, staged parts included."""
    return [path for path in storage_directory.rglob("*") if path.is_file()]

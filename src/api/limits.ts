/** The most ids or hashes that the server accepts in one request. */
export const MAX_ITEMS_PER_REQUEST = 1_000;
export const MAX_FILE_BYTES = 50_000_000_000;
export const MAX_FOLDER_DEPTH = 64;
/** In UTF-8. */
export const MAX_NAME_BYTES = 255;

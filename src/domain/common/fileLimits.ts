export const MEGABYTE = 1024 * 1024;

/** The limit for a roster, bank or evidence file. */
export const MAX_FILE_BYTES = 25 * MEGABYTE;

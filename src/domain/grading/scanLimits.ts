export const MAX_BATCH_PAGE_COUNT = 1000;
export const MAX_SCAN_FILE_MEGABYTES = 500;
/** The longer side, in pixels, to which a still, a photo or a PDF page is decoded for reading. */
export const STILL_DIMENSION = 2000;

export const MAX_TEXT_LENGTH = 20_000;
export const MAX_PAGE_COUNT = 5;
export const MAX_RECORDING_MS = 15 * 60_000;
export const MAX_SEGMENT_COUNT = 500;

// About 200 dpi for an A4 page.
export const MAX_IMAGE_DIMENSION = 2400;
export const JPEG_QUALITY = 0.85;

export const hasContent = item => item.media.length > 0 || Boolean(item.text?.trim());

export const getDurationMs = item =>
  item.media.reduce((total, segment) => total + segment.durationMs, 0);

/** Counts code points, as the server does. */
export const getTextLength = item => Array.from(item.text ?? '').length;

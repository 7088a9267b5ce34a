export const hasContent = item => item.media.length > 0 || Boolean(item.text?.trim());

export const getDurationMs = item =>
  item.media.reduce((total, segment) => total + segment.durationMs, 0);

// Spans count Unicode code points, whereas JavaScript strings index UTF-16 code units.
const CONTEXT_WORD_COUNT = 10;
// Word times are approximate, so a clip starts a little early and ends a little late.
const CLIP_PADDING_SECONDS = 0.3;

/** Return the text before, inside and after `span`. */
export function splitAtSpan(text, { start, end }) {
  const codePoints = [...text];
  return [codePoints.slice(0, start), codePoints.slice(start, end), codePoints.slice(end)].map(
    part => part.join(''),
  );
}

/** Like splitAtSpan, but with only a few words on either side. */
export function extractExcerpt(text, span) {
  const [before, inside, after] = splitAtSpan(text, span);
  const shortBefore = before.split(' ').slice(-CONTEXT_WORD_COUNT).join(' ');
  const shortAfter = after.split(' ').slice(0, CONTEXT_WORD_COUNT).join(' ');
  return [
    shortBefore === before ? before : `… ${shortBefore}`,
    inside,
    shortAfter === after ? after : `${shortAfter} …`,
  ];
}

/** Return what Regenerate drafts from: the correction, or this draft's part of the transcript. */
export const getDraftedText = ({ correctedText, transcript, segmentSpan }) =>
  correctedText ?? (segmentSpan ? splitAtSpan(transcript, segmentSpan)[1] : transcript);

/** Return the pages or recording parts that `span` came from, each with its entries of the alignment. */
export function findSpanMedia({ media, alignment }, span) {
  const entries = alignment.filter(entry => entry.start < span.end && entry.end > span.start);
  return media
    .map(part => ({ ...part, entries: entries.filter(entry => entry.mediaIndex === part.index) }))
    .filter(part => part.entries.length > 0);
}

export const buildSpanClips = (source, span) =>
  findSpanMedia(source, span).map(({ url, entries, durationSeconds }) => ({
    url,
    startSeconds: Math.max(0, entries[0].startSeconds - CLIP_PADDING_SECONDS),
    endSeconds: Math.min(durationSeconds, entries.at(-1).endSeconds + CLIP_PADDING_SECONDS),
  }));

/** A part has no duration if it is undecodable. Before the server has decoded any, all are played. */
export function buildRecordingClips({ media }) {
  const decodedParts = media.filter(part => part.durationSeconds);
  return (decodedParts.length > 0 ? decodedParts : media).map(({ url, durationSeconds }) => ({
    url,
    startSeconds: 0,
    endSeconds: durationSeconds,
  }));
}

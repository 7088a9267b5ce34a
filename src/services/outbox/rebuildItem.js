// The recorder writes 64 kbit/s.
const AUDIO_BYTES_PER_MS = 8;

const parseMediaIndex = entry => parseInt(entry.name, 10);

const describePage = ({ name }) => ({ fileName: name, contentType: 'image/jpeg' });

const describeSegment = ({ name, size }) => ({
  fileName: name,
  contentType: `audio/${name.split('.').at(-1)}`,
  durationMs: Math.round(size / AUDIO_BYTES_PER_MS),
});

/** Return `initialItem`, an item as it was first saved, with the media among its directory's `entries`. */
export function rebuildItem(initialItem, entries) {
  const media = entries
    .filter(entry => Number.isInteger(parseMediaIndex(entry)))
    .sort((first, second) => parseMediaIndex(first) - parseMediaIndex(second))
    .map(initialItem.kind === 'audio' ? describeSegment : describePage);
  // The user may have changed the options since, and no matter is safer than the wrong one.
  return { ...initialItem, media, matterId: null, hintType: null };
}

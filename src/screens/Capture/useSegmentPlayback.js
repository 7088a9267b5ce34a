import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getDurationMs } from '../../services/outbox/itemContent';
import { getItemPath } from '../../services/outbox/itemFiles';

const STOPPED = { segmentIndex: null, positionSeconds: 0, hasFailed: false };

/** Play the segments of an outbox item one after another. */
export function useSegmentPlayback(item) {
  const { files, player } = useServices();
  const [{ segmentIndex, positionSeconds, hasFailed }, setPlayback] = useState(STOPPED);
  const fileName = item.media[segmentIndex]?.fileName;
  const isPlaying = fileName !== undefined;

  useEffect(() => {
    if (!fileName) {
      return undefined;
    }
    let isCancelled = false;
    const listeners = {
      onProgress: progress => setPlayback(playback => ({ ...playback, ...progress })),
      onEnd: () => setPlayback({ ...STOPPED, segmentIndex: segmentIndex + 1 }),
    };
    files
      .resolveUri(getItemPath(item.id, fileName))
      .then(uri => isCancelled || player.startPlayback(uri, listeners))
      .catch(() => setPlayback({ ...STOPPED, hasFailed: true }));
    return () => {
      isCancelled = true;
      player.stopPlayback();
    };
  }, [fileName, files, item.id, player, segmentIndex]);

  const offsetMs = getDurationMs({ media: item.media.slice(0, segmentIndex) });
  return {
    isPlaying,
    hasFailed,
    positionMs: isPlaying ? offsetMs + positionSeconds * 1000 : 0,
    togglePlayback: () => setPlayback({ ...STOPPED, segmentIndex: isPlaying ? null : 0 }),
  };
}

import { createSound } from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SECONDS = 0.1;

// iOS downloads the whole file before it plays, so the last one stays loaded until `stopPlayback`.
let loadedAudio = null;
// Incremented on each start, pause and stop, so that a start that is still loading gives up.
let requestNumber = 0;

/** Each refetch signs the same file's URL again. */
const removeSignature = uri => uri.split('?')[0];

/** The library loads only by playing. On iOS it then plays even if it was stopped meanwhile. */
async function loadSound(sound, uri) {
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  await sound.startPlayer(uri);
  await (sound === loadedAudio?.sound ? sound.pausePlayer() : sound.stopPlayer());
}

async function releaseAudio() {
  const sound = loadedAudio?.sound;
  loadedAudio = null;
  sound?.removePlayBackListener();
  sound?.removePlaybackEndListener();
  await sound?.stopPlayer();
}

/** `pausePlayer` rejects while the sound loads, and `loadSound` then pauses it. */
const pauseAudio = () => Promise.allSettled([loadedAudio?.sound.pausePlayer()]);

/** Resolve with a paused Sound that has loaded `uri`. */
async function prepareSound(uri) {
  const key = removeSignature(uri);
  const silencing = key === loadedAudio?.key ? pauseAudio() : releaseAudio();
  if (!loadedAudio) {
    const newSound = createSound();
    loadedAudio = { key, sound: newSound, loading: loadSound(newSound, uri) };
  }
  const { sound, loading } = loadedAudio;
  await Promise.all([silencing, loading]);
  return sound;
}

function resumeSound(sound, { onProgress, onEnd }) {
  sound.addPlayBackListener(({ currentPosition, duration }) =>
    onProgress({ positionSeconds: currentPosition / 1000, durationSeconds: duration / 1000 }),
  );
  sound.addPlaybackEndListener(() => onEnd());
  return sound.resumePlayer();
}

async function startPlayback(uri, { startSeconds = 0, ...callbacks }) {
  requestNumber += 1;
  const startRequestNumber = requestNumber;
  const isCurrent = () => startRequestNumber === requestNumber;
  try {
    const sound = await prepareSound(uri);
    if (isCurrent()) {
      await sound.seekToPlayer(startSeconds * 1000);
    }
    if (isCurrent()) {
      await resumeSound(sound, callbacks);
    }
  } catch (error) {
    if (isCurrent()) {
      await releaseAudio();
      throw error;
    }
  }
}

async function pausePlayback() {
  requestNumber += 1;
  await pauseAudio();
}

async function stopPlayback() {
  requestNumber += 1;
  await releaseAudio();
}

/** @type {import('../contracts').Player} */
export const player = { startPlayback, pausePlayback, stopPlayback };

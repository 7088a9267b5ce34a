import { createSound } from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SECONDS = 0.1;

let activeSound = null;

async function releaseSound(sound) {
  sound.removePlayBackListener();
  sound.removePlaybackEndListener();
  await sound.stopPlayer();
}

async function replaceActiveSound(sound) {
  const previousSound = activeSound;
  activeSound = sound;
  if (previousSound) {
    await releaseSound(previousSound);
  }
}

async function startPlayback(uri, { startSeconds = 0, onProgress, onEnd }) {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  sound.addPlayBackListener(({ currentPosition, duration }) =>
    onProgress({ positionSeconds: currentPosition / 1000, durationSeconds: duration / 1000 }),
  );
  sound.addPlaybackEndListener(() => onEnd());
  await replaceActiveSound(sound);

  // A start that is stopped while it loads rejects on Android, but begins to play on iOS.
  const [start] = await Promise.allSettled([sound.startPlayer(uri)]);
  if (sound !== activeSound) {
    await releaseSound(sound);
  } else if (start.status === 'rejected') {
    throw start.reason;
  } else if (startSeconds > 0) {
    await sound.seekToPlayer(startSeconds * 1000);
  }
}

/** @type {import('../contracts').Player} */
export const player = { startPlayback, stopPlayback: () => replaceActiveSound(null) };

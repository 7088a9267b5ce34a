const PROGRESS_INTERVAL_MS = 100;
const audio = new Audio();
let progressTimer;

async function stopPlayback() {
  clearInterval(progressTimer);
  audio.pause();
}

async function startPlayback(uri, { startSeconds = 0, onProgress, onEnd }) {
  await stopPlayback();
  audio.src = uri;
  audio.currentTime = startSeconds;
  audio.onended = () => stopPlayback().then(onEnd);
  try {
    await audio.play();
  } catch (error) {
    // AbortError means that a later call stopped or replaced this playback.
    if (error.name === 'AbortError') {
      return;
    }
    throw error;
  }
  progressTimer = setInterval(() => {
    // MediaRecorder writes no duration into a WebM file.
    const durationSeconds = Number.isFinite(audio.duration) ? audio.duration : 0;
    onProgress({ positionSeconds: audio.currentTime, durationSeconds });
  }, PROGRESS_INTERVAL_MS);
}

export const player = { startPlayback, pausePlayback: stopPlayback, stopPlayback };

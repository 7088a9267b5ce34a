const METERING_INTERVAL_MS = 100;

/** A Recorder whose audio is the text that a test passes to `emitAudio`. */
export function createFakeRecorder(files) {
  let recording = null;
  return {
    format: { extension: 'aac', contentType: 'audio/aac' },
    startRecording: jest.fn(async (path, onMetering) => {
      files.contents.set(path, '');
      recording = { path, onMetering, positionMs: 0 };
    }),
    // The app asks only when a test has emitted no audio for two seconds, which simulates a call.
    checkIsRecording: jest.fn(async () => false),
    stopRecording: jest.fn(async () => {
      recording = null;
    }),
    emitAudio(text, { durationMs = METERING_INTERVAL_MS, decibels = -20 } = {}) {
      files.contents.set(recording.path, files.contents.get(recording.path) + text);
      recording.positionMs += durationMs;
      recording.onMetering({ positionMs: recording.positionMs, decibels });
    },
  };
}

import Sound, { OutputFormatAndroidType } from 'react-native-nitro-sound';
import { resolvePath } from './files';
import { startMicrophoneService, stopMicrophoneService } from './notifications';

const METERING_INTERVAL_SECONDS = 0.1;
const IS_METERING_ENABLED = true;
const AUDIO_SETTINGS = {
  // 22.05 kHz mono at 64 kbit/s. Explicit numbers can arrive corrupted in iOS release builds.
  AudioQuality: 'low',
  // Unlike MP4, ADTS stays playable when cut off. iOS selects it from the file extension.
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};

async function startRecording(path, onMetering) {
  await startMicrophoneService();
  Sound.setSubscriptionDuration(METERING_INTERVAL_SECONDS);
  try {
    await Sound.startRecorder(resolvePath(path), AUDIO_SETTINGS, IS_METERING_ENABLED);
  } catch (error) {
    await Promise.allSettled([stopRecording()]);
    throw error;
  }
  // After a failed stop, Android keeps reporting the previous position until the next start.
  Sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
    onMetering({ positionMs: currentPosition, decibels: currentMetering }),
  );
}

/** The library has no status call, but `pauseRecorder` rejects unless it is recording. */
async function checkIsRecording() {
  try {
    await Sound.pauseRecorder();
    await Sound.resumeRecorder();
    return true;
  } catch {
    return false;
  }
}

async function stopRecording() {
  Sound.removeRecordBackListener();
  try {
    await Sound.stopRecorder();
  } finally {
    await stopMicrophoneService();
  }
}

/** @type {import('../contracts').Recorder} */
export const recorder = {
  format: { extension: 'aac', contentType: 'audio/aac' },
  startRecording,
  checkIsRecording,
  stopRecording,
};

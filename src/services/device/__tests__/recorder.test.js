import { createFileSystem } from '../../../../dev/testing/native/fileSystem';
import { createNotifeeModule } from '../../../../dev/testing/native/notifee';
import { PLATFORMS, resetPlatform } from '../../../../dev/testing/native/platform';
import { mockSoundModule } from '../../../../dev/testing/native/sound';

const OUTPUT_FORMAT_AAC_ADTS = 6;
const FOREGROUND_SERVICE_TYPE_MICROPHONE = 128;

function loadRecorder(platform) {
  const fileSystem = createFileSystem(platform);
  const notifee = createNotifeeModule();
  resetPlatform(platform, { RNFSManager: fileSystem.nativeModule, NotifeeApiModule: notifee });
  const sounds = mockSoundModule(platform, fileSystem);
  return { fileSystem, notifee, sounds, recorder: require('../recorder').recorder };
}

describe.each(PLATFORMS)('on %s', platform => {
  test('audio is recorded as ADTS, straight into the documents directory', async () => {
    const { fileSystem, recorder, sounds } = loadRecorder(platform);

    await recorder.startRecording(`segment.${recorder.format.extension}`, jest.fn());

    expect(fileSystem.entries.has('/container/Documents/segment.aac')).toBe(true);
    expect(sounds[0].audioSettings).toEqual({
      AudioQuality: 'low',
      OutputFormatAndroid: OUTPUT_FORMAT_AAC_ADTS,
    });
  });

  test('metering is reported until the recording stops', async () => {
    const { recorder, sounds } = loadRecorder(platform);
    const onMetering = jest.fn();
    await recorder.startRecording('segment.aac', onMetering);

    sounds[0].emitMetering(1500, -24);
    await recorder.stopRecording();
    sounds[0].emitMetering(1600, -24);

    expect(onMetering.mock.calls).toEqual([[{ positionMs: 1500, decibels: -24 }]]);
  });
});

test('on ios checking a live recorder leaves it recording', async () => {
  const { recorder, sounds } = loadRecorder('ios');
  await recorder.startRecording('segment.aac', jest.fn());

  expect(await recorder.checkIsRecording()).toBe(true);
  expect(sounds[0].isRecording).toBe(true);
});

test('on ios checking an interrupted recorder does not restart it', async () => {
  const { recorder, sounds } = loadRecorder('ios');
  await recorder.startRecording('segment.aac', jest.fn());
  sounds[0].isRecording = false;

  expect(await recorder.checkIsRecording()).toBe(false);
  expect(sounds[0].resumeRecorder).not.toHaveBeenCalled();
});

test('on ios no notification is shown', async () => {
  const { notifee, recorder } = loadRecorder('ios');

  await recorder.startRecording('segment.aac', jest.fn());

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

describe("android's microphone foreground service", () => {
  test('runs during a recording, so that locking the screen does not silence it', async () => {
    const { notifee, recorder } = loadRecorder('android');

    await recorder.startRecording('segment.aac', jest.fn());

    expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
      title: 'Backsheet is recording',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [FOREGROUND_SERVICE_TYPE_MICROPHONE],
      },
    });
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });

  test('ends when the recorder fails to start', async () => {
    const { notifee, recorder } = loadRecorder('android');

    await expect(recorder.startRecording('missing/segment.aac', jest.fn())).rejects.toThrow(
      'ENOENT',
    );

    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('ends when the recorder fails to stop', async () => {
    const { notifee, recorder, sounds } = loadRecorder('android');
    await recorder.startRecording('segment.aac', jest.fn());
    sounds[0].stopRecorder.mockRejectedValue(new Error('stop failed'));

    await expect(recorder.stopRecording()).rejects.toThrow('stop failed');

    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });
});

import { launchOutbox } from '../../../dev/testing/launchOutbox';
import { DictationRecorder } from '../DictationRecorder';

const MINUTE_MS = 60_000;
const NO_SIGNAL = -160;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createRecorder() {
  const outbox = await launchOutbox();
  const editor = outbox.createEditor('audio');
  const recorder = new DictationRecorder(outbox.services, editor);
  async function emitAudio(text, options) {
    outbox.services.recorder.emitAudio(text, options);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...outbox, editor, recorder, emitAudio, getState: recorder.state.getValue };
}

async function createStartedRecorder() {
  const context = await createRecorder();
  await context.recorder.startRecording();
  return context;
}

test.each([
  ['iOS, where metering stops', () => jest.advanceTimersByTimeAsync(2000), 'interrupted'],
  [
    'Android, where the signal stops',
    emitAudio => emitAudio('', { durationMs: 30_000, decibels: NO_SIGNAL }),
    'signalLost',
  ],
])(
  'a call on %s, pauses the recording and both phrases are uploaded in order',
  async (_, takeCall, notice) => {
    const { editor, emitAudio, getState, recorder, server, uploader } =
      await createStartedRecorder();
    await emitAudio('brief fee two thousand ');

    await takeCall(emitAudio);
    expect(getState()).toEqual({ status: 'paused', notice });
    await recorder.startRecording();
    await emitAudio('plus one refresher');
    await recorder.stopRecording();
    await editor.submitItem();
    uploader.startUploading();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.getDraftContents()).toEqual(['brief fee two thousand plus one refresher']);
  },
);

test('scrolling on iOS stops the metering, but does not pause the recording', async () => {
  const { getState, services } = await createStartedRecorder();
  services.recorder.checkIsRecording.mockResolvedValue(true);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getState()).toEqual({ status: 'recording', notice: null });
});

test('the recorder is not probed while its file grows', async () => {
  const { files, services } = await createStartedRecorder();
  const [path] = services.recorder.startRecording.mock.lastCall;
  setInterval(() => files.contents.set(path, `${files.contents.get(path)}speech`), 700);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(services.recorder.checkIsRecording).not.toHaveBeenCalled();
});

test('a call that arrives during scrolling still pauses the recording', async () => {
  const { getState, services } = await createStartedRecorder();
  services.recorder.checkIsRecording.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

  await jest.advanceTimersByTimeAsync(4000);

  expect(getState()).toEqual({ status: 'paused', notice: 'interrupted' });
});

test.each([
  [NO_SIGNAL, 'noSignal'],
  [-75, null],
])('three seconds at %i dB give the notice %s', async (decibels, notice) => {
  const { emitAudio, getState } = await createStartedRecorder();

  await emitAudio('', { durationMs: 3000, decibels });

  expect(getState()).toEqual({ status: 'recording', notice });
});

test('a notice of the gap remains when the signal returns', async () => {
  const { emitAudio, getState } = await createStartedRecorder();
  await emitAudio('', { durationMs: 3000, decibels: NO_SIGNAL });

  await emitAudio('speech');

  expect(getState()).toEqual({ status: 'recording', notice: 'signalGap' });
});

test('the notice of a gap remains after Stop', async () => {
  const { emitAudio, getState, recorder } = await createStartedRecorder();
  await emitAudio('silence', { durationMs: 3000, decibels: NO_SIGNAL });

  await recorder.stopRecording();

  expect(getState()).toEqual({ status: 'stopped', notice: 'signalGap' });
});

test('the notice of a gap does not pass to the next recording', async () => {
  const { emitAudio, getState, recorder } = await createStartedRecorder();
  await emitAudio('silence', { durationMs: 3000, decibels: NO_SIGNAL });
  await recorder.stopRecording();
  await recorder.discardRecording();

  await recorder.startRecording();

  expect(getState()).toEqual({ status: 'recording', notice: null });
});

test('a loss of signal vibrates once in a segment', async () => {
  const { emitAudio, services } = await createStartedRecorder();

  for (const decibels of [NO_SIGNAL, NO_SIGNAL, -20, NO_SIGNAL]) {
    await emitAudio('', { durationMs: 3000, decibels });
  }

  expect(services.haptics.triggerWarning).toHaveBeenCalledTimes(1);
});

test('a warning appears at 14 minutes', async () => {
  const { emitAudio, getState } = await createStartedRecorder();

  await emitAudio('speech', { durationMs: 14 * MINUTE_MS });

  expect(getState()).toEqual({ status: 'recording', notice: 'nearLimit' });
});

test('the recording stops and is saved when its segments total 15 minutes', async () => {
  const { editor, emitAudio, getState, recorder } = await createStartedRecorder();
  await emitAudio('speech', { durationMs: 10 * MINUTE_MS });
  await recorder.pauseRecording();
  await recorder.startRecording();

  await emitAudio('speech', { durationMs: 5 * MINUTE_MS });

  expect(getState()).toEqual({ status: 'stopped', notice: 'limitReached' });
  expect(editor.getItem().media).toHaveLength(2);
});

test('a recording at the limit cannot be extended', async () => {
  const { emitAudio, recorder, services } = await createStartedRecorder();
  await emitAudio('speech', { durationMs: 15 * MINUTE_MS });

  await recorder.startRecording();

  expect(services.recorder.startRecording).toHaveBeenCalledTimes(1);
});

test('the next launch finds a recording that a crash cut off, with its duration', async () => {
  const { emitAudio, files } = await createStartedRecorder();
  await emitAudio('speech', { durationMs: 42_000 });

  const { getItems } = await launchOutbox({ files });

  expect(getItems()).toMatchObject([{ isRecording: true, media: [{ durationMs: 42_000 }] }]);
});

test('a double tap opens the microphone once', async () => {
  const { recorder, services } = await createRecorder();

  await Promise.all([recorder.startRecording(), recorder.startRecording()]);

  expect(services.recorder.startRecording).toHaveBeenCalledTimes(1);
});

test('a failed start is reported and leaves no item', async () => {
  const { getItems, getState, recorder, services } = await createRecorder();
  services.recorder.startRecording.mockRejectedValue(new Error('microphone in use'));

  await recorder.startRecording();

  expect(getState()).toEqual({ status: 'stopped', notice: 'startFailed' });
  expect(getItems()).toEqual([]);
});

test('a failed stop keeps the audio', async () => {
  const { editor, emitAudio, recorder, services } = await createStartedRecorder();
  await emitAudio('speech');
  services.recorder.stopRecording.mockRejectedValue(new Error('stop failed'));

  await recorder.stopRecording();

  expect(editor.getItem().media).toHaveLength(1);
});

test('a segment with an empty file is dropped', async () => {
  const { editor, emitAudio, recorder } = await createStartedRecorder();
  await emitAudio('speech');
  await recorder.pauseRecording();

  await recorder.startRecording();
  await recorder.stopRecording();

  expect(editor.getItem().media).toHaveLength(1);
});

test('a full disk pauses the recording with a notice', async () => {
  const { emitAudio, files, getState } = await createStartedRecorder();
  jest.spyOn(files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await emitAudio('speech', { durationMs: 2000 });

  expect(getState()).toEqual({ status: 'paused', notice: 'storageFull' });
});

test('starting and stopping each give a haptic tick', async () => {
  const { recorder, services } = await createStartedRecorder();

  await recorder.stopRecording();

  expect(services.haptics.triggerTick).toHaveBeenCalledTimes(2);
});

test('the waveform follows the metering', async () => {
  const { emitAudio, recorder } = await createStartedRecorder();

  for (const decibels of [NO_SIGNAL, -27.5, 0]) {
    await emitAudio('speech', { decibels });
  }

  expect(recorder.metering.getValue().levels.slice(-3)).toEqual([0, 0.5, 1]);
});

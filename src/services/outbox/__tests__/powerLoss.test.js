import { launchOutbox } from '../../../../dev/testing/launchOutbox';
import { DictationRecorder } from '../../DictationRecorder';

beforeEach(() => jest.useFakeTimers());

async function recordSegments(phrases) {
  const { createEditor, files, services } = await launchOutbox();
  const recorder = new DictationRecorder(services, createEditor('audio'));
  for (const phrase of phrases) {
    await recorder.startRecording();
    services.recorder.emitAudio(phrase, { durationMs: 5000 });
    await recorder.pauseRecording();
  }
  return files;
}

async function photographPages(phrases) {
  const { createEditor, files } = await launchOutbox();
  await createEditor('photo').addPages(phrases.map(uri => ({ uri })));
  return files;
}

function launchWithEmptyManifests(files) {
  [...files.contents.keys()]
    .filter(path => /manifest-\d\.json$/.test(path))
    .forEach(path => files.contents.set(path, ''));
  return launchOutbox({ files });
}

test.each([
  ['segments', recordSegments, 'abcdefghijkl'],
  ['pages', photographPages, 'abcde'],
])('%s are uploaded in order after both manifests are lost', async (_name, createMedia, text) => {
  const files = await createMedia([...text]);
  const { getItems, server, store, uploader } = await launchWithEmptyManifests(files);

  await store.queueItem(getItems()[0].id);
  uploader.startUploading();
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getDraftContents()).toEqual([text]);
});

test('a rebuilt recording has its owner, and a duration from its file size', async () => {
  const files = await recordSegments(['a'.repeat(80_000)]);

  const { getItems } = await launchWithEmptyManifests(files);

  expect(getItems()).toMatchObject([
    { userId: 'user-1', media: [{ contentType: 'audio/aac', durationMs: 10_000 }] },
  ]);
});

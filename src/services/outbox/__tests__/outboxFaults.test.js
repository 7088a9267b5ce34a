// Each test runs one seeded session many times, with the fault at the next step on each run.
import { FakeCaptureServer } from '../../../../dev/testing/FakeCaptureServer';
import { createFakeFiles } from '../../../../dev/testing/fakeFiles';
import { launchOutbox } from '../../../../dev/testing/launchOutbox';
import { DictationRecorder } from '../../DictationRecorder';

const SEED = 20270108;
const SETTLE_TIME_MS = 60_000;

beforeEach(() => jest.useFakeTimers());

/** Return `generateInteger(limit)`, a Lehmer generator of integers from 0 to `limit - 1`. */
function createRandomGenerator(seed) {
  let state = seed;
  return limit => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

const waitForever = () => new Promise(() => {});

function applyPartially({ name, args: [path, text] }, { files, generateInteger }) {
  if (name === 'writeText') {
    files.contents.set(path, text.slice(0, generateInteger(text.length)));
  } else if (name === 'deletePath') {
    [...files.contents.keys()]
      .filter(key => key.startsWith(path) && generateInteger(2) === 0)
      .forEach(key => files.contents.delete(key));
  }
}

// `stepOffset` is 0 at the faulty step, and counts the matching steps after it.
const FAULTS = {
  'the app is killed': {
    matchesStep: () => true,
    async runStep(step, { stepOffset, ...context }) {
      if (stepOffset === 0) {
        applyPartially(step, context);
      }
      return waitForever();
    },
  },
  'a response is dropped': {
    matchesStep: step => step.name === 'request',
    async runStep(step, { stepOffset }) {
      const response = step.apply();
      return stepOffset === 0 ? Promise.reject(new Error('ECONNRESET')) : response;
    },
  },
  'the server answers 5xx': {
    matchesStep: step => step.name === 'request',
    async runStep(step, { stepOffset, generateInteger }) {
      if (stepOffset > generateInteger(12)) {
        return step.apply();
      }
      // A proxy can answer 504 after the request has been committed.
      if (generateInteger(2) === 0) {
        step.apply();
      }
      return { status: 504, data: null };
    },
  },
  'the server answers 401': {
    matchesStep: step => step.name === 'request',
    async runStep(step, { stepOffset, server, generateInteger }) {
      if (stepOffset === 0) {
        server.expireAccessToken();
        server.isRefreshRefused = generateInteger(2) === 0;
      }
      return step.apply();
    },
  },
  'the disk is full': {
    matchesStep: step =>
      ['makeDirectory', 'writeText', 'importFile', 'renameDirectory'].includes(step.name),
    async runStep(step, context) {
      applyPartially(step, context);
      throw new Error('ENOSPC');
    },
  },
};

/** Make and submit one capture of each kind. Add each phrase to `savedPhrases` once it is saved. */
async function runSession({ services, uploader, createEditor }, savedPhrases) {
  services.tokenStore.addSessionEndListener(uploader.startUploading());

  const audioEditor = createEditor('audio');
  const recorder = new DictationRecorder(services, audioEditor);
  for (const phrase of ['audio-1;', 'audio-2;']) {
    await recorder.startRecording();
    if (recorder.state.getValue().status === 'recording') {
      services.recorder.emitAudio(phrase, { durationMs: 5000 });
      savedPhrases.push(phrase);
    }
    await recorder.pauseRecording();
  }
  await audioEditor.submitItem();

  const photoEditor = createEditor('photo');
  for (const phrase of ['photo-1;', 'photo-2;']) {
    await photoEditor.addPages([{ uri: phrase }]);
    savedPhrases.push(phrase);
  }
  await photoEditor.submitItem();

  const textEditor = createEditor('text');
  for (const phrase of ['text-1;', 'text-2;']) {
    await textEditor.saveText((textEditor.getItem().text ?? '') + phrase);
    savedPhrases.push(phrase);
  }
  await textEditor.submitItem();
}

/** Restart without the fault, and do what Home then offers: submit and retry. */
async function recoverItems(files, server) {
  jest.clearAllTimers();
  server.interceptRequest = (request, handleRequest) => handleRequest();
  const { store, uploader, getItems } = await launchOutbox({ files, server });
  for (const { id, status } of getItems().filter(item => item.status !== 'queued')) {
    await (status === 'editing' ? store.queueItem(id) : uploader.retryItem(id));
  }
  uploader.startUploading();
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  return getItems();
}

async function runWithFault(fault, faultIndex) {
  const files = createFakeFiles();
  const server = new FakeCaptureServer();
  const generateInteger = createRandomGenerator(SEED + faultIndex);
  let stepCount = 0;

  function runStep(step) {
    const stepOffset = fault.matchesStep(step) ? stepCount++ - faultIndex : -1;
    const context = { stepOffset, files, server, generateInteger };
    return stepOffset < 0 ? step.apply() : fault.runStep(step, context);
  }

  const { contents, ...methods } = files;
  const faultyFiles = { contents };
  for (const [name, method] of Object.entries(methods)) {
    faultyFiles[name] = (...args) => runStep({ name, args, apply: () => method(...args) });
  }
  server.interceptRequest = (request, apply) => runStep({ name: 'request', args: [], apply });

  const savedPhrases = [];
  // The session never ends if the app is killed, and ends early if a save fails.
  Promise.allSettled([
    launchOutbox({ files: faultyFiles, server }).then(outbox => runSession(outbox, savedPhrases)),
  ]);
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  const remainingItems = await recoverItems(files, server);
  return { stepCount, savedPhrases, remainingItems, draftContents: server.getDraftContents() };
}

test.each(Object.keys(FAULTS))('no capture is lost or duplicated if %s at any step', async name => {
  const baseline = await runWithFault(FAULTS[name], Infinity);
  expect(baseline.savedPhrases).toHaveLength(6);
  expect(baseline.stepCount).toBeGreaterThanOrEqual(10);

  for (let faultIndex = 0; faultIndex < baseline.stepCount; faultIndex += 1) {
    const { savedPhrases, remainingItems, draftContents } = await runWithFault(
      FAULTS[name],
      faultIndex,
    );

    expect({ faultIndex, content: draftContents.sort().join(''), remainingItems }).toEqual({
      faultIndex,
      content: savedPhrases.join(''),
      remainingItems: [],
    });
  }
});

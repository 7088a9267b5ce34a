import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace } from '../../../../dev/testing/accountFixtures';
import {
  buildAudioItem,
  buildTextItem,
  createServicesWithItems,
  readStoredItems,
} from '../../../../dev/testing/outboxFixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ThemedText } from '../../../components/common/ThemedText';
import CaptureScreen from '../CaptureScreen';

jest.mock('../../../components/common/ThemedText', () => ({
  ThemedText: jest.fn(jest.requireActual('../../../components/common/ThemedText').ThemedText),
}));

const getButton = name => screen.getByRole('button', { name });
const selectTab = name => act(async () => fireEvent.press(screen.getByRole('tab', { name })));
const typeText = text =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Your note'), text));

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
  });
}

/** The phone is offline, so that submitted items stay in the outbox. */
async function renderCapture({ items = [], isGranted = true, ...options } = {}) {
  const services = await createServicesWithItems(...items);
  services.network.setOnline(false);
  services.permissions.checkPermission.mockResolvedValue(isGranted);
  services.permissions.requestPermission.mockResolvedValue(isGranted);
  return renderScreen(CaptureScreen, { services, ...options });
}

async function startDictation({ recorder }) {
  await pressButton('Record');
  await screen.findByText('Recording');
  await act(async () => recorder.emitAudio('speech', { durationMs: 5000 }));
}

async function addPages({ photos }, uris) {
  photos.pickPhotos.mockResolvedValue(uris.map(uri => ({ uri })));
  await selectTab('Photo');
  await pressButton('Choose from library');
  await screen.findByText(`Page ${uris.length}`);
}

async function submitCapture(navigationRef) {
  await pressButton('Submit');
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Drawer'));
}

describe('Dictate', () => {
  test('Submit during a recording stops it and queues it with the chosen type', async () => {
    const { navigationRef, services } = await renderCapture();
    await startDictation(services);
    fireEvent.press(screen.getByRole('radio', { name: 'Fee note' }));

    await submitCapture(navigationRef);

    expect(await readStoredItems(services)).toMatchObject([
      { status: 'queued', hintType: 'fee_note', isRecording: false, media: [{ durationMs: 5000 }] },
    ]);
  });

  test('metering re-renders only the waveform and timer', async () => {
    const { services } = await renderCapture();
    await startDictation(services);
    ThemedText.mockClear();

    await act(async () => services.recorder.emitAudio('speech', { durationMs: 3000 }));

    expect(ThemedText.mock.calls.map(([props]) => props.children)).toEqual(['0:08']);
  });

  test('switching tabs pauses the recording and keeps it', async () => {
    const { services } = await renderCapture();
    await startDictation(services);

    await selectTab('Type');
    await selectTab('Dictate');

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    expect(screen.getByText('0:05')).toBeOnTheScreen();
  });

  test('Listen back plays each segment in order', async () => {
    const media = ['first.aac', 'second.aac'].map(fileName => ({ fileName, durationMs: 1000 }));
    const { services } = await renderCapture({ items: [buildAudioItem({ media })] });
    const { calls } = services.player.startPlayback.mock;

    await pressButton('Listen back');
    await waitFor(() => expect(calls).toHaveLength(1));
    await act(async () => calls[0][1].onEnd());

    expect(calls.map(([uri]) => uri)).toEqual([
      'outbox/item-1/first.aac',
      'outbox/item-1/second.aac',
    ]);
  });

  test.each([
    ['Cancel', 1],
    ['Discard', 0],
  ])('answering the discard question with %s leaves %i item', async (answer, expectedCount) => {
    const { services } = await renderCapture({ items: [buildAudioItem()] });
    await pressButton('Discard recording');

    await pressButton(answer);

    expect(await readStoredItems(services)).toHaveLength(expectedCount);
  });
});

describe('permissions', () => {
  test('a refused microphone offers Open settings', async () => {
    const { services } = await renderCapture({ isGranted: false });

    await pressButton('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('the permission is checked again on return from the settings', async () => {
    const { services } = await renderCapture({ isGranted: false });
    await screen.findByText('Microphone access is off');
    act(() => focusManager.setFocused(false));
    services.permissions.checkPermission.mockResolvedValue(true);

    act(() => focusManager.setFocused(true));

    expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });

  test('a refused camera leaves the photo library available', async () => {
    const { services } = await renderCapture({ isGranted: false });
    await selectTab('Photo');

    await pressButton('Take photo');

    await screen.findByText('Camera access is off');
    await waitFor(() => expect(getButton('Choose from library')).toBeEnabled());
    expect(services.photos.takePhoto).not.toHaveBeenCalled();
  });
});

describe('Photo', () => {
  test('pages are submitted as reordered, without the removed one', async () => {
    const { navigationRef, services } = await renderCapture();
    await addPages(services, ['first', 'second', 'third']);

    await pressButton('Move page 3 up');
    await pressButton('Remove page 1');
    await submitCapture(navigationRef);

    const [{ id, media }] = await readStoredItems(services);
    const contents = media.map(page =>
      services.files.contents.get(`outbox/${id}/${page.fileName}`),
    );
    expect(contents).toEqual(['third', 'second']);
  });

  test('a sixth page cannot be added', async () => {
    const { services } = await renderCapture();

    await addPages(services, ['1', '2', '3', '4', '5']);

    expect(
      screen.queryAllByRole('button', { name: /Take photo|Choose from library/ }),
    ).toHaveLength(0);
  });
});

describe('Type', () => {
  test('a paste over the limit is reported and kept whole', async () => {
    const { services } = await renderCapture();
    await selectTab('Type');

    await typeText('a'.repeat(21_500));

    expect(screen.getByText(/1,500 characters over the limit of 20,000/)).toBeOnTheScreen();
    expect(getButton('Submit')).toBeDisabled();
    expect((await readStoredItems(services))[0].text).toHaveLength(21_500);
  });

  test('blank text cannot be submitted', async () => {
    await renderCapture();
    await selectTab('Type');

    await typeText(' \n');

    expect(getButton('Submit')).toBeDisabled();
  });

  test('submitting text keeps the recording in the other tab', async () => {
    const { navigationRef, services } = await renderCapture({ items: [buildAudioItem()] });
    await selectTab('Type');
    await typeText('Ring Orla');

    await submitCapture(navigationRef);

    expect(await readStoredItems(services)).toMatchObject([
      { kind: 'audio', status: 'editing' },
      { kind: 'text', status: 'queued' },
    ]);
  });

  test.each([
    [{}, 'Ring Orla'],
    [{ matterId: 'matter-1' }, 'Ring Orla'],
    [{ matterId: 'matter-2' }, ''],
    [{ appendToDraftId: 'draft-1' }, ''],
  ])(
    'with params %j, unsubmitted text for matter-1 opens as "%s"',
    async (params, expectedText) => {
      await renderCapture({ params, items: [buildTextItem({ matterId: 'matter-1' })] });

      await selectTab('Type');

      expect(screen.getByLabelText('Your note')).toHaveDisplayValue(expectedText);
    },
  );

  test('starting a new note keeps the earlier one', async () => {
    const { services } = await renderCapture({
      params: { outboxItemId: 'item-1' },
      items: [buildTextItem()],
    });

    await pressButton('Start a new one');
    await typeText('Email Declan');

    expect(await readStoredItems(services)).toMatchObject([
      { text: 'Ring Orla' },
      { text: 'Email Declan' },
    ]);
  });
});

test('Dictate more queues the capture for its draft', async () => {
  const { navigationRef, services } = await renderCapture({
    params: { appendToDraftId: 'draft-1' },
  });
  await startDictation(services);

  await submitCapture(navigationRef);

  expect(await readStoredItems(services)).toMatchObject([{ appendToDraftId: 'draft-1' }]);
});

test('an expired trial shows the subscribe prompt instead of the recorder', async () => {
  const workspace = buildWorkspace({ hasEntitlement: false, subscriptionStatus: 'expired' });

  await renderCapture({ workspace });

  expect(getButton('Subscribe')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace } from '../../../../dev/testing/accountFixtures';
import {
  getButton,
  pressButton,
  pressControl,
  selectTab,
} from '../../../../dev/testing/formActions';
import { buildAudioItem, readStoredItems } from '../../../../dev/testing/outboxFixtures';
import { renderCapture, submitCaptureForm } from '../../../../dev/testing/renderCapture';
import { ThemedText } from '../../../components/common/ThemedText';

jest.mock('../../../components/common/ThemedText', () => ({
  ThemedText: jest.fn(jest.requireActual('../../../components/common/ThemedText').ThemedText),
}));

async function startDictation({ recorder }) {
  await pressButton('Record');
  await screen.findByText('Recording');
  await act(async () => recorder.emitAudio('speech', { durationMs: 5000 }));
}

describe('Dictate', () => {
  test('Submit during a recording stops it and queues it with the chosen type', async () => {
    const { navigationRef, services } = await renderCapture();
    await startDictation(services);
    await pressControl('radio', 'Fee note');

    await submitCaptureForm(navigationRef);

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

  test('an option chosen on another tab does not change the recording', async () => {
    const { services } = await renderCapture();
    await startDictation(services);
    await selectTab('Type');

    await pressControl('radio', 'Fee note');

    expect(await readStoredItems(services)).toMatchObject([{ kind: 'audio', hintType: null }]);
  });

  test.each([
    ['Keep recording', 'ScreenUnderTest', true],
    ['Stop and leave', 'Drawer', false],
  ])('Back during a recording, answered with %s, ends on %s', async (answer, name, isRecording) => {
    const { navigationRef, services } = await renderCapture();
    await startDictation(services);
    await pressButton('Back');

    await pressButton(answer);

    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(await readStoredItems(services)).toMatchObject([{ isRecording }]);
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

test('Dictate more queues the capture for its draft', async () => {
  const { navigationRef, services } = await renderCapture({
    params: { appendToDraftId: 'draft-1' },
  });
  await startDictation(services);

  await submitCaptureForm(navigationRef);

  expect(await readStoredItems(services)).toMatchObject([{ appendToDraftId: 'draft-1' }]);
});

test('an expired trial shows the subscribe prompt instead of the recorder', async () => {
  const workspace = buildWorkspace({ hasEntitlement: false, subscriptionStatus: 'expired' });

  await renderCapture({ workspace });

  expect(getButton('Subscribe')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

test('the kind param selects the tab', async () => {
  await renderCapture({ params: { kind: 'text' } });

  expect(screen.getByRole('tab', { name: 'Type' })).toBeSelected();
});

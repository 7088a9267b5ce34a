import { act, screen, waitFor } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { pressButton, pressElement } from '../../../../dev/testing/formActions';
import {
  buildAudioItem,
  buildTextItem,
  createServicesWithItems,
} from '../../../../dev/testing/outboxFixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { OutboxList } from '../OutboxList';

const SUBMIT_ROUTE = 'POST /captures/item-1/submit';
const ROUTES = { [`POST ${WORKSPACE_PATH}/captures`]: {}, [SUBMIT_ROUTE]: {} };
const FAILED = { status: 'failed', failure: { code: 'trial_expired', message: 'Trial ended.' } };

async function renderList(items, { isOnline = true } = {}) {
  const services = await createServicesWithItems(...items);
  services.network.setOnline(isOnline);
  return renderScreen(OutboxList, { services, routes: ROUTES });
}

test('a waiting item uploads on reconnect', async () => {
  const { server, services } = await renderList([buildTextItem({ status: 'queued' })], {
    isOnline: false,
  });
  expect(screen.getByText('Waiting')).toBeOnTheScreen();

  act(() => services.network.setOnline(true));

  await waitFor(() => expect(services.files.contents.size).toBe(0));
  expect(server.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
});

test('an upload that starts on launch shows its progress', async () => {
  const services = await createServicesWithItems(buildAudioItem({ status: 'queued' }));
  services.fileTransfer.uploadFile = ({ onProgress }) => new Promise(() => onProgress(0.4));

  await renderScreen(OutboxList, { services, routes: ROUTES });

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});

test('a refused item shows the reason, and Retry uploads it', async () => {
  const { server, services } = await renderList([buildTextItem(FAILED)]);
  expect(screen.getByText('Trial ended.')).toBeOnTheScreen();

  await pressButton('Retry');

  await waitFor(() => expect(services.files.contents.size).toBe(0));
  expect(server.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
});

test('Share offers the files of a recording', async () => {
  const { services } = await renderList([buildAudioItem(FAILED)]);

  await pressButton('Share');

  await waitFor(() =>
    expect(services.sharing.shareFiles).toHaveBeenCalledWith([
      expect.objectContaining({ uri: 'outbox/item-1/segment.aac', contentType: 'audio/aac' }),
    ]),
  );
});

test('Discard deletes the files only after confirmation', async () => {
  const { services } = await renderList([buildAudioItem(FAILED)]);
  await pressButton('Discard');
  await screen.findByText('Discard this recording?');
  expect(services.files.contents.has('outbox/item-1/segment.aac')).toBe(true);

  await pressElement(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  await waitFor(() => expect(services.files.contents.size).toBe(0));
});

test('a recording that a crash cut off is offered, and Continue opens it', async () => {
  const { navigationRef } = await renderList([buildAudioItem({ isRecording: true })]);
  expect(screen.getByText('Recovered')).toBeOnTheScreen();

  await pressButton('Continue');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Capture',
    params: { outboxItemId: 'item-1' },
  });
});

test("another user's item is not shown", async () => {
  await renderList([buildTextItem(), buildTextItem({ id: 'item-2', userId: 'user-2' })]);

  expect(screen.getAllByText('Typed note')).toHaveLength(1);
});

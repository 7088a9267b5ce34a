import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, selectTab } from '../../../../dev/testing/formActions';
import {
  buildAudioItem,
  buildTextItem,
  readStoredItems,
} from '../../../../dev/testing/outboxFixtures';
import { renderCapture, submitCaptureForm } from '../../../../dev/testing/renderCapture';

test('a paste over the limit is reported and kept whole', async () => {
  const { services } = await renderCapture();
  await selectTab('Type');

  await fillField('Your note', 'a'.repeat(21_500));

  expect(screen.getByText(/1,500 characters over the limit of 20,000/)).toBeOnTheScreen();
  expect(getButton('Submit')).toBeDisabled();
  expect((await readStoredItems(services))[0].text).toHaveLength(21_500);
});

test('blank text cannot be submitted', async () => {
  await renderCapture();
  await selectTab('Type');

  await fillField('Your note', ' \n');

  expect(getButton('Submit')).toBeDisabled();
});

test('submitting text keeps the recording in the other tab', async () => {
  const { navigationRef, services } = await renderCapture({ items: [buildAudioItem()] });
  await selectTab('Type');
  await fillField('Your note', 'Ring Orla');

  await submitCaptureForm(navigationRef);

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
])('with params %j, unsubmitted text for matter-1 opens as "%s"', async (params, expectedText) => {
  await renderCapture({ params, items: [buildTextItem({ matterId: 'matter-1' })] });

  await selectTab('Type');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue(expectedText);
});

test('starting a new note keeps the earlier one', async () => {
  const { services } = await renderCapture({
    params: { outboxItemId: 'item-1' },
    items: [buildTextItem()],
  });

  await pressButton('Start a new one');
  await fillField('Your note', 'Email Declan');

  expect(await readStoredItems(services)).toMatchObject([
    { text: 'Ring Orla' },
    { text: 'Email Declan' },
  ]);
});

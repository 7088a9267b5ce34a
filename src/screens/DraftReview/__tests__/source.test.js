import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../dev/testing/formActions';
import { renderDraft } from '../../../../dev/testing/renderDraft';
import {
  buildBlock,
  buildFullDraft,
  buildSource,
  DRAFT_PATH,
} from '../../../../dev/testing/reviewFixtures';

const SOURCED_DRAFT = {
  blocks: [
    buildBlock('a', 'I met Mr Kehoe.', { sourceSpan: { start: 15, end: 33, sourceIndex: 0 } }),
  ],
};

test('one tap highlights the words of a paragraph and plays them', async () => {
  const { services } = await renderDraft(SOURCED_DRAFT);

  await pressButton('Show source of Paragraph 1');

  expect(await screen.findByTestId('highlight')).toHaveTextContent('I met mister Kehoe');
  await waitFor(() =>
    expect(services.player.startPlayback).toHaveBeenCalledWith(
      'https://media.example/0',
      expect.objectContaining({ startSeconds: 5 }),
    ),
  );
});

test('closing the excerpt stops the audio', async () => {
  const { services } = await renderDraft(SOURCED_DRAFT);
  await pressButton('Show source of Paragraph 1');
  await screen.findByRole('button', { name: 'Pause playback' });

  await pressButton('Close');

  expect(services.player.pausePlayback).toHaveBeenCalled();
});

test('one tap shows only the photographed page that holds the words', async () => {
  const source = buildSource({
    kind: 'photo',
    media: [0, 1].map(index => ({ index, url: `https://media.example/${index}` })),
    alignment: [
      { start: 0, end: 14, mediaIndex: 0 },
      { start: 15, end: 33, mediaIndex: 1 },
    ],
  });
  await renderDraft(SOURCED_DRAFT, { sources: [source] });

  await pressButton('Show source of Paragraph 1');

  expect(await screen.findByRole('button', { name: /Enlarge page/ })).toHaveTextContent('Page 2');
});

test('Copy puts the transcript on the clipboard', async () => {
  const { services } = await renderDraft();
  await pressButton('Source');

  await pressButton('Copy');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(buildSource().transcript);
});

test('a corrected transcript regenerates the draft and offers the name', async () => {
  const route = `POST ${DRAFT_PATH}/regenerate`;
  const text = 'letter to orla I met mister Keogh';
  const { server } = await renderDraft({}, { routes: { [route]: buildFullDraft({ version: 2 }) } });
  await pressButton('Source');
  await pressButton('Correct misheard text');

  await fillField('Corrected text', text);
  await pressButton('Regenerate from this text');

  expect(await screen.findByText('Remember “Keogh”?')).toBeOnTheScreen();
  expect(server.getRequests(route)[0].body.correctedTexts).toEqual([{ sourceIndex: 0, text }]);
});

test('a correction in progress survives collapsing Source', async () => {
  await renderDraft();
  await pressButton('Source');
  await pressButton('Correct misheard text');
  await fillField('Corrected text', 'Keogh');

  await pressButton('Source');
  await pressButton('Source');

  expect(screen.getByLabelText('Corrected text')).toHaveDisplayValue('Keogh');
});

test.each([
  ['Keep editing', 1],
  ['Discard', 0],
])('Cancel and then %s leaves %i typed correction', async (answer, expectedCount) => {
  await renderDraft();
  await pressButton('Source');
  await pressButton('Correct misheard text');
  await fillField('Corrected text', 'Keogh');

  await pressButton('Cancel');
  await pressButton(answer);

  expect(screen.queryAllByDisplayValue('Keogh')).toHaveLength(expectedCount);
});

test('a correction in progress survives the retry of a failed draft', async () => {
  const routes = { [`POST ${DRAFT_PATH}/regenerate`]: buildFullDraft({ version: 2 }) };
  const { server } = await renderDraft({ status: 'failed', title: '' }, { routes });
  await pressButton('Correct misheard text');
  await fillField('Corrected text', 'Keogh');
  server.routes[`GET ${DRAFT_PATH}`] = buildFullDraft({ version: 2 });

  await pressButton('Retry');

  await screen.findByLabelText('Subject');
  expect(screen.getByLabelText('Corrected text')).toHaveDisplayValue('Keogh');
});

test('leaving the draft releases the loaded audio', async () => {
  const { services } = await renderDraft(SOURCED_DRAFT);
  await pressButton('Show source of Paragraph 1');
  await pressButton('Pause playback');
  services.player.stopPlayback.mockClear();

  await pressButton('Back');

  expect(services.player.stopPlayback).toHaveBeenCalled();
});

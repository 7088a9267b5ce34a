import { screen } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { buildDispatch } from '../../../../dev/testing/dispatchFixtures';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { SentCopies } from '../SentCopies';

const DISPATCHES_PATH = `${WORKSPACE_PATH}/drafts/draft-1/dispatches`;
const REFUSED_DISPATCH = buildDispatch({
  status: 'failed',
  canRetry: true,
  lastError: 'The mail server refused orla@keane.example.',
});

const SentCopiesScreen = () => <SentCopies draft={{ id: 'draft-1' }} />;

/** Retry succeeds, and a decision is recorded. */
function renderSentCopies(initialDispatch, options) {
  let dispatch = initialDispatch;
  function updateDispatch(overrides) {
    dispatch = buildDispatch(overrides);
    return dispatch;
  }
  const routes = {
    [`GET ${DISPATCHES_PATH}`]: () => ({ items: [dispatch] }),
    [`GET ${DISPATCHES_PATH}/dispatch-1/message`]: { text: 'It is listed for Monday.' },
    [`POST ${DISPATCHES_PATH}/dispatch-1/retry`]: () => updateDispatch(),
    [`POST ${DISPATCHES_PATH}/dispatch-1/resolve`]: ({ body }) =>
      updateDispatch({ status: body.wasSent ? 'sent' : 'failed' }),
  };
  return renderScreen(SentCopiesScreen, { routes, ...options });
}

test('a refusal names the address and can be retried', async () => {
  await renderSentCopies(REFUSED_DISPATCH);
  await screen.findByText(REFUSED_DISPATCH.lastError);

  await pressButton('Retry');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('a partly refused email is not shown as simply sent', async () => {
  await renderSentCopies({ ...REFUSED_DISPATCH, status: 'sent' });

  expect(await screen.findByText('Sent to some recipients')).toBeOnTheScreen();
});

test.each([
  ['It arrived', 'Sent'],
  ['It did not arrive', 'Not sent'],
])('answering "%s" to an unconfirmed email shows "%s"', async (answer, expectedOutcome) => {
  await renderSentCopies(buildDispatch({ status: 'unconfirmed' }));

  await pressButton(answer);

  expect(await screen.findByText(expectedOutcome)).toBeOnTheScreen();
});

test.each([REFUSED_DISPATCH, buildDispatch({ status: 'unconfirmed' })])(
  'a viewer can only open the copy of a $status dispatch',
  async dispatch => {
    await renderSentCopies(dispatch, { workspace: buildWorkspace({ role: 'viewer' }) });

    await screen.findByRole('button', { name: 'Open the PDF' });
    expect(screen.getAllByRole('button')).toHaveLength(1);
  },
);

test('a sent PDF opens from its stored copy', async () => {
  const { navigationRef } = await renderSentCopies(buildDispatch());

  await pressButton('Open the PDF');

  expect(navigationRef.getCurrentRoute().params.path).toBe(
    'drafts/draft-1/dispatches/dispatch-1/file',
  );
});

test('a sent email opens as text', async () => {
  await renderSentCopies(buildDispatch({ channel: 'email' }));

  await pressButton('Read the email');

  expect(await screen.findByText('It is listed for Monday.')).toBeOnTheScreen();
});

describe.each([
  ['clerk', 1],
  ['viewer', 0],
])('a %s has %i control', (role, expectedCount) => {
  const workspace = buildWorkspace({ role });

  test('that shares a sent Word file', async () => {
    await renderSentCopies(buildDispatch({ channel: 'docx' }), { workspace });

    await screen.findByText('Sent');
    expect(screen.queryAllByText('Open the Word file').length).toBe(expectedCount);
  });

  test('that shares a sent email', async () => {
    await renderSentCopies(buildDispatch({ channel: 'email' }), { workspace });

    await pressButton('Read the email');

    await screen.findByText('It is listed for Monday.');
    expect(screen.queryAllByText('Save the original').length).toBe(expectedCount);
  });
});

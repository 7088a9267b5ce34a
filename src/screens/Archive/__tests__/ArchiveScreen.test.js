import { screen } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import {
  buildAction,
  buildDraftSummary,
  buildPage,
} from '../../../../dev/testing/draftListFixtures';
import { fillField, pressElement, pressText, setSwitch } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import ArchiveScreen from '../ArchiveScreen';

const DRAFT_PATH = `${WORKSPACE_PATH}/drafts/draft-1`;
const DRAFT = buildDraftSummary({ status: 'archived', version: 2, openActions: [] });
const ISSUED_FEE_NOTE = {
  id: 'fee-note-1',
  number: 'FN-0007',
  currency: 'EUR',
  balance: '1230.00',
};
const SIBLING = buildDraftSummary({
  id: 'draft-2',
  issuedFeeNote: ISSUED_FEE_NOTE,
  openActions: [],
});

function renderArchive({ role, draft = DRAFT, siblings = [] } = {}) {
  const routes = {
    [`GET ${WORKSPACE_PATH}/drafts`]: buildPage(DRAFT),
    [`GET ${DRAFT_PATH}/deletion-preview`]: { draft, siblings },
    [`POST ${DRAFT_PATH}/restore`]: {},
    [`DELETE ${DRAFT_PATH}`]: {},
  };
  return renderScreen(ArchiveScreen, { routes, workspace: buildWorkspace({ role }) });
}

async function openDeletionDialog(preview, confirmation = '') {
  const { server } = await renderArchive(preview);
  await pressText('Delete permanently');
  await fillField('Type DELETE to confirm', confirmation);
  return server;
}

const getConfirmButton = () => screen.getAllByRole('button', { name: /permanently$/ }).at(-1);

test('Restore sends the version on screen', async () => {
  const { server } = await renderArchive();

  await pressText('Restore');

  await screen.findByText('Restored');
  expect(server.getRequests(`POST ${DRAFT_PATH}/restore`)[0].body).toEqual({ version: 2 });
});

test.each([
  ['clerk', ['Restore']],
  ['viewer', []],
])('a %s is offered %j', async (role, expectedLabels) => {
  await renderArchive({ role });

  await screen.findByText(DRAFT.excerpt);
  const labels = screen.queryAllByText(/^(Restore|Delete)/).map(label => label.props.children);
  expect(labels).toEqual(expectedLabels);
});

test.each(['', 'DELET', 'delete'])('typing %j does not allow deletion', async confirmation => {
  await openDeletionDialog({}, confirmation);

  expect(getConfirmButton()).toBeDisabled();
});

test('typing DELETE deletes the draft and, by default, not its siblings', async () => {
  const server = await openDeletionDialog({ siblings: [SIBLING] }, 'DELETE ');

  await pressElement(getConfirmButton());

  await screen.findByText('Deleted permanently');
  expect(server.getRequests(`DELETE ${DRAFT_PATH}`)[0].query).toEqual({
    confirmation: 'DELETE',
    includeSiblings: 'false',
  });
});

test('the dialog lists the open actions that would go', async () => {
  await openDeletionDialog({ draft: { ...DRAFT, openActions: [buildAction()] } });

  expect(screen.getByText('• Draft replies')).toBeOnTheScreen();
});

test('an issued fee note warns of its balance and of record keeping', async () => {
  await openDeletionDialog({ draft: { ...DRAFT, issuedFeeNote: ISSUED_FEE_NOTE } });

  expect(screen.getByText(/€1,230.00 is still unpaid.*six years/)).toBeOnTheScreen();
});

test('including the siblings adds their warnings', async () => {
  await openDeletionDialog({ siblings: [SIBLING] });

  await setSwitch('Delete them all', true);

  expect(screen.getByText('Fee note FN-0007 has been issued')).toBeOnTheScreen();
  expect(getConfirmButton()).toHaveAccessibleName('Delete 2 drafts permanently');
});

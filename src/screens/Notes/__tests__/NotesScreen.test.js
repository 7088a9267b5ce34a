import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import {
  buildAction,
  buildDraftSummary,
  buildPage,
  getDateFromToday,
} from '../../../../dev/testing/draftListFixtures';
import {
  fillField,
  pressButton,
  pressControl,
  pressText,
} from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import NotesScreen from '../NotesScreen';

const LIST_ROUTE = `GET ${WORKSPACE_PATH}/actions`;
const CREATE_ROUTE = `POST ${WORKSPACE_PATH}/actions`;
const UPDATE_ROUTE = `PATCH ${WORKSPACE_PATH}/actions/action-1`;
const ARCHIVE_ROUTE = `POST ${WORKSPACE_PATH}/drafts/draft-1/archive`;
const UNAVAILABLE = createErrorResponse(503, { code: 'unavailable', message: 'Try again soon.' });
const OTHER_MATTER = {
  id: 'matter-2',
  title: 'Re Walsh',
  clientName: 'Tom Walsh',
  reference: '',
  status: 'open',
};

function renderNotes({ actions = [buildAction()], ...options } = {}) {
  const routes = {
    [LIST_ROUTE]: ({ query }) => (query.matterId ? buildPage() : buildPage(...actions)),
    [CREATE_ROUTE]: ({ body }) => buildAction(body),
    [UPDATE_ROUTE]: ({ body }) => buildAction(body),
    [`GET ${WORKSPACE_PATH}/drafts`]: buildPage(buildDraftSummary({ version: 3 })),
    [ARCHIVE_ROUTE]: {},
    [`GET ${WORKSPACE_PATH}/matters/changes`]: {
      items: [OTHER_MATTER],
      cursor: 'c',
      hasMore: false,
    },
  };
  return renderScreen(NotesScreen, { routes, ...options });
}

async function startNewAction(text) {
  await pressButton('Add action');
  await fillField('What needs doing', text);
}

test('actions are grouped by how soon they are due', async () => {
  const dueDates = [...[-3, -1, 0, 6, 7].map(getDateFromToday), null];

  await renderNotes({ actions: dueDates.map((dueDate, id) => buildAction({ id, dueDate })) });

  await screen.findByText('No date');
  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
  expect(headings.slice(1)).toEqual(['Overdue', 'Today', 'This week', 'Later', 'No date']);
});

test('choosing a matter filters the actions', async () => {
  const { server } = await renderNotes();

  await pressButton('All matters');
  await pressText('Re Walsh');

  await screen.findByText('Nothing to do');
  expect(server.getRequests(LIST_ROUTE).at(-1).query.matterId).toBe('matter-2');
});

test('the checkbox completes an action', async () => {
  const { server } = await renderNotes();

  await pressControl('checkbox');

  await screen.findByText('Marked as done');
  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ done: true });
});

test('an action stays open when completing it fails', async () => {
  const { server } = await renderNotes();
  server.routes[UPDATE_ROUTE] = UNAVAILABLE;

  await pressControl('checkbox');

  await screen.findByText('Try again soon.');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a new action is saved with its date and the filtered matter', async () => {
  const { server } = await renderNotes({ params: { matter: OTHER_MATTER } });

  await startNewAction('Ring Orla');
  await pressButton(/^Due date/);
  fireEvent(screen.getByTestId('date-picker'), 'select', new Date(2027, 1, 1));
  await pressButton('Save');

  await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1));
  expect(server.getRequests(CREATE_ROUTE)[0].body).toEqual({
    text: 'Ring Orla',
    dueDate: '2027-02-01',
    id: expect.any(String),
    matterId: 'matter-2',
  });
});

test('an edit sends only the field that changed', async () => {
  const { server } = await renderNotes({ actions: [buildAction({ dueDate: '2027-02-01' })] });

  await pressText('Draft replies');
  await pressButton('Clear Due date');
  await pressButton('Save');

  await waitFor(() => expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ dueDate: null }));
});

test('typed text stays when saving fails', async () => {
  const { server } = await renderNotes();
  server.routes[CREATE_ROUTE] = UNAVAILABLE;

  await startNewAction('Ring Orla');
  await pressButton('Save');

  await screen.findByText('Try again soon.');
  expect(screen.getByLabelText('What needs doing')).toHaveDisplayValue('Ring Orla');
});

test('closing the form asks before discarding typed text', async () => {
  await renderNotes();

  await startNewAction('Ring Orla');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('clearing a note archives the version on screen', async () => {
  const { server } = await renderNotes({ params: { tab: 'notes' } });

  await pressText('Clear note');

  await screen.findByText('Moved to the Archive');
  expect(server.getRequests(ARCHIVE_ROUTE)[0].body).toEqual({ version: 3 });
});

test.each([
  ['actions', 'Draft replies'],
  ['notes', 'The motion was adjourned.'],
])('a viewer cannot change %s', async (tab, text) => {
  await renderNotes({ params: { tab }, workspace: buildWorkspace({ role: 'viewer' }) });

  await screen.findByText(text);
  expect(screen.queryByRole('button', { name: /Add action|Clear note/ })).toBeNull();
});

test('an action that is no longer in its draft can be deleted', async () => {
  const deleteRoute = `DELETE ${WORKSPACE_PATH}/actions/action-1`;
  const { server } = await renderNotes({
    actions: [buildAction({ draftId: 'draft-1', blockId: null })],
  });
  server.routes[deleteRoute] = {};

  await pressText('Draft replies');
  await pressButton('Delete action');
  await pressButton('Delete');

  await waitFor(() => expect(server.getRequests(deleteRoute)).toHaveLength(1));
});

test('an action that is a line of its draft offers no Delete', async () => {
  await renderNotes({ actions: [buildAction({ draftId: 'draft-1', blockId: 'block-1' })] });

  await pressText('Draft replies');

  await screen.findByRole('button', { name: 'Save' });
  expect(screen.queryByRole('button', { name: 'Delete action' })).toBeNull();
});

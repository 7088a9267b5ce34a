import { screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import {
  buildAction,
  buildDraftSummary,
  getDateFromToday,
} from '../../../../dev/testing/draftListFixtures';
import { pressButton, pressText } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import PracticeHomeScreen from '../PracticeHomeScreen';

const ACTIONS_ROUTE = `GET ${WORKSPACE_PATH}/actions`;
const REGENERATE_ROUTE = `POST ${WORKSPACE_PATH}/drafts/draft-1/regenerate`;
const FAILED_DRAFT = buildDraftSummary({ status: 'failed', lastError: 'No speech was heard.' });

const buildDueAction = (dayCount, overrides) =>
  buildAction({ id: `action${dayCount}`, dueDate: getDateFromToday(dayCount), ...overrides });

const listHeadings = () => screen.getAllByRole('heading').map(heading => heading.props.children);

async function renderHome({ drafts = [], actions = [], workspace } = {}) {
  const routes = {
    [`GET ${WORKSPACE_PATH}/drafts`]: ({ query }) => {
      const items = drafts.filter(draft => draft.status === query.status);
      return { items: items.slice(0, query.limit), nextCursor: items[query.limit]?.id ?? null };
    },
    [ACTIONS_ROUTE]: ({ query: { dueFrom = '', dueBefore, limit } }) => ({
      items: actions
        .filter(({ dueDate }) => dueDate >= dueFrom && dueDate < dueBefore)
        .slice(0, limit),
    }),
    [REGENERATE_ROUTE]: {},
  };
  const result = await renderScreen(PracticeHomeScreen, { routes, workspace });
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  return result;
}

test('a new practice is told to tap Dictate', async () => {
  await renderHome();

  expect(screen.getByText('No drafts yet — tap Dictate.')).toBeVisible();
});

test.each([
  ['Dictate', 'audio'],
  ['Photo', 'photo'],
  ['Type', 'text'],
])('%s opens Capture on its tab', async (buttonName, kind) => {
  const { navigationRef } = await renderHome();

  await pressButton(buttonName);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Capture', params: { kind } });
});

test('due actions come before the drafts', async () => {
  await renderHome({ drafts: [buildDraftSummary()], actions: [buildDueAction(0)] });

  expect(listHeadings()).toEqual(['Home', 'Due this week', 'Ready for review']);
});

test('Dictate does not open Capture after the trial has expired', async () => {
  const workspace = buildWorkspace({ subscriptionStatus: 'expired', hasEntitlement: false });
  const { navigationRef } = await renderHome({ workspace });

  await pressButton('Dictate');

  expect(navigationRef.getCurrentRoute().name).toBe('ScreenUnderTest');
});

test('only a status that has drafts gets a heading', async () => {
  await renderHome({
    drafts: ['sent', 'ready'].map(status => buildDraftSummary({ id: status, status })),
  });

  expect(listHeadings()).toEqual(['Home', 'Ready for review', 'Sent']);
});

test('a processing draft shows its progress', async () => {
  await renderHome({ drafts: [buildDraftSummary({ status: 'processing', progressPct: 40 })] });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('Retry regenerates a failed draft', async () => {
  const { server } = await renderHome({ drafts: [FAILED_DRAFT] });

  await pressButton('Retry');

  await waitFor(() => expect(server.getRequests(REGENERATE_ROUTE)[0].body).toEqual({ version: 1 }));
});

test('See all opens the drafts of that status', async () => {
  const drafts = ['a', 'b', 'c', 'd'].map(id => buildDraftSummary({ id, status: 'sent' }));
  const { navigationRef } = await renderHome({ drafts });

  await pressButton('See all');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Drafts',
    params: { status: 'sent' },
  });
});

test('overdue actions leave room for those of the next seven days', async () => {
  const actions = [-3, -2, -1, 0, 6, 7].map(day => buildDueAction(day, { text: `Day ${day}` }));

  await renderHome({ actions });

  expect(screen.getAllByText(/^Day /).map(text => text.props.children)).toEqual([
    'Day -3',
    'Day -2',
    'Day -1',
    'Day 0',
    'Day 6',
  ]);
});

test('a viewer gets no control that changes anything', async () => {
  const workspace = buildWorkspace({ role: 'viewer' });

  await renderHome({ drafts: [FAILED_DRAFT], actions: [buildDueAction(0)], workspace });

  expect(screen.queryByRole('button', { name: /Dictate|Retry|Draft replies/ })).toBeNull();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a new owner is led to the fee settings', async () => {
  const { navigationRef } = await renderHome();

  await pressText('Set your rate and VAT number');

  expect(navigationRef.getCurrentRoute().params).toEqual({ screen: 'FeeSettings' });
});

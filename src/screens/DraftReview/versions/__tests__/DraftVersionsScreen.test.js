import { screen } from '@testing-library/react-native';
import { buildWorkspace } from '../../../../../dev/testing/accountFixtures';
import { pressButton, pressText } from '../../../../../dev/testing/formActions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import {
  buildBlock,
  buildDraftRoutes,
  buildFullDraft,
  DRAFT_PATH,
} from '../../../../../dev/testing/reviewFixtures';
import DraftVersionsScreen from '../DraftVersionsScreen';

const RESTORE_ROUTE = `POST ${DRAFT_PATH}/versions/first/restore`;
const FIRST_VERSION = {
  id: 'first',
  version: 1,
  reason: 'drafted',
  type: 'letter',
  createdAt: '2027-01-08T10:30:00Z',
};

async function openFirstVersion(role) {
  const result = await renderScreen(DraftVersionsScreen, {
    params: { draftId: 'draft-1' },
    workspace: buildWorkspace({ role }),
    routes: {
      ...buildDraftRoutes(buildFullDraft({ version: 2 })),
      [`GET ${DRAFT_PATH}/versions`]: {
        items: [{ ...FIRST_VERSION, id: 'second', version: 2, reason: 'edited' }, FIRST_VERSION],
      },
      [`GET ${DRAFT_PATH}/versions/first`]: {
        ...FIRST_VERSION,
        content: buildFullDraft({ blocks: [buildBlock('a', 'The original wording.')] }),
      },
      [RESTORE_ROUTE]: buildFullDraft({ version: 3 }),
    },
  });
  await pressText('Version 1 · First draft');
  await screen.findByText('The original wording.');
  return result;
}

test('an earlier version is restored on top of the current one', async () => {
  const { server } = await openFirstVersion('clerk');

  await pressButton('Restore this version');

  await screen.findByText('Version restored');
  expect(server.getRequests(RESTORE_ROUTE)).toMatchObject([{ body: { version: 2 } }]);
});

test('a viewer reads a version but cannot restore it', async () => {
  await openFirstVersion('viewer');

  expect(screen.queryByRole('button', { name: 'Restore this version' })).toBeNull();
});

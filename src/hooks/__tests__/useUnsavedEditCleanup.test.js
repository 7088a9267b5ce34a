import { waitFor } from '@testing-library/react-native';
import { WORKSPACE_PATH } from '../../../dev/testing/accountFixtures';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../dev/testing/stubServer';
import { openUnsavedEdits } from '../../services/unsavedEdits';
import { useUnsavedEditCleanup } from '../useUnsavedEditCleanup';

const NOT_FOUND = createErrorResponse(404, { code: 'not_found' });

function Cleanup() {
  useUnsavedEditCleanup();
  return null;
}

test.each([
  ['a draft that exists are kept', {}, {}, 'edits'],
  ['a draft that cannot be fetched are kept', {}, createErrorResponse(503, {}), 'edits'],
  ['a deleted draft are deleted', {}, NOT_FOUND, null],
  ['a deleted draft are deleted for a colleague too', { userId: 'user-2' }, NOT_FOUND, null],
  [
    'a draft in the workspace of another user are kept',
    { userId: 'user-2', workspaceId: 'workspace-2' },
    NOT_FOUND,
    'edits',
  ],
])('edits to %s', async (_name, ids, response, expectedEdits) => {
  const services = createFakeServices();
  const openStorage = overrides =>
    openUnsavedEdits(services.keyValueStore, {
      userId: 'user-1',
      workspaceId: 'workspace-1',
      ...overrides,
    });
  const storage = openStorage({ draftId: 'draft-1', ...ids });
  // Keys are checked in order, so the deletion of this last one marks the end of the run.
  const sentinelStorage = openStorage({ draftId: 'deleted' });
  await storage.writeEdits('edits');
  await sentinelStorage.writeEdits('edits');

  await renderScreen(Cleanup, {
    services,
    routes: { [`GET ${WORKSPACE_PATH}/drafts/draft-1`]: response },
  });
  await waitFor(async () => expect(await sentinelStorage.readEdits()).toBeNull());

  expect(await storage.readEdits()).toBe(expectedEdits);
});

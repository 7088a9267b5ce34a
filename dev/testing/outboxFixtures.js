import { getItemPath, readManifests, writeManifest } from '../../src/services/outbox/itemFiles';
import { createFakeServices } from './createFakeServices';

export const buildTextItem = overrides => ({
  id: 'item-1',
  userId: 'user-1',
  workspaceId: 'workspace-1',
  kind: 'text',
  status: 'editing',
  capturedAt: '2027-01-08T10:00:00.000Z',
  text: 'Ring Orla',
  media: [],
  hintType: null,
  matterId: null,
  appendToDraftId: null,
  ...overrides,
});

export const buildAudioItem = overrides =>
  buildTextItem({
    kind: 'audio',
    text: undefined,
    media: [{ fileName: 'segment.aac', contentType: 'audio/aac', durationMs: 42_000 }],
    ...overrides,
  });

/** Create fake services whose outbox already holds `items`. */
export async function createServicesWithItems(...items) {
  const services = createFakeServices();
  for (const item of items) {
    await writeManifest(services.files, { item, revision: 0 });
    for (const { fileName } of item.media) {
      await services.files.writeText(getItemPath(item.id, fileName), 'media');
    }
  }
  return services;
}

export const readStoredItems = async ({ files }) =>
  (await readManifests(files)).map(manifest => manifest.item);

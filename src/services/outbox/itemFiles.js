// The on-disk format of the outbox, which docs/capture.md describes.
import { rebuildItem } from './rebuildItem';

const FORMAT_VERSION = 1;
const OUTBOX_DIRECTORY = 'outbox';
const DELETED_SUFFIX = '.deleted';
// Revisions alternate between two files, so an interrupted write leaves the previous one intact.
const MANIFEST_NAMES = ['manifest-0.json', 'manifest-1.json'];
// Writes are not flushed, so a power loss can damage both. This copy of revision 0 is written once.
const INITIAL_MANIFEST_NAME = 'initial.json';

/**
 * @typedef {object} OutboxItem
 * @property {string} id Also the capture's id on the server, which makes each request idempotent.
 * @property {string} userId
 * @property {string} workspaceId
 * @property {'audio' | 'photo' | 'text'} kind
 * @property {'editing' | 'queued' | 'failed'} status
 * @property {string} capturedAt
 * @property {{ fileName: string, contentType: string, durationMs?: number }[]} media
 * @property {string} [text]
 * @property {string | null} [hintType]
 * @property {string | null} [matterId]
 * @property {string | null} [appendToDraftId]
 * @property {boolean} [isRecording] Still true on launch if the app was killed while recording.
 * @property {{ code: string, message?: string } | null} [failure]
 */

const getItemDirectory = itemId => `${OUTBOX_DIRECTORY}/${itemId}`;

export const getItemPath = (itemId, fileName) => `${getItemDirectory(itemId)}/${fileName}`;

export async function writeManifest(files, { item, revision }) {
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, revision, item });
  await files.makeDirectory(getItemDirectory(item.id));
  if (revision === 0 && item.kind !== 'text') {
    await files.writeText(getItemPath(item.id, INITIAL_MANIFEST_NAME), text);
  }
  await files.writeText(
    getItemPath(item.id, MANIFEST_NAMES[revision % MANIFEST_NAMES.length]),
    text,
  );
}

async function readNewestManifest(files, itemId, names) {
  const results = await Promise.allSettled(
    names.map(name => files.readText(getItemPath(itemId, name)).then(JSON.parse)),
  );
  return results
    .flatMap(result => result.value ?? [])
    .sort((first, second) => second.revision - first.revision)[0];
}

async function rebuildManifest(files, itemId) {
  const manifest = await readNewestManifest(files, itemId, [INITIAL_MANIFEST_NAME]);
  if (manifest?.formatVersion !== FORMAT_VERSION) {
    return null;
  }
  const entries = await files.listDirectory(getItemDirectory(itemId));
  return { ...manifest, item: rebuildItem(manifest.item, entries) };
}

/** Return the newest complete manifest, or null. An unreadable item's files are left untouched. */
async function readManifest(files, itemId) {
  const manifest =
    (await readNewestManifest(files, itemId, MANIFEST_NAMES)) ??
    (await rebuildManifest(files, itemId));
  return manifest?.formatVersion === FORMAT_VERSION ? manifest : null;
}

/** Read each item's `{ item, revision }`, and finish any deletion that was interrupted. */
export async function readManifests(files) {
  await files.makeDirectory(OUTBOX_DIRECTORY);
  const names = (await files.listDirectory(OUTBOX_DIRECTORY)).map(entry => entry.name);
  const deletedNames = names.filter(name => name.endsWith(DELETED_SUFFIX));
  await Promise.allSettled(deletedNames.map(name => files.deletePath(getItemDirectory(name))));

  const itemIds = names.filter(name => !deletedNames.includes(name));
  const manifests = await Promise.all(itemIds.map(itemId => readManifest(files, itemId)));
  return manifests.filter(Boolean);
}

/** Return the entries of `item.media` whose file exists and is not empty. */
export async function findStoredMedia(files, item) {
  const entries = await files.listDirectory(getItemDirectory(item.id));
  return item.media.filter(({ fileName }) =>
    entries.some(entry => entry.name === fileName && entry.size > 0),
  );
}

export async function readByteCount(files, itemId, fileName) {
  const entries = await files.listDirectory(getItemDirectory(itemId));
  return entries.find(entry => entry.name === fileName)?.size ?? 0;
}

/** The rename is atomic, so an interrupted deletion never leaves part of an item behind. */
export async function deleteItemDirectory(files, itemId) {
  const directory = getItemDirectory(itemId);
  await files.renameDirectory(directory, directory + DELETED_SUFFIX);
  await files.deletePath(directory + DELETED_SUFFIX);
}

import { createTaskQueue } from '../../utils/createTaskQueue';
import { ObservableValue } from '../../utils/ObservableValue';
import { hasContent } from './itemContent';
import { deleteItemDirectory, findStoredMedia, readManifests, writeManifest } from './itemFiles';

/** Every capture on this phone that the server does not hold yet, in memory and in files. */
export class OutboxStore {
  /** Holds the OutboxItems of all users, oldest first. */
  items = new ObservableValue([]);
  #manifestsById = new Map();
  #enqueueTask = createTaskQueue();
  #files;

  /** @param {import('../contracts').Files} files */
  constructor(files) {
    this.#files = files;
  }

  async loadItems() {
    const manifests = await readManifests(this.#files);
    this.#manifestsById = new Map(manifests.map(manifest => [manifest.item.id, manifest]));
    this.#setItems(manifests.map(manifest => manifest.item));
    const editableItems = this.items.getValue().filter(item => item.status === 'editing');
    await Promise.allSettled(editableItems.map(item => this.pruneItem(item.id)));
  }

  getItem(itemId) {
    return this.items.getValue().find(item => item.id === itemId);
  }

  /** Apply the change in memory at once. If the write fails, the next write includes the change. */
  saveItem(item) {
    this.#setItem(item);
    return this.#enqueueTask(() => this.#writeItem(this.getItem(item.id)));
  }

  /** Does nothing if the item has been deleted. */
  async updateItem(itemId, changes) {
    const item = this.getItem(itemId);
    if (item) {
      await this.saveItem({ ...item, ...changes });
    }
  }

  /** Write `changes` for recovery after a crash, without applying them in memory. */
  writeCheckpoint(itemId, changes) {
    return this.#enqueueTask(() => this.#writeItem({ ...this.getItem(itemId), ...changes }));
  }

  /**
   * Queue an item for upload. The write comes first: an item that the server holds must never
   * become editable again after a restart, because the server would ignore the additions.
   */
  queueItem(itemId) {
    return this.#enqueueTask(async () => {
      const item = { ...this.getItem(itemId), status: 'queued' };
      await this.#writeItem(item);
      this.#setItem(item);
    });
  }

  /** Drop the media that were never written, and the whole item if it is then empty. */
  async pruneItem(itemId) {
    const item = this.getItem(itemId);
    const media = await findStoredMedia(this.#files, item);
    if (!hasContent({ ...item, media })) {
      await this.deleteItem(itemId);
    } else if (media.length < item.media.length) {
      await this.updateItem(itemId, { media });
    }
  }

  deleteItem(itemId) {
    this.#setItems(this.#getOtherItems(itemId));
    return this.#enqueueTask(async () => {
      if (this.#manifestsById.has(itemId)) {
        await deleteItemDirectory(this.#files, itemId);
        this.#manifestsById.delete(itemId);
      }
    });
  }

  async deleteUserItems(userId) {
    const userItems = this.items.getValue().filter(item => item.userId === userId);
    await Promise.all(userItems.map(item => this.deleteItem(item.id)));
  }

  async #writeItem(item) {
    const previous = this.#manifestsById.get(item?.id);
    // Keystrokes queue several writes of one item, and the first already stores the latest text.
    if (item && item !== previous?.item) {
      const manifest = { item, revision: previous ? previous.revision + 1 : 0 };
      await writeManifest(this.#files, manifest);
      this.#manifestsById.set(item.id, manifest);
    }
  }

  #getOtherItems(itemId) {
    return this.items.getValue().filter(item => item.id !== itemId);
  }

  #setItem(item) {
    this.#setItems([...this.#getOtherItems(item.id), item]);
  }

  #setItems(items) {
    items.sort((first, second) => Date.parse(first.capturedAt) - Date.parse(second.capturedAt));
    this.items.setValue(items);
  }
}

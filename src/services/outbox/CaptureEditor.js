import { getItemPath } from './itemFiles';

/** Edits one capture until it is submitted. Its outbox item exists only while it has content. */
export class CaptureEditor {
  #emptyItem;
  #submission = null;
  #services;

  /** `fields` holds the id, owner, kind and options of the item, which may already exist. */
  constructor(services, store, fields) {
    this.#services = services;
    this.#emptyItem = { status: 'editing', media: [], ...fields };
    this.store = store;
    this.itemId = fields.id;
  }

  getItem = () => this.store.getItem(this.itemId) ?? this.#emptyItem;

  saveChanges(changes) {
    const capturedAt = new Date().toISOString();
    return this.store.saveItem({ capturedAt, ...this.getItem(), ...changes });
  }

  /** `options` is `{ hintType, matterId }`. */
  saveOptions(options) {
    this.#emptyItem = { ...this.#emptyItem, ...options };
    return this.store.updateItem(this.itemId, options);
  }

  async saveText(text) {
    // The keyboard can report one more change while the screen closes after Submit.
    if (this.#submission) {
      return;
    }
    // "Today" in a note means the day on which it was last typed.
    const capturedAt = new Date().toISOString();
    await (text ? this.saveChanges({ text, capturedAt }) : this.discardItem());
  }

  async addPages(photos) {
    for (const { uri } of photos) {
      const page = { fileName: `${this.#services.generateUuid()}.jpg`, contentType: 'image/jpeg' };
      // The first write creates the directory that the photo moves into.
      await this.saveChanges({});
      await this.#services.files.importFile(uri, getItemPath(this.itemId, page.fileName));
      await this.saveChanges({ media: [...this.getItem().media, page] });
    }
  }

  movePage(index, newIndex) {
    const media = [...this.getItem().media];
    media.splice(newIndex, 0, ...media.splice(index, 1));
    return this.saveChanges({ media });
  }

  async removePage({ fileName }) {
    await this.#services.files.deletePath(getItemPath(this.itemId, fileName));
    await this.store.pruneItem(this.itemId);
  }

  discardItem() {
    return this.store.deleteItem(this.itemId);
  }

  /** A repeated call has no effect, unless the previous one failed. */
  submitItem() {
    this.#submission ??= this.store.queueItem(this.itemId).catch(error => {
      this.#submission = null;
      throw error;
    });
    return this.#submission;
  }
}

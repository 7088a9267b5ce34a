import { ObservableValue } from '../../utils/ObservableValue';
import { getItemPath } from './itemFiles';

/** Edits one capture until it is submitted. Its outbox item exists only while it has content. */
export class CaptureEditor {
  /** Whether the content dates from an earlier visit to the screen. */
  isResumed;
  #submission = null;
  #emptyItem;
  #itemId;
  #services;
  #store;

  /** `fields` holds the id, owner, kind and default options of the item, which may already exist. */
  constructor(services, store, fields) {
    this.#emptyItem = new ObservableValue({ status: 'editing', media: [], ...fields });
    this.isResumed = Boolean(store.getItem(fields.id));
    this.#itemId = fields.id;
    this.#services = services;
    this.#store = store;
  }

  getItem = () => this.#store.getItem(this.#itemId) ?? this.#emptyItem.getValue();

  subscribe = listener => {
    const subscriptions = [this.#store.items, this.#emptyItem].map(value =>
      value.subscribe(listener),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };

  saveChanges(changes) {
    const capturedAt = new Date().toISOString();
    return this.#store.saveItem({ capturedAt, ...this.getItem(), ...changes });
  }

  /** The leading index keeps the media in order if the item has to be rebuilt from its files. */
  generateFileName(extension) {
    return `${this.getItem().media.length}-${this.#services.generateUuid()}.${extension}`;
  }

  /** `options` holds `hintType` or `matterId`. */
  saveOptions(options) {
    this.#emptyItem.setValue({ ...this.#emptyItem.getValue(), ...options });
    return this.#store.updateItem(this.#itemId, options);
  }

  async saveText(text) {
    // The keyboard can report one more change while the screen closes after Submit.
    if (this.#submission) {
      return;
    }
    await (text ? this.saveChanges({ text }) : this.discardItem());
  }

  async addPages(photos) {
    for (const { uri } of photos) {
      const page = { fileName: this.generateFileName('jpg'), contentType: 'image/jpeg' };
      // The first write creates the directory that the photo moves into.
      await this.saveChanges({});
      await this.#services.files.importFile(uri, getItemPath(this.#itemId, page.fileName));
      await this.saveChanges({ media: [...this.getItem().media, page] });
    }
  }

  movePage(index, newIndex) {
    const media = [...this.getItem().media];
    media.splice(newIndex, 0, ...media.splice(index, 1));
    return this.saveChanges({ media });
  }

  async removePage({ fileName }) {
    const media = this.getItem().media.filter(page => page.fileName !== fileName);
    await (media.length > 0 ? this.saveChanges({ media }) : this.discardItem());
    await this.#services.files.deletePath(getItemPath(this.#itemId, fileName));
  }

  writeCheckpoint(changes) {
    return this.#store.writeCheckpoint(this.#itemId, changes);
  }

  pruneItem() {
    return this.#store.pruneItem(this.#itemId);
  }

  discardItem() {
    this.isResumed = false;
    return this.#store.deleteItem(this.#itemId);
  }

  /** A repeated call has no effect, unless the previous one failed. */
  submitItem() {
    this.#submission ??= this.#store.queueItem(this.#itemId).catch(error => {
      this.#submission = null;
      throw error;
    });
    return this.#submission;
  }
}

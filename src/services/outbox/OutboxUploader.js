import { RequestError } from '../../api/RequestError';
import { ObservableValue } from '../../utils/ObservableValue';
import { uploadItem } from './uploadItem';

const RETRY_DELAYS_MS = [1000, 4000, 16_000];
// A 401 that outlasts the token refresh ends the session, which stops the uploader.
// A 404 can mean that the server purged an unfinished upload, which a retry creates again.
const RETRYABLE_STATUSES = [401, 404, 408, 429];
const CONNECTION_ERROR_CODES = ['network', 'timeout'];

const isRetryable = error =>
  !(error instanceof RequestError) ||
  error.isTransient ||
  RETRYABLE_STATUSES.includes(error.status) ||
  error.code === 'media_incomplete';

const buildFailure = error =>
  error instanceof RequestError
    ? { code: error.code, message: error.body?.message }
    : { code: 'unexpected' };

// A typed note never waits behind a recording, and additions to one draft arrive in order.
const getQueueName = item => item.appendToDraftId ?? item.kind;

/** Uploads one user's queued items, and deletes each from the phone once the server holds it. */
export class OutboxUploader {
  /** Maps the id of each item that is being sent to the fraction sent. */
  progressById = new ObservableValue({});
  #activeQueueNames = new Set();
  #retryTimers = new Map();
  #retryCounts = new Map();
  #sentPaths = new Set();
  #isRunning = false;
  #options;

  /** @param {{ services: object, store: import('./OutboxStore').OutboxStore, userId: string, onSubmitted: (item: object) => void }} options */
  constructor(options) {
    this.#options = options;
  }

  /** Upload until the returned function is called. A failure after that call uses no retry. */
  startUploading() {
    this.#isRunning = true;
    const unsubscribe = this.#options.store.items.subscribe(() => this.#startUploads());
    this.flushItems();
    return () => {
      this.#isRunning = false;
      unsubscribe();
      this.#clearRetryTimers();
      this.#retryCounts.clear();
    };
  }

  /** Skip any backoff, and try again the items that failed with a connection error. */
  flushItems() {
    this.#clearRetryTimers();
    this.#getItems('failed')
      .filter(item => CONNECTION_ERROR_CODES.includes(item.failure.code))
      .forEach(item => this.retryItem(item.id));
    this.#startUploads();
  }

  retryItem(itemId) {
    return this.#updateStatus(itemId, { status: 'queued', failure: null });
  }

  #getItems(status) {
    const { store, userId } = this.#options;
    return store.items.getValue().filter(item => item.userId === userId && item.status === status);
  }

  #startUploads() {
    for (const item of this.#isRunning ? this.#getItems('queued') : []) {
      const queueName = getQueueName(item);
      if (!this.#activeQueueNames.has(queueName) && !this.#retryTimers.has(queueName)) {
        this.#activeQueueNames.add(queueName);
        this.#attemptUpload(item).finally(() => {
          this.#activeQueueNames.delete(queueName);
          this.#startUploads();
        });
      }
    }
  }

  async #attemptUpload(item) {
    const { services, store, onSubmitted } = this.#options;
    this.#setProgress(item.id, 0);
    try {
      await uploadItem(services, item, {
        sentPaths: this.#sentPaths,
        onProgress: fraction => this.#setProgress(item.id, fraction),
        throwIfCancelled: () => this.#throwIfCancelled(item.id),
      });
      onSubmitted(item);
      // Files that cannot be deleted are sent again at the next launch, which creates nothing.
      await Promise.allSettled([store.deleteItem(item.id)]);
    } catch (error) {
      await this.#handleFailure(item, error);
    } finally {
      this.#setProgress(item.id, undefined);
    }
  }

  #throwIfCancelled(itemId) {
    if (!this.#isRunning || !this.#options.store.getItem(itemId)) {
      throw new Error(`upload cancelled, itemId=${itemId}`);
    }
  }

  async #handleFailure(item, error) {
    // After a refusal, the server may no longer hold the files that it accepted earlier.
    if (error.isTransient === false) {
      this.#sentPaths.clear();
    }
    if (!this.#isRunning) {
      return;
    }
    const retryCount = this.#retryCounts.get(item.id) ?? 0;
    if (isRetryable(error) && retryCount < RETRY_DELAYS_MS.length) {
      this.#retryCounts.set(item.id, retryCount + 1);
      this.#scheduleRetry(getQueueName(item), RETRY_DELAYS_MS[retryCount]);
    } else {
      this.#retryCounts.delete(item.id);
      await this.#updateStatus(item.id, { status: 'failed', failure: buildFailure(error) });
    }
  }

  #scheduleRetry(queueName, delayMs) {
    const timer = setTimeout(() => {
      this.#retryTimers.delete(queueName);
      this.#startUploads();
    }, delayMs);
    this.#retryTimers.set(queueName, timer);
  }

  #clearRetryTimers() {
    this.#retryTimers.forEach(timer => clearTimeout(timer));
    this.#retryTimers.clear();
  }

  /** The item is safe on disk as either queued or failed, so a failed write is ignored. */
  async #updateStatus(itemId, changes) {
    await Promise.allSettled([this.#options.store.updateItem(itemId, changes)]);
  }

  #setProgress(itemId, fraction) {
    this.progressById.setValue({ ...this.progressById.getValue(), [itemId]: fraction });
  }
}

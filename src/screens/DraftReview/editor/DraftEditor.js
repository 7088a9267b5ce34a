import isEqual from 'fast-deep-equal';
import { coalesceCalls } from '../../../utils/coalesceCalls';
import { ObservableValue } from '../../../utils/ObservableValue';
import { buildDraftUpdate, findRecipientError } from './buildDraftUpdate';
import { insertItem } from './contentEdits';
import { findInvalidLine } from './feeArithmetic';
import { mergeContent } from './mergeContent';

const createSnapshot = ({ version, type, body, feeLines, reviewFlags }) => ({
  version,
  type,
  content: { body, feeLines, reviewFlags },
});

/**
 * The state of one draft under review.
 *
 * - `base` is the server's snapshot that `content` was edited from.
 * - `conflict` is a newer snapshot that cannot replace `base` until the user chooses.
 * - `activeItemId` is the block, fee line or recipient whose controls are shown.
 * - `recipientError` locates the recipient's field that the server refused, until the next edit.
 */
export class DraftEditor extends ObservableValue {
  #storage;
  #deferredDraft = null;

  /** `storage` and `storedEdits` come from openUnsavedEdits. A read-only editor needs neither. */
  constructor(draft, storage, storedEdits) {
    const base = storedEdits?.base ?? createSnapshot(draft);
    super({
      base,
      content: storedEdits?.content ?? base.content,
      conflict: null,
      activeItemId: null,
      isDirty: Boolean(storedEdits),
      isSaving: false,
      hasInvalidFigures: false,
      hasStorageFailed: false,
      recipientError: null,
    });
    this.#storage = storage;
  }

  /** `edit` is a function of contentEdits, and `editArguments` follow its `content` parameter. */
  applyEdit(edit, ...editArguments) {
    this.#setContent({ content: edit(this.getValue().content, ...editArguments) });
  }

  /** Insert a block or a fee line, by default at the end, and show its controls. */
  addItem(listName, item, index = Infinity) {
    this.activateItem(item.id);
    this.applyEdit(insertItem, listName, index, item);
  }

  activateItem(activeItemId) {
    this.#setState({ activeItemId });
  }

  /** Take in the server's current `draft` without discarding any unsaved edit. */
  receiveDraft(draft) {
    const { base, content, isDirty, isSaving } = this.getValue();
    // The live event for a save can arrive before the response to it.
    if (isSaving) {
      this.#deferredDraft = draft;
      return;
    }
    const incoming = createSnapshot(draft);
    if (incoming.version < base.version || isEqual(incoming, base)) {
      return;
    }

    // True after a save whose response was lost.
    const isAlreadySaved = isEqual(
      buildDraftUpdate(base, content),
      buildDraftUpdate(base, incoming.content),
    );
    if (!isDirty || isAlreadySaved) {
      this.#rebaseContent(incoming, incoming.content);
    } else if (isEqual(incoming.content, base.content)) {
      this.#rebaseContent(incoming, content);
    } else {
      this.#setState({ conflict: incoming });
    }
  }

  /** Resolve the conflict by applying the unsaved edits to the newer snapshot. */
  keepEdits() {
    const { base, content, conflict } = this.getValue();
    this.#rebaseContent(conflict, mergeContent(base.content, content, conflict.content));
  }

  discardEdits() {
    const snapshot = this.getValue().conflict ?? this.getValue().base;
    this.#rebaseContent(snapshot, snapshot.content);
  }

  /**
   * Save through `sendUpdate(update)`, which resolves with the saved draft. Resolve with false
   * if there is a conflict, an invalid typed figure or an invalid recipient.
   */
  async saveEdits(sendUpdate) {
    const { base, content, conflict } = this.getValue();
    if (conflict || !this.#validateFeeLines()) {
      return false;
    }
    this.#setState({ isSaving: true });
    try {
      const saved = createSnapshot(await sendUpdate(buildDraftUpdate(base, content)));
      const latestContent = this.getValue().content;
      this.#rebaseContent(
        saved,
        latestContent === content
          ? saved.content
          : mergeContent(content, latestContent, saved.content),
      );
      this.activateItem(null);
      return true;
    } catch (error) {
      const recipientError = findRecipientError(content, error.body?.fieldErrors);
      if (!recipientError) {
        throw error;
      }
      this.#setState({ recipientError, activeItemId: recipientError.itemId });
      return false;
    } finally {
      this.#finishSaving();
    }
  }

  #validateFeeLines() {
    const { base, content, activeItemId } = this.getValue();
    const invalidLine = findInvalidLine(content.feeLines, base.content.feeLines);
    this.#setState({
      hasInvalidFigures: Boolean(invalidLine),
      activeItemId: invalidLine?.id ?? activeItemId,
    });
    return !invalidLine;
  }

  #finishSaving() {
    const draft = this.#deferredDraft;
    this.#deferredDraft = null;
    this.#setState({ isSaving: false });
    if (draft) {
      this.receiveDraft(draft);
    }
  }

  #rebaseContent(base, content) {
    this.#setContent({ base, content, conflict: null, hasInvalidFigures: false });
  }

  #setContent(changes) {
    const { base, content } = { ...this.getValue(), ...changes };
    this.#setState({ ...changes, isDirty: !isEqual(content, base.content), recipientError: null });
    this.#persistEdits();
  }

  #setState(changes) {
    this.setValue({ ...this.getValue(), ...changes });
  }

  #persistEdits = coalesceCalls(async () => {
    const { base, content, isDirty } = this.getValue();
    try {
      await (isDirty ? this.#storage.writeEdits({ base, content }) : this.#storage.deleteEdits());
      this.#setState({ hasStorageFailed: false });
    } catch {
      this.#setState({ hasStorageFailed: isDirty });
    }
  });
}

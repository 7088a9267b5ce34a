import { useEffect, useLayoutEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { openUnsavedEdits } from '../../services/unsavedEdits';
import { DraftEditor } from './editor/DraftEditor';

/** Return an editor that follows `draft`, or null until this user's stored edits have been read. */
export function useDraftEditor(draft) {
  const { keyValueStore } = useServices();
  const { user, workspace } = useSession();
  const [initialDraft] = useState(draft);
  const [editor, setEditor] = useState(null);

  useEffect(() => {
    const storage = openUnsavedEdits(keyValueStore, {
      userId: user.id,
      workspaceId: workspace.id,
      draftId: initialDraft.id,
    });
    // Unreadable storage must not keep the draft itself from opening.
    Promise.allSettled([storage.readEdits()]).then(([result]) =>
      setEditor(new DraftEditor(initialDraft, storage, result.value)),
    );
  }, [initialDraft, keyValueStore, user.id, workspace.id]);

  useLayoutEffect(() => editor?.receiveDraft(draft), [draft, editor]);

  return editor;
}

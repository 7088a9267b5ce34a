import { useMemo, useState, useSyncExternalStore } from 'react';
import { CAPTURE_KINDS } from '../../constants/drafts';
import { useOutbox } from '../../context/OutboxContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { DictationRecorder } from '../../services/DictationRecorder';
import { CaptureEditor } from '../../services/outbox/CaptureEditor';
import { hasContent } from '../../services/outbox/itemContent';

/** An unsubmitted capture never reappears under a different matter or draft. */
const canResumeItem = (item, fields) =>
  item.status === 'editing' &&
  hasContent(item) &&
  ['userId', 'workspaceId', 'kind', 'appendToDraftId'].every(key => item[key] === fields[key]) &&
  (fields.matterId === null || item.matterId === fields.matterId);

function useEditorFactory({ matterId = null, appendToDraftId = null, outboxItemId }) {
  const services = useServices();
  const { store } = useOutbox();
  const owner = { userId: useSession().user.id, workspaceId: useWorkspace().workspace.id };
  const fields = { ...owner, matterId, hintType: null, appendToDraftId };

  const createEditor = (kind, id = services.generateUuid()) =>
    new CaptureEditor(services, store, { ...fields, kind, id });

  function resumeOrCreateEditor(kind) {
    const items = store.items.getValue().filter(item => canResumeItem(item, { ...fields, kind }));
    return createEditor(kind, (items.find(({ id }) => id === outboxItemId) ?? items.at(-1))?.id);
  }

  return { createEditor, resumeOrCreateEditor };
}

/** Keep one editor for each tab, and return the selected tab's editor and item. */
export function useCaptureSession(params) {
  const services = useServices();
  const { store } = useOutbox();
  const { createEditor, resumeOrCreateEditor } = useEditorFactory(params);
  const [selectedKind, selectKind] = useState(
    store.getItem(params.outboxItemId)?.kind ?? params.kind ?? 'audio',
  );
  const [editors, setEditors] = useState(() =>
    Object.fromEntries(CAPTURE_KINDS.map(kind => [kind, resumeOrCreateEditor(kind)])),
  );
  const recorder = useMemo(
    () => new DictationRecorder(services, editors.audio),
    [editors.audio, services],
  );
  const editor = editors[selectedKind];
  const item = useSyncExternalStore(editor.subscribe, editor.getItem);

  /** The tabs share their options, except that another tab with content keeps its own. */
  function saveOptions(options) {
    const targets = Object.values(editors).filter(
      target => target === editor || !hasContent(target.getItem()),
    );
    return Promise.all(targets.map(target => target.saveOptions(options)));
  }

  const startNewItem = () => setEditors({ ...editors, [selectedKind]: createEditor(selectedKind) });

  return { editor, item, recorder, selectKind, saveOptions, startNewItem };
}

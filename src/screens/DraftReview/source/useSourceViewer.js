import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { listDraftSources } from '../../../api/sources';
import { useClipPlayback } from '../../../components/playback/useClipPlayback';
import { useWorkspaceQuery } from '../../../hooks/workspaceQueries';
import { ObservableValue } from '../../../utils/ObservableValue';

// Signed media URLs expire after an hour.
const URL_RENEWAL_INTERVAL_MS = 20 * 60_000;

/** The draft's captures, their playback and `corrections`, and the `selection` being checked. */
export function useSourceViewer(draftId) {
  const playback = useClipPlayback();
  const [selection, setSelection] = useState(null);
  const [corrections] = useState(() => new ObservableValue({}));
  const query = useWorkspaceQuery(
    ['draftSources', draftId],
    http => listDraftSources(http, draftId),
    { refetchInterval: URL_RENEWAL_INTERVAL_MS },
  );

  // A new `key` replays a span that is already selected.
  const showSource = useCallback(span => {
    Keyboard.dismiss();
    setSelection(previous => ({ span, key: (previous?.key ?? 0) + 1 }));
  }, []);

  return {
    query,
    playback,
    corrections,
    selection,
    showSource,
    clearSelection: () => setSelection(null),
  };
}

import { useMemo } from 'react';
import { getMatter } from '../../../api/matters';

import { useObservableValue } from '../../../hooks/useObservableValue';
import { useTemplates } from '../../../hooks/useTemplates';
import { useWorkspaceQuery } from '../../../hooks/workspaceQueries';
import { DocumentContext } from './DocumentContext';

/** Without `showSource(span)`, the page has no source buttons. */
export function DocumentProvider({ draft, editor, isEditable = false, showSource, children }) {
  const { matterId } = draft;
  const type = useObservableValue(editor, state => state.base.type);

  const { data: matter } = useWorkspaceQuery(
    ['matters', matterId],
    http => getMatter(http, matterId),
    { enabled: Boolean(matterId) },
  );
  const template = useTemplates().data?.find(({ docType }) => docType === type);

  const value = useMemo(
    () => ({ draft, editor, isEditable, matter, template, showSource }),
    [draft, editor, isEditable, matter, template, showSource],
  );
  return <DocumentContext value={value}>{children}</DocumentContext>;
}

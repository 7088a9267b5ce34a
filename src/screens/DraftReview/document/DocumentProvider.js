import { useMemo } from 'react';
import { useMatter } from '../../../hooks/useMatter';
import { useObservableValue } from '../../../hooks/useObservableValue';
import { useTemplates } from '../../../hooks/useTemplates';
import { DocumentContext } from './DocumentContext';

/** Without `showSource(span)`, the page has no source buttons. */
export function DocumentProvider({ draft, editor, isEditable = false, showSource, children }) {
  const type = useObservableValue(editor, state => state.base.type);
  const matter = useMatter(draft.matterId).data;
  const template = useTemplates().data?.find(({ docType }) => docType === type);

  const value = useMemo(
    () => ({ draft, editor, isEditable, matter, template, showSource }),
    [draft, editor, isEditable, matter, template, showSource],
  );
  return <DocumentContext value={value}>{children}</DocumentContext>;
}

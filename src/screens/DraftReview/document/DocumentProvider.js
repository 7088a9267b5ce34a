import { useMemo } from 'react';
import { DocumentContext } from './DocumentContext';

/** Without `showSource(span)`, the page has no source buttons. */
export function DocumentProvider({ draft, editor, isEditable = false, showSource, children }) {
  const value = useMemo(
    () => ({ draft, editor, isEditable, showSource }),
    [draft, editor, isEditable, showSource],
  );
  return <DocumentContext value={value}>{children}</DocumentContext>;
}

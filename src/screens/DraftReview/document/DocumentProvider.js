import { useMemo } from 'react';
import { DocumentContext } from './DocumentContext';

/** Without `showSource(span)`, the page has no source buttons. */
export function DocumentProvider({
  draft,
  editor,
  isEditable = false,
  showSource,
  registerFlagView,
  children,
}) {
  const value = useMemo(
    () => ({ draft, editor, isEditable, showSource, registerFlagView }),
    [draft, editor, isEditable, showSource, registerFlagView],
  );
  return <DocumentContext value={value}>{children}</DocumentContext>;
}

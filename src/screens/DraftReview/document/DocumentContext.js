import { createContext, useContext } from 'react';
import { useObservableValue } from '../../../hooks/useObservableValue';

export const DocumentContext = createContext(null);

/** Return the props of the DocumentProvider. Typing does not change them. */
export const useDocument = () => useContext(DocumentContext);

/** What the page takes from the matter, the settings and the template. Issuing freezes it. */
export const usePrintedFacts = () => useDocument().draft.printedFacts;

/** Render again only when the part of the editor's state that `selectPart` returns has changed. */
export const useEditorState = selectPart => useObservableValue(useDocument().editor, selectPart);

export const useBodyValue = name => useEditorState(state => state.content.body[name]);

export const useIsActiveItem = itemId => {
  const { isEditable } = useDocument();
  return useEditorState(state => isEditable && state.activeItemId === itemId);
};

export const useItemFlags = itemId =>
  useEditorState(state => state.content.reviewFlags).filter(flag => flag.targetId === itemId);

import { useCallback, useRef, useState } from 'react';

const measureTop = (view, container) =>
  new Promise(resolve => view.measureLayout(container, (_left, top) => resolve(top)));

/** `registerFlagView` takes a view inside `contentRef`, and returns a function that unregisters it. */
export function useFlagScrolling() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [flagViews] = useState(() => new Set());

  const registerFlagView = useCallback(
    view => {
      flagViews.add(view);
      return () => flagViews.delete(view);
    },
    [flagViews],
  );

  async function scrollToFirstFlag() {
    const tops = await Promise.all(
      [...flagViews].map(view => measureTop(view, contentRef.current)),
    );
    if (tops.length > 0) {
      scrollViewRef.current.scrollTo({ y: Math.min(...tops) });
    }
  }

  return { scrollViewRef, contentRef, registerFlagView, scrollToFirstFlag };
}

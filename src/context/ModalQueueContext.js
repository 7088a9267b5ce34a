// iOS presents a second modal only from inside the first. Any other stays invisible and blocks
// every touch, so it asks the open modals to close, innermost first, and waits until they have.
import { createContext, useContext, useEffect, useEffectEvent, useId, useState } from 'react';

const ModalQueueContext = createContext(null);

/** True inside an open modal. */
export const ModalNestingContext = createContext(false);

export function ModalQueueProvider({ children }) {
  return <ModalQueueContext value={useState([])}>{children}</ModalQueueContext>;
}

/** Queue the calling modal and return whether it may be shown. `onClose` runs when another waits. */
export function useModalQueue(onClose) {
  const [modals, setModals] = useContext(ModalQueueContext);
  const isNested = useContext(ModalNestingContext);
  const id = useId();
  const index = modals.findIndex(modal => modal.id === id);
  const nextModal = index === -1 ? null : modals[index + 1];

  useEffect(() => {
    setModals(queue => [...queue, { id, isNested }]);
    return () => setModals(queue => queue.filter(modal => modal.id !== id));
  }, [id, isNested, setModals]);

  const requestClose = useEffectEvent(onClose);
  useEffect(() => {
    if (nextModal && !nextModal.isNested) {
      requestClose();
    }
  }, [nextModal]);

  return isNested || index === 0;
}

// iOS presents a second modal only from inside the first. Any other stays invisible and blocks
// every touch, so it waits until the open modals have closed.
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent, useId, useState } from 'react';

const ModalQueueContext = createContext(null);

/** True inside an open modal. */
export const ModalNestingContext = createContext(false);

export function ModalQueueProvider({ children }) {
  return <ModalQueueContext value={useState([])}>{children}</ModalQueueContext>;
}

/** Queue the calling modal and return whether it may be shown. `onClose` runs if it is preempted. */
export function useModalQueue(onClose) {
  const [modals, setModals] = useContext(ModalQueueContext);
  const isNested = useContext(ModalNestingContext);
  const isInScreen = Boolean(useContext(NavigationContext));
  // A dialog or an emailed link asks the open modals to close, innermost first.
  const isPreemptive = !isInScreen && !isNested;
  const id = useId();
  const index = modals.findIndex(modal => modal.id === id);
  const nextModal = index === -1 ? null : modals[index + 1];

  useEffect(() => {
    setModals(queue => [...queue, { id, isPreemptive }]);
    return () => setModals(queue => queue.filter(modal => modal.id !== id));
  }, [id, isPreemptive, setModals]);

  const requestClose = useEffectEvent(onClose);
  useEffect(() => {
    if (nextModal?.isPreemptive) {
      requestClose();
    }
  }, [nextModal]);

  return isNested || index === 0;
}

import { createContext, useCallback, useContext, useState } from 'react';
import { ConfirmationDialog } from '../components/common/ConfirmationDialog';

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const [currentRequest] = requests;

  const requestConfirmation = useCallback(
    options => new Promise(resolve => setRequests(queue => [...queue, { options, resolve }])),
    [],
  );

  function answerRequest(isConfirmed) {
    setRequests(queue => queue.filter(request => request !== currentRequest));
    currentRequest.resolve(isConfirmed);
  }

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {currentRequest && (
        <ConfirmationDialog {...currentRequest.options} onAnswer={answerRequest} />
      )}
    </DialogContext>
  );
}

/**
 * Return `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`, which
 * resolves with the user's answer. iOS shows one modal at a time, so close any ModalCard first.
 */
export const useConfirmation = () => useContext(DialogContext);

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
 * resolves with true or false for the two buttons, or with null if the dialog is dismissed.
 * The dialog closes any open ModalCard.
 */
export const useConfirmation = () => useContext(DialogContext);

import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { parseDecimalInput } from '../../utils/money';

/** The form of a payment or write-off. Every attempt sends one id, so a retry records nothing twice. */
export function useEntryForm({ fee, sendEntry, defaultValues, savedMessage, onSaved }) {
  const { generateUuid } = useServices();
  const showToast = useToast();
  const [id] = useState(() => generateUuid());
  const { mutateAsync } = useWorkspaceMutation(sendEntry);

  return useServerForm({
    defaultValues: { amount: fee.balance, reference: '', ...defaultValues },
    async onSubmit({ amount, isTaxWithheld, withholdingTax, ...values }) {
      await mutateAsync({
        ...values,
        id,
        feeNoteId: fee.id,
        amount: parseDecimalInput(amount),
        withholdingTax: isTaxWithheld ? parseDecimalInput(withholdingTax) : undefined,
      });
      showToast(savedMessage);
      onSaved();
    },
  });
}

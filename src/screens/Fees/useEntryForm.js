import { useToast } from '../../context/ToastContext';
import { useIdempotencyId } from '../../hooks/useIdempotencyId';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { parseDecimalInput } from '../../utils/money';

/** The form of a payment or write-off. */
export function useEntryForm({ fee, sendEntry, defaultValues, savedMessage, onSaved }) {
  const showToast = useToast();
  const id = useIdempotencyId();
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

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/DialogContext';
import { useUnsentItemCount } from '../context/OutboxContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { listUnsavedEdits } from '../services/unsavedEdits';

/** `signOut` asks first while this phone holds unsent items or unsaved edits. */
export function useSignOut() {
  const { t } = useTranslation('menu');
  const requestConfirmation = useConfirmation();
  const unsentItemCount = useUnsentItemCount();
  const { keyValueStore } = useServices();
  const { user, endSession } = useSession();
  const mutation = useMutation({ mutationFn: endSession });

  async function describeLocalWork() {
    const edits = await listUnsavedEdits(keyValueStore);
    const draftCount = edits.filter(({ userId }) => userId === user.id).length;
    return [
      unsentItemCount > 0 && t('unsent.items', { count: unsentItemCount }),
      draftCount > 0 && t('unsent.drafts', { count: draftCount }),
    ].filter(Boolean);
  }

  async function signOut() {
    const sentences = await describeLocalWork();
    const isConfirmed =
      sentences.length === 0 ||
      (await requestConfirmation({
        title: t('unsent.title'),
        message: [...sentences, t('unsent.message')].join(' '),
        confirmLabel: t('unsent.confirm'),
        cancelLabel: t('unsent.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      mutation.mutate();
    }
  }

  return { signOut, isSigningOut: mutation.isPending };
}

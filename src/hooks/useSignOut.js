import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/DialogContext';
import { useUnsentItemCount } from '../context/OutboxContext';
import { useSession } from '../context/SessionContext';

/** `signOut` asks first while the outbox holds unsent items. */
export function useSignOut() {
  const { t } = useTranslation('menu');
  const requestConfirmation = useConfirmation();
  const unsentItemCount = useUnsentItemCount();
  const mutation = useMutation({ mutationFn: useSession().endSession });

  async function signOut() {
    const isConfirmed =
      unsentItemCount === 0 ||
      (await requestConfirmation({
        title: t('unsent.title', { count: unsentItemCount }),
        message: t('unsent.message', { count: unsentItemCount }),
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

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../api/privacy';
import { useOutbox } from '../../context/OutboxContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { deleteUnsavedEdits } from '../../services/unsavedEdits';

/** Return a mutation that deletes the account on the server, and then the user's data on this phone. */
export function useAccountDeletion() {
  const { t } = useTranslation('privacy');
  const { http, keyValueStore, tokenStore } = useServices();
  const { user } = useSession();
  const { store } = useOutbox();
  const showToast = useToast();

  return useMutation({
    async mutationFn(confirmation) {
      await deleteAccount(http, confirmation);
      showToast(t('deletion.done'));
      await Promise.all([
        store.deleteUserItems(user.id),
        deleteUnsavedEdits(keyValueStore, ({ userId }) => userId === user.id),
        tokenStore.endSession(),
      ]);
    },
  });
}

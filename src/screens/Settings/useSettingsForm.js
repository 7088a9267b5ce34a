import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useServerForm } from '../../hooks/useServerForm';
import { pickChangedValues } from '../../utils/pickChangedValues';

/**
 * A form that edits `selectValues(record)`. `saveChanges(http, changes)` resolves with the saved
 * record. It receives only the edited fields, so a change made on another device is not undone.
 */
export function useSettingsForm({ record, selectValues, saveChanges }) {
  const { t } = useTranslation('settings');
  const { http } = useWorkspace();
  const { reloadAccount } = useSession();
  const showToast = useToast();

  const form = useServerForm({
    defaultValues: selectValues(record),
    onSubmit: async values => {
      const changes = pickChangedValues(values, form.formState.defaultValues);
      form.reset(selectValues(await saveChanges(http, changes)));
      reloadAccount();
      showToast(t('saved'));
    },
  });
  return form;
}

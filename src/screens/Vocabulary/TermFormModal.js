import { useTranslation } from 'react-i18next';
import {
  createVocabularyTerm,
  deleteVocabularyTerm,
  updateVocabularyTerm,
} from '../../api/vocabulary';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { FormModal } from '../../components/forms/FormModal';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';

/** Edits `entry`, or adds it if it has no id. */
export function TermFormModal({ entry, onClose }) {
  const { t } = useTranslation('vocabulary');
  const saveMutation = useWorkspaceMutation(
    entry.id ? updateVocabularyTerm : createVocabularyTerm,
    { onSuccess: onClose },
  );
  const deleteMutation = useWorkspaceMutation(deleteVocabularyTerm, { onSuccess: onClose });
  const form = useServerForm({ defaultValues: entry, onSubmit: saveMutation.mutateAsync });

  return (
    <FormModal form={form} title={t(entry.id ? 'edit' : 'add')} onClose={onClose}>
      <FormTextField
        form={form}
        name="term"
        label={t('fields.term')}
        hint={t('fields.termHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!entry.id}
      />
      <FormTextField
        form={form}
        name="misheardAs"
        label={t('fields.misheardAs')}
        hint={t('fields.misheardAsHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      <ErrorBanner error={deleteMutation.error} />
      <SubmitControls form={form} label={t('save')} />
      {entry.id && (
        <Button
          label={t('remove')}
          variant="dangerLink"
          isCompact
          isLoading={deleteMutation.isPending}
          onPress={() => deleteMutation.mutate(entry.id)}
        />
      )}
    </FormModal>
  );
}

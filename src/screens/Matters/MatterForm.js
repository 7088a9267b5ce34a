import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createMatter, updateMatter } from '../../api/matters';
import { Card } from '../../components/common/Card';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MatterIdentityFields } from '../../components/matters/MatterIdentityFields';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useToast } from '../../context/ToastContext';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIdempotencyId } from '../../hooks/useIdempotencyId';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { ContactListFields } from './ContactListFields';
import { buildFormValues, buildRequestBody } from './matterFormValues';
import { ProceedingsFields } from './ProceedingsFields';

/** Edits `matter`, or creates one if it is undefined. */
export function MatterForm({ matter }) {
  const { t } = useTranslation('matters');
  const navigation = useNavigation();
  const showToast = useToast();
  const [initialValues] = useState(() => buildFormValues(matter));
  const newId = useIdempotencyId();
  const { mutateAsync } = useWorkspaceMutation(matter ? updateMatter : createMatter);

  async function saveMatter(values) {
    const { id } = await mutateAsync({
      id: matter?.id ?? newId,
      ...buildRequestBody(values, initialValues),
    });
    showToast(t('form.saved'));
    // For a new matter there is no detail screen to return to, so this replaces the form with one.
    navigation.popTo(ROUTE_NAMES.matterDetail, { matterId: id });
  }

  const form = useServerForm({ defaultValues: initialValues, onSubmit: saveMatter });
  useDiscardConfirmation(form.isDirty && !form.isSubmitting);

  return (
    <Screen
      title={t(matter ? 'editMatter' : 'newMatter')}
      footer={<SubmitControls form={form} label={t(matter ? 'save' : 'form.create')} />}
    >
      <ScrollContent>
        <Card>
          <MatterIdentityFields form={form} />
        </Card>
        <ContactListFields form={form} />
        <ProceedingsFields form={form} />
      </ScrollContent>
    </Screen>
  );
}

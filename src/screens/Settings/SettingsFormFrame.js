import { useTranslation } from 'react-i18next';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

export function SettingsFormFrame({ title, form, children }) {
  const { t } = useTranslation();
  useDiscardConfirmation(form.isDirty);
  return (
    <Screen
      title={title}
      footer={<SubmitControls form={form} label={t('save')} disabled={!form.isDirty} />}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { updateCurrentUser } from '../../api/auth';
import { BrandedPage } from '../../components/account/BrandedPage';
import { DisplayNameField } from '../../components/account/credentialFields';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useServerForm } from '../../hooks/useServerForm';
import { AccountExitButtons } from './AccountExitButtons';

/** The first step for someone who signed up with an emailed link or code. */
export default function DisplayNameScreen() {
  const { t } = useTranslation('auth');
  const { http } = useServices();
  const { reloadAccount } = useSession();
  const form = useServerForm({
    defaultValues: { displayName: '' },
    onSubmit: async values => {
      await updateCurrentUser(http, values);
      await reloadAccount();
    },
  });

  return (
    <BrandedPage title={t('onboarding.nameTitle')} message={t('onboarding.nameMessage')}>
      <DisplayNameField form={form} onSubmitEditing={form.submitForm} />
      <SubmitControls form={form} label={t('continue')} />
      <AccountExitButtons />
    </BrandedPage>
  );
}

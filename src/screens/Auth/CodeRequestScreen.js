import { useTranslation } from 'react-i18next';
import { requestLink } from '../../api/auth';
import { BrandedPage } from '../../components/account/BrandedPage';
import { EmailField } from '../../components/account/credentialFields';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { ACCOUNT_ROUTE_NAMES } from '../../constants/routeNames';
import { useServices } from '../../context/ServicesContext';
import { useServerForm } from '../../hooks/useServerForm';
import { BackToSignInButton } from './BackToSignInButton';

export default function CodeRequestScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { http } = useServices();
  const { purpose } = route.params;

  const form = useServerForm({
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestLink(http, { email, purpose });
      navigation.navigate(ACCOUNT_ROUTE_NAMES.codeEntry, { purpose, email: email.trim() });
    },
  });

  return (
    <BrandedPage title={t(`request.${purpose}.title`)} message={t(`request.${purpose}.message`)}>
      <EmailField form={form} returnKeyType="send" onSubmitEditing={form.submitForm} />
      <SubmitControls form={form} label={t('request.submit')} />
      <BackToSignInButton />
    </BrandedPage>
  );
}

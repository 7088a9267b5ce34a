import { useTranslation } from 'react-i18next';
import { BrandedPage } from '../../components/account/BrandedPage';
import { ResendCodeButton } from '../../components/account/ResendCodeButton';
import { LinkSignInForm } from '../../components/emailLinks/LinkSignInForm';
import { Column } from '../../components/layout/Flex';
import { BackToSignInButton } from './BackToSignInButton';

export default function CodeEntryScreen({ route }) {
  const { t } = useTranslation('auth');
  const { purpose, email } = route.params;
  return (
    <BrandedPage title={t('code.title')} message={t('code.sentTo', { email })}>
      <LinkSignInForm purpose={purpose} email={email} />
      <Column gap="xxs">
        <ResendCodeButton purpose={purpose} email={email} />
        <BackToSignInButton />
      </Column>
    </BrandedPage>
  );
}

import { useTranslation } from 'react-i18next';
import { AddPracticeRows } from '../../components/account/AddPracticeRows';
import { BrandedPage } from '../../components/account/BrandedPage';
import { OutboxList } from '../../components/outbox/OutboxList';
import { ACCOUNT_ROUTE_NAMES } from '../../constants/routeNames';
import { useSession } from '../../context/SessionContext';
import { AccountExitButtons } from './AccountExitButtons';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { user } = useSession();
  return (
    <BrandedPage
      title={t('onboarding.title', { name: user.displayName })}
      message={t('onboarding.message', { email: user.email })}
    >
      <AddPracticeRows
        onStartPractice={() => navigation.navigate(ACCOUNT_ROUTE_NAMES.newPractice)}
      />
      {/* A removed member can still share or discard what never reached the workspace. */}
      <OutboxList />
      <AccountExitButtons />
    </BrandedPage>
  );
}

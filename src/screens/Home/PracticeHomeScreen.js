import { useTranslation } from 'react-i18next';
import { TrialBanner } from '../../components/account/TrialBanner';
import { VerifyEmailBanner } from '../../components/account/VerifyEmailBanner';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { QueryFallback } from '../../components/common/QueryFallback';
import { DraftSearchButton } from '../../components/drafts/DraftSearchButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { OutboxList } from '../../components/outbox/OutboxList';
import { useWorkspace } from '../../context/WorkspaceContext';
import { DictateCard } from './DictateCard';
import { HomeGreeting } from './HomeGreeting';
import { HomeOverview } from './HomeOverview';
import { ProfileButton } from './ProfileButton';
import { useHomeOverview } from './useHomeOverview';

export default function PracticeHomeScreen() {
  const { t } = useTranslation();
  const { workspace, canEdit, isOwner } = useWorkspace();
  const query = useHomeOverview();

  return (
    <Screen
      title={t('screens.Home')}
      subtitle={isOwner ? null : workspace.name}
      actions={
        <>
          <DraftSearchButton />
          <ProfileButton />
        </>
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <HomeGreeting />
        {canEdit && <DictateCard />}
        <OutboxList />
        <VerifyEmailBanner />
        <TrialBanner />
        {query.isRefetchError && <ErrorBanner error={query.error} onRetry={query.refetch} />}
        {query.data ? <HomeOverview {...query.data} /> : <QueryFallback query={query} />}
      </ScrollContent>
    </Screen>
  );
}

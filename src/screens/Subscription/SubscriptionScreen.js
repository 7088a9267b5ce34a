import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useWorkspace } from '../../context/WorkspaceContext';
import { SubscriptionDetails } from './SubscriptionDetails';
import { useSubscription } from './useSubscription';

export default function SubscriptionScreen() {
  const { t } = useTranslation('subscription');
  const { isOwner } = useWorkspace();
  const { query, isSubscribed, mutation } = useSubscription();

  const footer = isOwner && query.data && (
    <>
      <ErrorBanner error={mutation.error} onRetry={mutation.mutate} />
      <Button
        label={t(isSubscribed ? 'manage' : 'subscribe')}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );

  return (
    <Screen title={t('screens.Subscription')} footer={footer}>
      <ScrollContent onRefresh={query.refetch}>
        {!isOwner && <Banner message={t('ownerOnly')} />}
        {query.data ? (
          <SubscriptionDetails subscription={query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}

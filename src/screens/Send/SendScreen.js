import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { getDispatchDefaults } from '../../api/dispatches';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useSnapshotQuery } from '../../hooks/useSnapshotQuery';
import { SendFlow } from './SendFlow';

export default function SendScreen({ navigation, route }) {
  const { draftId } = route.params;
  const { t } = useTranslation('send');
  // The version is read once, so the server refuses to send a colleague's later edit unseen.
  const query = useSnapshotQuery(['dispatchDefaults', draftId], http =>
    getDispatchDefaults(http, draftId),
  );
  const defaults = query.data;
  const title = t('title', { context: defaults?.type });

  if (defaults && !defaults.blockingReason) {
    return <SendFlow title={title} draftId={draftId} defaults={defaults} />;
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        {defaults ? (
          <EmptyState
            icon={TriangleAlert}
            title={t('blocked.title')}
            hint={defaults.blockingReason}
          >
            <Button label={t('blocked.action')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}

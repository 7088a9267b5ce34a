import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getDispatchDefaults } from '../../api/dispatches';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useSnapshotQuery } from '../../hooks/useSnapshotQuery';
import { SendFlow } from './SendFlow';

export default function SendScreen({ navigation, route }) {
  const { draftId, reviewedVersion } = route.params;
  const { t } = useTranslation('send');
  const { invalidateWorkspace } = useWorkspace();
  // The version is read once, so the server refuses to send a colleague's later edit unseen.
  const query = useSnapshotQuery(['dispatchDefaults', draftId], http =>
    getDispatchDefaults(http, draftId),
  );
  const defaults = query.data;
  const title = t('title', { context: defaults?.type });
  const hasChanged = Boolean(defaults) && defaults.version !== reviewedVersion;

  // The live event may have been missed, which leaves the earlier version on the review screen.
  useEffect(() => {
    if (hasChanged) {
      invalidateWorkspace();
    }
  }, [hasChanged, invalidateWorkspace]);

  if (defaults && !hasChanged && !defaults.blockingReason) {
    return <SendFlow title={title} draftId={draftId} defaults={defaults} />;
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        {defaults ? (
          <EmptyState
            icon={TriangleAlert}
            title={t(hasChanged ? 'changed.title' : 'blocked.title')}
            hint={hasChanged ? t('changed.hint') : defaults.blockingReason}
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

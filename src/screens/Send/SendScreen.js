import { useTranslation } from 'react-i18next';
import { getDispatchDefaults } from '../../api/dispatches';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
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
  const titles = { title: t('title', { context: defaults?.type }), subtitle: defaults?.fileName };

  if (defaults && !defaults.blockingReason) {
    return <SendFlow titles={titles} draftId={draftId} defaults={defaults} />;
  }
  return (
    <Screen {...titles}>
      <ScrollContent>
        {defaults ? (
          <Banner tone="warning" title={t('blocked.title')} message={defaults.blockingReason}>
            <Button
              label={t('blocked.action')}
              variant="neutral"
              isCompact
              onPress={() => navigation.goBack()}
            />
          </Banner>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}

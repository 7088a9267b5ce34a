import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ThemedText } from '../../components/common/ThemedText';
import { DispatchCard } from '../../components/dispatches/DispatchCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { isDispatchInProgress, useDispatches } from '../../hooks/useDispatches';

export function SendResult({ title, createdDispatch, sharing, onReopenForm }) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const query = useDispatches(createdDispatch.draftId);
  const dispatch = query.data?.find(({ id }) => id === createdDispatch.id) ?? createdDispatch;

  const footer = (
    <>
      {dispatch.status === 'failed' && (
        <Button label={t('result.reopenForm')} variant="neutral" onPress={onReopenForm} />
      )}
      <Button label={t('done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollContent onRefresh={query.refetch}>
        <DispatchCard dispatch={dispatch} />
        <ErrorBanner error={query.error} onRetry={query.refetch} />
        <ErrorBanner error={sharing.error} onRetry={() => sharing.mutate(sharing.variables)} />
        <ThemedText variant="small" color="muted" align="center">
          {t(isDispatchInProgress(dispatch) ? 'result.progressHint' : 'result.recordHint')}
        </ThemedText>
      </ScrollContent>
    </Screen>
  );
}

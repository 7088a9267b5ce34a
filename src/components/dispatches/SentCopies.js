import { useTranslation } from 'react-i18next';
import { useDispatches } from '../../hooks/useDispatches';
import { useNextPageLoader } from '../../hooks/workspaceQueries';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { SectionHeading } from '../common/SectionHeading';
import { Column } from '../layout/Flex';
import { DispatchCard } from './DispatchCard';

/** Renders nothing for a draft that has no dispatches. */
export function SentCopies({ draft }) {
  const { t } = useTranslation('send');
  const query = useDispatches(draft.id);
  const loadNextPage = useNextPageLoader(query);
  if (!query.data?.length && !query.error) {
    return null;
  }
  return (
    <Column>
      <SectionHeading title={t('copies.title')} />
      {query.data?.map(dispatch => (
        <DispatchCard key={dispatch.id} dispatch={dispatch} />
      ))}
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {query.hasNextPage && (
        <Button
          label={t('copies.showOlder')}
          variant="link"
          isLoading={query.isFetchingNextPage}
          onPress={loadNextPage}
        />
      )}
    </Column>
  );
}

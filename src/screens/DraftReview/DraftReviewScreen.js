import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useDraftQuery } from '../../hooks/useDraftQuery';
import { DraftReview } from './DraftReview';
import { useDraftEditor } from './useDraftEditor';

function FallbackScreen({ children }) {
  const { t } = useTranslation('review');
  return (
    <Screen title={t('title')}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

function LoadedDraft({ draft }) {
  const editor = useDraftEditor(draft);
  return editor ? <DraftReview draft={draft} editor={editor} /> : <FallbackScreen />;
}

export default function DraftReviewScreen({ route }) {
  const { t } = useTranslation('review');
  const query = useDraftQuery(route.params.draftId);

  if (query.error?.code === 'not_found') {
    return (
      <FallbackScreen>
        <EmptyState icon={Archive} title={t('archived.elsewhere')} hint={t('archived.deleted')} />
      </FallbackScreen>
    );
  }
  if (!query.data) {
    return (
      <FallbackScreen>
        <QueryFallback query={query} />
      </FallbackScreen>
    );
  }
  return <LoadedDraft key={query.data.id} draft={query.data} />;
}

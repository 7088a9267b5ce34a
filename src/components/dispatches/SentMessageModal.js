import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { buildSentCopyPath, getSentMessage } from '../../api/dispatches';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDocumentSharing } from '../../hooks/useDocumentSharing';
import { useWorkspaceQuery } from '../../hooks/workspaceQueries';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { ModalCard } from '../common/ModalCard';
import { QueryFallback } from '../common/QueryFallback';
import { ThemedText } from '../common/ThemedText';

export function SentMessageModal({ dispatch, onClose }) {
  const { t } = useTranslation('send');
  const { canEdit } = useWorkspace();
  const query = useWorkspaceQuery(['sentMessage', dispatch.id], http =>
    getSentMessage(http, dispatch),
  );
  const sharing = useDocumentSharing();
  return (
    <ModalCard title={t('copies.messageTitle')} onClose={onClose}>
      <ThemedText variant="strong">{dispatch.subject}</ThemedText>
      {query.data ? (
        <ThemedText selectable>{query.data.text}</ThemedText>
      ) : (
        <QueryFallback query={query} />
      )}
      <ErrorBanner error={sharing.error} />
      {canEdit && (
        <Button
          label={t('copies.shareMessage')}
          icon={Share}
          variant="neutral"
          isLoading={sharing.isPending}
          onPress={() =>
            sharing.mutate({ path: buildSentCopyPath(dispatch), fileName: dispatch.fileName })
          }
        />
      )}
    </ModalCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getDraftVersion, restoreDraftVersion } from '../../../api/drafts';
import { Button } from '../../../components/common/Button';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { ModalCard } from '../../../components/common/ModalCard';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { Column } from '../../../components/layout/Flex';
import { useToast } from '../../../context/ToastContext';
import { useWorkspaceMutation, useWorkspaceQuery } from '../../../hooks/workspaceQueries';
import { SPACING } from '../../../theme/tokens';
import { DocumentPage } from '../document/DocumentPage';
import { DocumentProvider } from '../document/DocumentProvider';
import { DraftEditor } from '../editor/DraftEditor';

function VersionPage({ draft, version: { type, content } }) {
  const [editor] = useState(() => new DraftEditor({ type, ...content, reviewFlags: [] }));
  return (
    <DocumentProvider draft={draft} editor={editor}>
      <DocumentPage />
    </DocumentProvider>
  );
}

export function VersionPreview({ draft, summary, canRestore, onClose }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const showToast = useToast();
  const ids = { draftId: draft.id, versionId: summary.id };
  const query = useWorkspaceQuery(['draftVersion', summary.id], http => getDraftVersion(http, ids));
  const restoreMutation = useWorkspaceMutation(restoreDraftVersion);

  function returnToDraft() {
    onClose();
    showToast(t('versions.restored'));
    navigation.goBack();
  }

  return (
    <ModalCard title={t('versions.number', summary)} onClose={onClose} isFullHeight>
      <ScrollView contentContainerStyle={styles.page}>
        {query.data ? (
          <VersionPage draft={draft} version={query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollView>
      {canRestore && (
        <Column style={styles.footer}>
          <ErrorBanner error={restoreMutation.error} />
          <Button
            label={t('versions.restore')}
            icon={History}
            isLoading={restoreMutation.isPending}
            onPress={() =>
              restoreMutation.mutate(
                { ...ids, version: draft.version },
                { onSuccess: returnToDraft },
              )
            }
          />
        </Column>
      )}
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACING.sm },
  footer: { padding: SPACING.md },
});

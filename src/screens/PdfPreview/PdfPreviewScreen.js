import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { IconButton } from '../../components/common/IconButton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useDocumentSharing } from '../../hooks/useDocumentSharing';
import { useSnapshotQuery } from '../../hooks/useSnapshotQuery';
import { SPACING } from '../../theme/tokens';

/** Only a sent copy is `isShareable`: a draft leaves through Send, which warns and keeps a record. */
export default function PdfPreviewScreen({ route }) {
  const { path, fileName, isShareable } = route.params;
  const { t } = useTranslation('send');
  const styles = useStyles();
  const { PdfView } = useServices();
  const { canEdit } = useWorkspace();
  const query = useSnapshotQuery(['pdf', path], http => http.downloadFile(path, fileName));
  const sharing = useDocumentSharing();
  const [viewerError, setViewerError] = useState(null);

  async function reloadFile() {
    await query.refetch();
    setViewerError(null);
  }

  const shareButton = (
    <IconButton
      icon={Share}
      label={t('share')}
      disabled={sharing.isPending}
      onPress={() => sharing.mutate({ path, fileName })}
    />
  );
  return (
    <Screen
      title={t('preview')}
      subtitle={fileName}
      actions={isShareable && canEdit && shareButton}
    >
      {(!query.data || viewerError || sharing.error) && (
        <View style={styles.notices}>
          {!query.data && <QueryFallback query={query} />}
          <ErrorBanner error={viewerError} onRetry={reloadFile} />
          <ErrorBanner error={sharing.error} />
        </View>
      )}
      {query.data && !viewerError && (
        <PdfView uri={query.data.uri} style={styles.viewer} onError={setViewerError} />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  notices: { gap: SPACING.md, padding: SPACING.lg },
  viewer: { flex: 1, backgroundColor: colors.page },
}));

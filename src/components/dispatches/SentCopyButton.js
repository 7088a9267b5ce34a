import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSentCopyPath } from '../../api/dispatches';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDocumentSharing } from '../../hooks/useDocumentSharing';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { SentMessageModal } from './SentMessageModal';

/** Opens exactly what was sent. A Word file opens through the share sheet, which a viewer may not use. */
export function SentCopyButton({ dispatch }) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const { canEdit } = useWorkspace();
  const sharing = useDocumentSharing();
  const [isMessageOpen, setIsMessageOpen] = useState(false);
  const file = { path: buildSentCopyPath(dispatch), fileName: dispatch.fileName };
  const pressHandlers = {
    pdf: () => navigation.navigate(ROUTE_NAMES.pdfPreview, { ...file, isShareable: true }),
    docx: () => sharing.mutate(file),
    email: () => setIsMessageOpen(true),
  };

  if (dispatch.channel === 'docx' && !canEdit) {
    return null;
  }
  return (
    <>
      <Button
        label={t(`copies.open.${dispatch.channel}`)}
        icon={dispatch.channel === 'email' ? Mail : FileText}
        variant="neutral"
        isCompact
        isLoading={sharing.isPending}
        onPress={pressHandlers[dispatch.channel]}
      />
      <ErrorBanner error={sharing.error} />
      {isMessageOpen && (
        <SentMessageModal dispatch={dispatch} onClose={() => setIsMessageOpen(false)} />
      )}
    </>
  );
}

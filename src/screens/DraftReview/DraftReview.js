import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { SentCopies } from '../../components/dispatches/SentCopies';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useWorkspace } from '../../context/WorkspaceContext';
import { CitationList } from './CitationList';
import { DockedNotice } from './DockedNotice';
import { DocumentPage } from './document/DocumentPage';
import { DocumentProvider } from './document/DocumentProvider';
import { DraftMenu } from './DraftMenu';
import { FilingCard } from './FilingCard';
import { getDraftCapabilities } from './getDraftCapabilities';
import { RegenerateModal } from './RegenerateModal';
import { ReviewFooter } from './ReviewFooter';
import { SiblingDrafts } from './SiblingDrafts';
import { SourceExcerpt } from './source/SourceExcerpt';
import { SourcePanel } from './source/SourcePanel';
import { useSourceViewer } from './source/useSourceViewer';
import { StatusNotice } from './StatusNotice';
import { useDraftCommands } from './useDraftCommands';
import { useVocabularyOffers } from './useVocabularyOffers';

export function DraftReview({ draft, editor }) {
  const { t } = useTranslation('review');
  const { canEdit, invalidateWorkspace } = useWorkspace();
  // "menu", "regenerate" or null.
  const [overlay, setOverlay] = useState(null);
  const { offer, addCorrections } = useVocabularyOffers();
  const commands = useDraftCommands(draft, editor, addCorrections);
  const sourceViewer = useSourceViewer(draft.id);
  const capabilities = getDraftCapabilities(draft, canEdit);
  const closeOverlay = () => setOverlay(null);

  function toggleMenu() {
    Keyboard.dismiss();
    setOverlay(overlay ? null : 'menu');
  }

  return (
    <DocumentProvider
      draft={draft}
      editor={editor}
      isEditable={capabilities.isEditable}
      showSource={sourceViewer.showSource}
    >
      <Screen
        title={capabilities.hasContent ? t(`documentTypes.${draft.type}`) : t('title')}
        subtitle={`${t(`draftStatuses.${draft.status}`)} · ${draft.matter?.title ?? t('filing.unfiled')}`}
        actions={
          (capabilities.hasContent || capabilities.canArchive) && (
            <IconButton
              icon={EllipsisVertical}
              label={t('menu.open')}
              disabled={commands.isPending}
              onPress={toggleMenu}
            />
          )
        }
        footer={capabilities.canSend && overlay !== 'menu' && <ReviewFooter commands={commands} />}
      >
        <ScrollContent onRefresh={invalidateWorkspace}>
          <StatusNotice draft={draft} commands={commands} />
          {capabilities.hasContent && (
            <>
              <FilingCard commands={commands} />
              <DocumentPage />
              <CitationList />
            </>
          )}
          <SourcePanel viewer={sourceViewer} commands={commands} />
          <SiblingDrafts siblings={draft.siblings} />
          <SentCopies draft={draft} />
        </ScrollContent>
        <DockedNotice commands={commands} offer={offer} />
        {sourceViewer.selection && (
          <SourceExcerpt key={sourceViewer.selection.key} viewer={sourceViewer} />
        )}
        {overlay === 'menu' && (
          <DraftMenu
            capabilities={capabilities}
            commands={commands}
            onRegenerate={() => setOverlay('regenerate')}
            onClose={closeOverlay}
          />
        )}
        {overlay === 'regenerate' && (
          <RegenerateModal draft={draft} commands={commands} onClose={closeOverlay} />
        )}
      </Screen>
    </DocumentProvider>
  );
}

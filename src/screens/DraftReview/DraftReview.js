import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useWorkspace } from '../../context/WorkspaceContext';
import { joinDetails } from '../../utils/joinDetails';
import { DockedNotice } from './DockedNotice';
import { DocumentProvider } from './document/DocumentProvider';
import { DraftMenu } from './DraftMenu';
import { getDraftCapabilities } from './getDraftCapabilities';
import { RegenerateModal } from './RegenerateModal';
import { ReviewContent } from './ReviewContent';
import { ReviewFooter } from './ReviewFooter';
import { SourceExcerpt } from './source/SourceExcerpt';
import { useSourceViewer } from './source/useSourceViewer';
import { useDraftCommands } from './useDraftCommands';
import { useFlagScrolling } from './useFlagScrolling';
import { useUnsavedWorkConfirmation } from './useUnsavedWorkConfirmation';
import { useVocabularyOffers } from './useVocabularyOffers';

export function DraftReview({ draft, editor }) {
  const { t } = useTranslation('review');
  const { canEdit, invalidateWorkspace } = useWorkspace();
  // "menu", "regenerate" or null.
  const [overlay, setOverlay] = useState(null);
  const { offer, addCorrections } = useVocabularyOffers();
  const commands = useDraftCommands(draft, editor, addCorrections);
  const sourceViewer = useSourceViewer(draft.id);
  const { scrollViewRef, contentRef, registerFlagView, scrollToFirstFlag } = useFlagScrolling();
  const capabilities = getDraftCapabilities(draft, canEdit);
  const closeOverlay = () => setOverlay(null);
  useUnsavedWorkConfirmation({
    // Back only closes an open menu.
    isEnabled: overlay !== 'menu',
    isEditable: capabilities.isEditable,
    editor,
    corrections: sourceViewer.corrections,
    commands,
  });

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
      registerFlagView={registerFlagView}
    >
      <Screen
        title={capabilities.hasContent ? t(`documentTypes.${draft.type}`) : t('title')}
        subtitle={joinDetails(
          t(`draftStatuses.${draft.status}`),
          draft.matter?.title ?? t('unfiled'),
        )}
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
        footer={
          capabilities.canSend &&
          overlay !== 'menu' && <ReviewFooter commands={commands} onShowFlag={scrollToFirstFlag} />
        }
      >
        <ScrollContent ref={scrollViewRef} onRefresh={invalidateWorkspace}>
          <ReviewContent
            ref={contentRef}
            hasContent={capabilities.hasContent}
            commands={commands}
            sourceViewer={sourceViewer}
          />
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

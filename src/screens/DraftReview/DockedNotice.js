import Archive from 'lucide-react-native/icons/archive';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Banner, BannerButton } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { useWorkspace } from '../../context/WorkspaceContext';
import { SPACING } from '../../theme/tokens';
import { useDocument, useEditorState } from './document/DocumentContext';

function ArchivedNotice({ commands }) {
  const { t } = useTranslation('review');
  const { canEdit } = useWorkspace();
  const isDirty = useEditorState(state => state.isDirty);
  return (
    <Banner
      tone="warning"
      icon={Archive}
      title={t(commands.isArchiveExpected ? 'archived.title' : 'archived.elsewhere')}
      message={isDirty && t('archived.editsKept')}
    >
      {canEdit && (
        <BannerButton
          label={t('restore')}
          disabled={commands.isPending}
          onPress={commands.restoreDraft}
        />
      )}
    </Banner>
  );
}

function ConflictNotice({ commands }) {
  const { t } = useTranslation('review');
  return (
    <Banner tone="warning" title={t('conflict.title')} message={t('conflict.message')}>
      <Button label={t('conflict.keep')} isCompact onPress={commands.keepEdits} />
      <BannerButton label={t('conflict.discard')} onPress={commands.discardEdits} />
    </Banner>
  );
}

/** The most urgent notice, kept in view however far the page is scrolled. `offer` comes last. */
export function DockedNotice({ commands, offer }) {
  const { t } = useTranslation('review');
  const { draft } = useDocument();

  const hasConflict = useEditorState(state => state.conflict !== null);
  const hasStorageFailed = useEditorState(state => state.hasStorageFailed);
  const isDirty = useEditorState(state => state.isDirty);

  // These can arrive during typing. The dock is behind the keyboard, and above it would hide the caret.
  useEffect(() => {
    if (commands.error || hasConflict || hasStorageFailed) {
      Keyboard.dismiss();
    }
  }, [commands.error, hasConflict, hasStorageFailed]);

  function selectNotice() {
    const errorNotice = commands.error && (
      <ErrorBanner error={commands.error} onRetry={commands.retryCommand} />
    );
    // After a 409, the refetched draft gives a notice that also says what to do.
    if (errorNotice && commands.error.status !== 409) {
      return errorNotice;
    }
    if (draft.status === 'archived') {
      return <ArchivedNotice commands={commands} />;
    }
    if (draft.issuedFeeNote && isDirty) {
      return (
        <Banner tone="warning" message={t('issued.unsavedEdits')}>
          <BannerButton label={t('menu.discard')} onPress={commands.discardEdits} />
        </Banner>
      );
    }
    if (hasConflict) {
      return <ConflictNotice commands={commands} />;
    }
    return (
      errorNotice ??
      (hasStorageFailed ? <Banner tone="warning" message={t('storageFailed')} /> : offer)
    );
  }

  const notice = selectNotice();
  return (
    notice && (
      <ScrollView
        style={styles.dock}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {notice}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

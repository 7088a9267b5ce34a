import { usePreventRemove } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import FileX from 'lucide-react-native/icons/file-x';
import History from 'lucide-react-native/icons/history';
import Mic from 'lucide-react-native/icons/mic';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useConfirmation } from '../../context/DialogContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useEntitlementGuard } from '../../hooks/useEntitlementGuard';
import { SPACING } from '../../theme/tokens';
import { useDocument, useEditorState } from './document/DocumentContext';

function useMenuItems({ capabilities, commands, onRegenerate }) {
  const { t } = useTranslation('review');
  const requestConfirmation = useConfirmation();
  const runIfEntitled = useEntitlementGuard();
  const { draft } = useDocument();
  const isDirty = useEditorState(state => state.isDirty);

  const requireConfirmation = (key, runCommand) => async () => {
    const values = { number: draft.issuedFeeNote?.number };
    const request = {
      title: t(`${key}.title`, values),
      message: t(`${key}.message`),
      confirmLabel: t(`${key}.confirm`),
      cancelLabel: t(`${key}.cancel`),
      isDestructive: true,
    };
    if (await requestConfirmation(request)) {
      runCommand();
    }
  };

  return [
    capabilities.canAppend && {
      name: 'dictateMore',
      icon: Mic,
      onPress: () => runIfEntitled(commands.openCapture),
    },
    capabilities.canRegenerate && { name: 'regenerate', icon: RefreshCw, onPress: onRegenerate },
    capabilities.hasContent && { name: 'preview', icon: Eye, onPress: commands.openPreview },
    capabilities.hasContent && { name: 'versions', icon: History, onPress: commands.openVersions },
    capabilities.canReissue && {
      name: 'reissue',
      icon: FileX,
      onPress: requireConfirmation('reissue', commands.reissueFeeNote),
    },
    isDirty && {
      name: 'discard',
      icon: Undo2,
      onPress: requireConfirmation('discard', commands.discardEdits),
    },
    capabilities.canArchive && { name: 'archive', icon: Archive, onPress: commands.archiveDraft },
  ].filter(Boolean);
}

/** An overlay and not a Modal, because iOS cannot open a dialog while a Modal is still closing. */
export function DraftMenu({ onClose, ...itemOptions }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const items = useMenuItems(itemOptions);
  // The back button closes the menu, not the screen.
  usePreventRemove(true, onClose);

  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <Pressable
        role="button"
        aria-label={t('close')}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <ScrollView style={styles.menu} keyboardShouldPersistTaps="handled">
        <RowGroup>
          {items.map(item => (
            <ListRow
              key={item.name}
              icon={item.icon}
              title={t(`menu.${item.name}`)}
              trailing={null}
              onPress={() => selectItem(item)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  backdrop: { alignItems: 'flex-end', padding: SPACING.sm, backgroundColor: colors.backdrop },
  menu: { flexGrow: 0, width: 264, maxWidth: '100%' },
}));

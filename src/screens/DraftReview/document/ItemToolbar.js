import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { useConfirmation } from '../../../context/DialogContext';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { RADII, SPACING } from '../../../theme/tokens';
import { getItems, moveItem, removeItem } from '../editor/contentEdits';
import { useDocument, useEditorState } from './DocumentContext';

/** Moves or removes a block or a fee line. `children` are further buttons. */
export function ItemToolbar({ listName, index, itemId, itemText, children }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { editor } = useDocument();
  const requestConfirmation = useConfirmation();
  const itemCount = useEditorState(state => getItems(state.content, listName).length);

  async function confirmRemoval() {
    const request = {
      title: t(`item.removeTitle.${listName}`),
      message: itemText,
      confirmLabel: t('remove'),
      isDestructive: true,
    };
    if (!itemText || (await requestConfirmation(request))) {
      editor.applyEdit(removeItem, listName, itemId);
    }
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton
        icon={ArrowUp}
        label={t('item.moveUp')}
        size="md"
        disabled={index === 0}
        onPress={() => editor.applyEdit(moveItem, listName, index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('item.moveDown')}
        size="md"
        disabled={index === itemCount - 1}
        onPress={() => editor.applyEdit(moveItem, listName, index, index + 1)}
      />
      <IconButton
        icon={Trash}
        label={t(`item.removeLabel.${listName}`)}
        size="md"
        color="danger"
        onPress={confirmRemoval}
      />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    marginVertical: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
}));

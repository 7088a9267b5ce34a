import { Image } from 'expo-image';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../theme/tokens';

export function PageRow({ uri, index, isLast, onMove, onRemove }) {
  const { t } = useTranslation('capture');
  const styles = useStyles();

  const number = index + 1;

  return (
    <Row gap="xxs" style={styles.row}>
      {/* The default cache policy would leave a copy of the page on disk. */}
      <Image source={uri} cachePolicy="memory" style={styles.thumbnail} />
      <Column fill>
        <ThemedText variant="strong">{t('photo.page', { number })}</ThemedText>
      </Column>
      <IconButton
        icon={ArrowUp}
        label={t('photo.moveUp', { number })}
        size="md"
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('photo.moveDown', { number })}
        size="md"
        disabled={isLast}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        icon={Trash}
        label={t('photo.remove', { number })}
        size="md"
        color="danger"
        onPress={onRemove}
      />
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { padding: SPACING.sm, borderRadius: RADII.tile, backgroundColor: colors.inset },
  thumbnail: {
    width: 56,
    height: 72,
    marginRight: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

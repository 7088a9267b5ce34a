import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../theme/tokens';
import { BrandMark } from '../common/BrandMark';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { Column, Row } from '../layout/Flex';

export function MenuHeader({ onClose }) {
  const { t } = useTranslation('menu');
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.header}>
      <View style={styles.logoTile}>
        <BrandMark size={26} color="onSolid" />
      </View>
      <Column fill gap="xxs">
        <ThemedText variant="title" allowFontScaling={false}>
          {t('appName')}
        </ThemedText>
        <ThemedText variant="caption" color="muted" numberOfLines={1} allowFontScaling={false}>
          {t('tagline')}
        </ThemedText>
      </Column>
      <IconButton icon={X} label={t('closeMenu')} color="muted" onPress={onClose} />
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  header: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: SPACING.md },
  logoTile: { padding: SPACING.sm, borderRadius: RADII.tile, backgroundColor: colors.accent },
}));

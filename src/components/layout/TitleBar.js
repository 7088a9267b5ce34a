import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/createStyleHook';
import { FONT_SCALES, SPACING } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { Column, Row } from './Flex';

/** A drawer screen gets the menu button, and any other screen the back button. */
export function TitleBar({ title, subtitle, actions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  function openDrawer() {
    Keyboard.dismiss();
    navigation.openDrawer();
  }

  return (
    <Row gap="xs" style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
      {navigation.openDrawer ? (
        <IconButton icon={Menu} label={t('openMenu')} onPress={openDrawer} />
      ) : (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <Column fill style={styles.titles}>
        <ThemedText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={FONT_SCALES.maxCompact}
        >
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={FONT_SCALES.maxCompact}
          >
            {subtitle}
          </ThemedText>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    padding: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  titles: { gap: 0 },
}));

import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Inset } from '../../components/common/Inset';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { Column, Row } from '../../components/layout/Flex';
import { CAPTURE_KIND_ICONS } from '../../constants/drafts';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useAppearance } from '../../context/AppearanceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useEntitlementGuard } from '../../hooks/useEntitlementGuard';
import { FONT_SCALES, ICON_SIZES, RADII, SPACING } from '../../theme/tokens';

const SHORTCUT_KINDS = ['photo', 'text'];

function ExampleStrip() {
  const { t } = useTranslation('capture');
  const { colors } = useAppearance();
  return (
    <Inset>
      <Row gap="md">
        <AudioLines size={ICON_SIZES.lg} color={colors.accent} />
        <Column fill>
          <ThemedText variant="small" color="muted" maxFontSizeMultiplier={FONT_SCALES.maxCompact}>
            “{t('examples.fee_note')}”
          </ThemedText>
        </Column>
      </Row>
    </Inset>
  );
}

function CaptureShortcut({ kind, onPress }) {
  const { t } = useTranslation('capture');
  const { colors } = useAppearance();
  const Icon = CAPTURE_KIND_ICONS[kind];
  return (
    <Touchable style={useStyles().shortcut} onPress={onPress}>
      <Icon size={ICON_SIZES.md} color={colors.accent} />
      <ThemedText variant="badge" color="accent" maxFontSizeMultiplier={FONT_SCALES.maxCompact}>
        {t(`tabs.${kind}`)}
      </ThemedText>
    </Touchable>
  );
}

export function DictateCard() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const runIfEntitled = useEntitlementGuard();
  const openCapture = kind =>
    runIfEntitled(() => navigation.navigate(ROUTE_NAMES.capture, { kind }));
  return (
    <Card style={styles.card}>
      <Column gap="xxs">
        <ThemedText variant="overline" color="accent">
          {t('dictate.overline')}
        </ThemedText>
        <ThemedText variant="title">{t('dictate.title')}</ThemedText>
      </Column>
      <ExampleStrip />
      <Row wrap align="stretch">
        <Button
          label={t('capture:tabs.audio')}
          icon={Mic}
          style={styles.button}
          onPress={() => openCapture('audio')}
        />
        {SHORTCUT_KINDS.map(kind => (
          <CaptureShortcut key={kind} kind={kind} onPress={() => openCapture(kind)} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { borderRadius: RADII.panel },
  button: { flexGrow: 1 },
  shortcut: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minWidth: 60,
    minHeight: 56,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
  },
}));

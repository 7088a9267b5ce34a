import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../theme/tokens';
import { BrandMark } from '../common/BrandMark';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Column, Row } from '../layout/Flex';
import { ScrollContent } from '../layout/ScrollContent';

function BrandPanel() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <Column gap="xs" align="center" style={styles.brandPanel}>
      <Row>
        <BrandMark size={32} color="onBrandPanel" />
        <ThemedText variant="display" color="onBrandPanel" allowFontScaling={false}>
          {t('appName')}
        </ThemedText>
      </Row>
      <ThemedText variant="small" color="onBrandPanel" align="center">
        {t('tagline')}
      </ThemedText>
    </Column>
  );
}

/** The frame of the screens that come before a workspace: one centred card under the logo. */
export function BrandedPage({ title, message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <BrandPanel />
          {title && (
            <Column gap="xs">
              <ThemedText role="heading" variant="title">
                {title}
              </ThemedText>
              {message && <ThemedText color="muted">{message}</ThemedText>}
            </Column>
          )}
          {children}
        </Card>
      </ScrollContent>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  page: { flex: 1, backgroundColor: colors.signInPage },
  content: { flexGrow: 1, justifyContent: 'center' },
  card: { alignSelf: 'center', width: '100%', maxWidth: 440 },
  brandPanel: {
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.brandPanel,
  },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../context/SessionContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useIsOnline } from '../../hooks/deviceStatus';
import { SPACING } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { TitleBar } from './TitleBar';

/**
 * The frame of a screen: title bar, offline notice, safe areas and an optional `footer` that stays
 * above the keyboard. `children` is usually a ScrollContent or a PagedList.
 */
export function Screen({ title, subtitle, actions, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const role = useSession().workspace?.membership.role;
  const isOnline = useIsOnline();

  return (
    <View style={[styles.screen, !footer && { paddingBottom: insets.bottom }]}>
      <TitleBar title={title} subtitle={subtitle} actions={actions} />
      {!isOnline && (
        <ThemedText variant="badge" color="warning" align="center" style={styles.offlineNotice}>
          {t('offline.notice', { context: role })}
        </ThemedText>
      )}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  offlineNotice: { padding: SPACING.xs, backgroundColor: colors.warningFill },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));

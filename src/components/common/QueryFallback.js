import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';
import { EmptyState } from './EmptyState';
import { ErrorBanner } from './ErrorBanner';

/** The offline, error or loading state of a `query` that has no data yet. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  if (query.isPaused) {
    return <EmptyState icon={WifiOff} title={t('offline.title')} hint={t('offline.hint')} />;
  }
  if (query.error) {
    return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  }
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xxl } });

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

function CrashNotice({ onRestart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState icon={TriangleAlert} title={t('crash.title')} hint={t('crash.hint')}>
        <Button label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </View>
  );
}

/** Replaces its children with a notice when one of them throws while rendering. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (this.state.hasCrashed) {
      return <CrashNotice onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}

const useStyles = createStyleHook(colors => ({
  page: { flex: 1, justifyContent: 'center', padding: SPACING.lg, backgroundColor: colors.page },
}));

import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';

/** `children` is the button for the next step, if there is one. */
export function EmptyState({ icon, title, hint, children }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={48} isRound />
      <ThemedText variant="section" align="center">
        {title}
      </ThemedText>
      {hint ? (
        <ThemedText variant="small" color="muted" align="center">
          {hint}
        </ThemedText>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: SPACING.xl } });

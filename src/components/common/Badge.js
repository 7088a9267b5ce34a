import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { RADII, SPACING } from '../../theme/tokens';
import { ThemedText } from './ThemedText';

export function Badge({ label, tone = 'accent' }) {
  const { colors } = useAppearance();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      <ThemedText variant="badge" color={tone}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.input, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});

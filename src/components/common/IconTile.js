import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { RADII } from '../../theme/tokens';

/** `tone` is "accent", "success", "warning", "danger" or "muted". */
export function IconTile({ icon: Icon, tone = 'accent', size = 38, isSolid, isRound }) {
  const { colors } = useAppearance();
  const backgroundColor = isSolid ? colors[tone] : colors[`${tone}Fill`];
  return (
    <View
      aria-hidden
      style={[styles.tile, isRound && styles.round, { width: size, height: size, backgroundColor }]}
    >
      <Icon size={size / 2} color={isSolid ? colors.onSolid : colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
  round: { borderRadius: RADII.round },
});

import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { FONT_SCALES, ICON_SIZES, RADII, SPACING } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

/** Tabs of equal width. Each of `options` is `{ value, label, icon? }`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSolid' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            {Icon && <Icon size={ICON_SIZES.sm} color={colors[color]} />}
            <ThemedText
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={FONT_SCALES.maxCompact}
              style={styles.label}
            >
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.button,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

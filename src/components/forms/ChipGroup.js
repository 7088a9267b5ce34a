import { ScrollView, View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

/** One choice among `options` (`{ value, label }`). Without `wrap`, it scrolls across the whole page. */
export function ChipGroup({ label, options, value, onChange, wrap }) {
  const styles = useStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrap]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <ThemedText variant="label" color={isSelected ? 'onSolid' : 'text'}>
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.lg },
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

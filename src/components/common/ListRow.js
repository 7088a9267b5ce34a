import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { ICON_SIZES, SPACING } from '../../theme/tokens';
import { IconTile } from './IconTile';
import { ItemHeading } from './ItemHeading';
import { Touchable } from './Touchable';

/**
 * A row of a RowGroup. `trailing` is an icon or a switch, in place of the chevron that a pressable
 * row has by default. An element with text goes in `accessory`, as in ItemHeading.
 */
export function ListRow({
  icon,
  tone = 'accent',
  title,
  description,
  accessory,
  trailing,
  numberOfLines,
  isSelected,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <ChevronRight size={ICON_SIZES.md} color={colors.muted} />;

  return (
    <Container style={[styles.row, isSelected && styles.selected]} {...props}>
      <ItemHeading
        fill
        leading={icon && <IconTile icon={icon} tone={tone} />}
        title={title}
        titleColor={isSelected ? 'accent' : 'text'}
        description={description}
        accessory={accessory}
        numberOfLines={numberOfLines}
      />
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  selected: { backgroundColor: colors.selectedFill },
}));

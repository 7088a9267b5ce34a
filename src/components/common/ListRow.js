import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { ICON_SIZES, SPACING } from '../../theme/tokens';
import { Column } from '../layout/Flex';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** A row of a RowGroup. `trailing` replaces the chevron that a pressable row has by default. */
export function ListRow({
  icon,
  tone = 'accent',
  title,
  description,
  trailing,
  isSelected,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <ChevronRight size={ICON_SIZES.md} color={colors.muted} />;

  return (
    <Container style={[styles.row, isSelected && styles.selected]} {...props}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column fill gap="xxs">
        <ThemedText variant="strong" color={isSelected ? 'accent' : 'text'}>
          {title}
        </ThemedText>
        {description ? (
          <ThemedText variant="caption" color="muted">
            {description}
          </ThemedText>
        ) : null}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  selected: { backgroundColor: colors.selectedFill },
}));

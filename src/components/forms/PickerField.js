import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { ICON_SIZES, SPACING } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { Row } from '../layout/Flex';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** A field that shows `valueText` and opens a picker. `onClear` makes the value optional. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon: Icon,
  onPress,
  onClear,
  ...props
}) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { colors } = useAppearance();
  return (
    <FieldFrame label={label} {...props}>
      <Row gap="xs">
        <Touchable
          aria-label={`${label}: ${valueText || placeholder}`}
          style={[fieldStyles.box, styles.box]}
          onPress={onPress}
        >
          {Icon && <Icon size={ICON_SIZES.md} color={colors.muted} />}
          <ThemedText color={valueText ? 'text' : 'muted'} style={styles.value}>
            {valueText || placeholder}
          </ThemedText>
          <ChevronDown size={ICON_SIZES.md} color={colors.muted} />
        </Touchable>
        {onClear && valueText ? (
          <IconButton
            icon={X}
            label={t('clearField', { label })}
            size="md"
            color="muted"
            onPress={onClear}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  value: { flex: 1, paddingVertical: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Flex';
import { isOpposingRole } from '../../constants/contacts';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../theme/tokens';
import { RECIPIENT_FIELDS } from './recipients';

/** `selectedField` is "recipients", "cc" or null. */
export function ContactRow({ contact, selectedField, onChange }) {
  const { t } = useTranslation('send');
  const styles = useStyles();
  const toggles = RECIPIENT_FIELDS.map(field => {
    const isSelected = field === selectedField;
    return (
      <Touchable
        key={field}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t(`recipients.toggles.${field}`, { name: contact.name })}
        style={[styles.toggle, isSelected && styles.selected]}
        onPress={() => onChange(isSelected ? null : field)}
      >
        <ThemedText variant="label" color={isSelected ? 'onSolid' : 'muted'}>
          {t(`recipients.fields.${field}`)}
        </ThemedText>
      </Touchable>
    );
  });

  const roleColor = isOpposingRole(contact.role) ? 'warning' : 'muted';
  return (
    <ListRow
      title={contact.name}
      description={
        <>
          <ThemedText variant="caption" color={roleColor}>
            {t(`contactRoles.${contact.role}`)}
          </ThemedText>
          {`\n${contact.email}`}
        </>
      }
      accessory={<Row gap="xs">{toggles}</Row>}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

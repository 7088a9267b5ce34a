import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/common/RowGroup';
import { FormTextField } from '../../components/forms/FormTextField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Column } from '../../components/layout/Flex';
import { SPACING } from '../../theme/tokens';

export function VatFields({ form }) {
  const { t } = useTranslation('settings', { keyPrefix: 'fees' });
  const { field } = useController({ control: form.control, name: 'isVatRegistered' });

  function changeRegistration(isVatRegistered) {
    // An edit left in a hidden field could be refused with a message that nobody sees.
    form.resetField('vatNumber');
    form.resetField('vatRatePct');
    field.onChange(isVatRegistered);
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('isVatRegistered')}
        description={t('isVatRegisteredHint')}
        value={field.value}
        onChange={changeRegistration}
      />
      {field.value && (
        <Column style={styles.fields}>
          <FormTextField
            form={form}
            name="vatNumber"
            label={t('vatNumber')}
            hint={t('vatNumberHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField form={form} name="vatRatePct" label={t('vatRate')} inputMode="decimal" />
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.md } });

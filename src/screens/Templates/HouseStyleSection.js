import { useTranslation } from 'react-i18next';
import { LabeledCard } from '../../components/common/LabeledCard';
import { ChipField } from '../../components/forms/ChipField';
import { FormField } from '../../components/forms/FormField';
import { FormTextField } from '../../components/forms/FormTextField';
import { DATE_PATTERNS, FONTS, formatDateExample, hasSalutation } from './templateExamples';

export function HouseStyleSection({ form, template }) {
  const { t } = useTranslation('templates');
  const fontOptions = FONTS.map(value => ({ value, label: t(`fonts.${value}`) }));
  const dateOptions = Object.keys(DATE_PATTERNS).map(value => ({
    value,
    label: formatDateExample(value),
  }));
  return (
    <LabeledCard label={t('style.title')}>
      <FormField
        component={ChipField}
        form={form}
        name="styleRules.font"
        label={t('style.font')}
        options={fontOptions}
      />
      <FormField
        component={ChipField}
        form={form}
        name="styleRules.dateFormat"
        label={t('style.dateFormat')}
        options={dateOptions}
      />
      {hasSalutation(template) && (
        <FormTextField
          form={form}
          name="styleRules.salutation"
          label={t('style.salutation')}
          placeholder={t('style.defaultSalutation')}
          hint={t('style.salutationHint')}
        />
      )}
      <FormTextField
        form={form}
        name="footerText"
        label={t('style.footer')}
        hint={t('style.footerHint')}
        multiline
      />
    </LabeledCard>
  );
}

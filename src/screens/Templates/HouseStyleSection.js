import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/forms/ChipGroup';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { DATE_PATTERNS, FONTS, formatDateExample, hasSalutation } from './templateExamples';
import { TemplateSection } from './TemplateSection';

function FormChipField({ form, name, label, options }) {
  const { field } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label}>
      <ChipGroup
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        wrap
      />
    </FieldFrame>
  );
}

export function HouseStyleSection({ form, template }) {
  const { t } = useTranslation('templates');
  const fontOptions = FONTS.map(value => ({ value, label: t(`fonts.${value}`) }));
  const dateOptions = Object.keys(DATE_PATTERNS).map(value => ({
    value,
    label: formatDateExample(value),
  }));
  return (
    <TemplateSection title={t('style.title')}>
      <FormChipField
        form={form}
        name="styleRules.font"
        label={t('style.font')}
        options={fontOptions}
      />
      <FormChipField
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
    </TemplateSection>
  );
}

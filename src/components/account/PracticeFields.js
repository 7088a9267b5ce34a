import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../forms/ChipGroup';
import { FieldFrame } from '../forms/FieldFrame';
import { FormTextField } from '../forms/FormTextField';

const JURISDICTIONS = ['ireland', 'england_wales', 'northern_ireland'];

// No jurisdiction is preselected, because it decides the currency and the VAT rate.
export const EMPTY_PRACTICE = { name: '', chambersName: '', jurisdiction: '' };

/** `pathPrefix` locates the fields in the form's values, such as "workspace.". */
export function PracticeFields({ form, pathPrefix = '', nameHint }) {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController({
    control: form.control,
    name: `${pathPrefix}jurisdiction`,
    rules: { required: t('fields.jurisdictionRequired') },
  });
  return (
    <>
      <FormTextField
        form={form}
        name={`${pathPrefix}name`}
        label={t('fields.practiceName')}
        hint={nameHint}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name={`${pathPrefix}chambersName`}
        label={t('fields.chambersName')}
        autoCapitalize="words"
      />
      <FieldFrame
        label={t('fields.jurisdiction')}
        hint={t('fields.jurisdictionHint')}
        errorMessage={fieldState.error?.message}
      >
        <ChipGroup
          label={t('fields.jurisdiction')}
          options={JURISDICTIONS.map(value => ({ value, label: t(`jurisdictions.${value}`) }))}
          value={field.value}
          onChange={field.onChange}
          wrap
        />
      </FieldFrame>
    </>
  );
}

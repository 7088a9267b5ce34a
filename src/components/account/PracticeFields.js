import { useTranslation } from 'react-i18next';
import { ChipField } from '../forms/ChipField';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';

const JURISDICTIONS = ['ireland', 'england_wales', 'northern_ireland'];

// No jurisdiction is preselected, because it decides the currency and the VAT rate.
export const EMPTY_PRACTICE = { name: '', chambersName: '', jurisdiction: '' };

/** `pathPrefix` locates the fields in the form's values, such as "workspace.". */
export function PracticeFields({ form, pathPrefix = '', nameHint }) {
  const { t } = useTranslation('auth');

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
      <FormField
        component={ChipField}
        form={form}
        name={`${pathPrefix}jurisdiction`}
        rules={{ required: t('fields.jurisdictionRequired') }}
        label={t('fields.jurisdiction')}
        hint={t('fields.jurisdictionHint')}
        options={JURISDICTIONS.map(value => ({ value, label: t(`jurisdictions.${value}`) }))}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { FormTextField } from '../forms/FormTextField';

/** The fields by which a dictation is filed to a matter. */
export function MatterIdentityFields({ form }) {
  const { t } = useTranslation('matters');
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label={t('fields.title')}
        placeholder={t('form.titlePlaceholder')}
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="clientName"
        label={t('fields.clientName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="reference"
        label={t('fields.reference')}
        hint={t('form.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { LabeledCard } from '../../components/common/LabeledCard';
import { FormTextField } from '../../components/forms/FormTextField';

export function ProceedingsFields({ form }) {
  const { t } = useTranslation('matters');
  const getFieldProps = name => ({ form, name, label: t(`fields.${name}`), autoCorrect: false });
  return (
    <LabeledCard label={t('form.proceedings')}>
      <FormTextField
        {...getFieldProps('solicitorReference')}
        hint={t('form.solicitorReferenceHint')}
        autoCapitalize="characters"
      />
      <FormTextField {...getFieldProps('court')} autoCapitalize="words" />
      <FormTextField {...getFieldProps('recordNumber')} autoCapitalize="characters" />
      <FormTextField {...getFieldProps('folderPath')} hint={t('form.folderHint')} />
    </LabeledCard>
  );
}

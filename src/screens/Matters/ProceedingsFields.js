import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { SectionHeading } from '../../components/common/SectionHeading';
import { FormTextField } from '../../components/forms/FormTextField';
import { Column } from '../../components/layout/Flex';

export function ProceedingsFields({ form }) {
  const { t } = useTranslation('matters');
  const getFieldProps = name => ({ form, name, label: t(`fields.${name}`), autoCorrect: false });
  return (
    <Column>
      <SectionHeading title={t('form.proceedings')} />
      <Card>
        <FormTextField
          {...getFieldProps('solicitorReference')}
          hint={t('form.solicitorReferenceHint')}
          autoCapitalize="characters"
        />
        <FormTextField {...getFieldProps('court')} autoCapitalize="words" />
        <FormTextField {...getFieldProps('recordNumber')} autoCapitalize="characters" />
        <FormTextField {...getFieldProps('folderPath')} hint={t('form.folderHint')} />
      </Card>
    </Column>
  );
}

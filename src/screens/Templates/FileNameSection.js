import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { LabeledCard } from '../../components/common/LabeledCard';
import { ThemedText } from '../../components/common/ThemedText';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { Row } from '../../components/layout/Flex';
import { buildFileNameExample, FILE_NAME_TOKENS, findUnknownToken } from './templateExamples';

export function FileNameSection({ form, template }) {
  const { t } = useTranslation('templates');
  const pattern = useWatch({ control: form.control, name: 'fileNamePattern' });
  const unknownToken = findUnknownToken(pattern);
  const unusedTokens = FILE_NAME_TOKENS.filter(name => !pattern.includes(`{${name}}`));

  function appendToken(name) {
    const separator = /[\w}]$/.test(pattern) && !pattern.endsWith('_') ? '_' : '';
    form.setValue('fileNamePattern', `${pattern}${separator}{${name}}`, { shouldDirty: true });
  }

  return (
    <LabeledCard label={t('fileName.title')}>
      <FormTextField
        form={form}
        name="fileNamePattern"
        label={t('fileName.pattern')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldFrame label={t('fileName.example')}>
        <ThemedText variant="small" color={unknownToken ? 'danger' : 'text'}>
          {unknownToken
            ? t('fileName.unknownToken', { token: unknownToken })
            : buildFileNameExample(pattern, t(`documentTypes.${template.docType}`))}
        </ThemedText>
      </FieldFrame>
      <Row wrap>
        {unusedTokens.map(name => (
          <Button
            key={name}
            label={t(`fileName.tokens.${name}`)}
            aria-label={t('fileName.addToken', { name: t(`fileName.tokens.${name}`) })}
            icon={Plus}
            variant="neutral"
            isCompact
            onPress={() => appendToken(name)}
          />
        ))}
      </Row>
    </LabeledCard>
  );
}

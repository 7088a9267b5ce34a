import { useTranslation } from 'react-i18next';
import { LabeledCard } from '../../components/common/LabeledCard';
import { ThemedText } from '../../components/common/ThemedText';
import { Column } from '../../components/layout/Flex';
import { TEXT_FIELDS } from './matterFormValues';

export function MatterFacts({ matter }) {
  const { t } = useTranslation('matters');
  return (
    <LabeledCard label={t('picker.label')}>
      {TEXT_FIELDS.filter(name => matter[name]).map(name => (
        <Column key={name} accessible gap="xxs">
          <ThemedText variant="caption" color="muted">
            {t(`fields.${name}`)}
          </ThemedText>
          <ThemedText variant="strong" selectable>
            {matter[name]}
          </ThemedText>
        </Column>
      ))}
    </LabeledCard>
  );
}

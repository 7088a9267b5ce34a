import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { Column } from '../../components/layout/Flex';

const FIELD_NAMES = [
  'clientName',
  'reference',
  'solicitorReference',
  'court',
  'recordNumber',
  'folderPath',
];

export function MatterFacts({ matter }) {
  const { t } = useTranslation('matters');
  return (
    <Card>
      {FIELD_NAMES.filter(name => matter[name]).map(name => (
        <Column key={name} accessible gap="xxs">
          <ThemedText variant="caption" color="muted">
            {t(`fields.${name}`)}
          </ThemedText>
          <ThemedText variant="strong" selectable>
            {matter[name]}
          </ThemedText>
        </Column>
      ))}
    </Card>
  );
}

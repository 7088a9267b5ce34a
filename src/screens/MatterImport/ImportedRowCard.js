import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { describeMatter } from '../../components/matters/describeMatter';
import { joinDetails } from '../../utils/joinDetails';
import { OUTCOME_TONES } from './importOutcomes';

const describeContact = ({ name, firm, email }) => joinDetails(...new Set([name, firm, email]));

export function ImportedRowCard({ row }) {
  const { t } = useTranslation('matters');
  const { matter, outcome } = row;
  const title = matter?.title ?? row.excerpt;
  return (
    <Card>
      <Column gap="xxs">
        <Row justify="space-between">
          <ThemedText variant="overline" color="muted">
            {t('import.line', { number: row.lineNumber })}
          </ThemedText>
          <Badge label={t(`import.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
        </Row>
        {title ? <ThemedText variant="strong">{title}</ThemedText> : null}
        {matter && (
          <ThemedText variant="small" color="muted">
            {[describeMatter(matter), ...matter.contacts.map(describeContact)].join('\n')}
          </ThemedText>
        )}
        {row.message && (
          <ThemedText variant="small" color={OUTCOME_TONES[outcome]}>
            {row.message}
          </ThemedText>
        )}
      </Column>
    </Card>
  );
}

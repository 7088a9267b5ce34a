import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { GroupLabel } from '../../components/common/GroupLabel';
import { IconTile } from '../../components/common/IconTile';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { DOCUMENT_TYPE_ICONS } from '../../constants/drafts';

const EXAMPLE_TYPES = ['fee_note', 'attendance_note', 'email'];

export function ExamplePhrases({ kind }) {
  const { t } = useTranslation('capture');
  return (
    <Card>
      <GroupLabel>{t(`examples.titles.${kind}`)}</GroupLabel>
      {EXAMPLE_TYPES.map(type => (
        <Row key={type} gap="md">
          <IconTile icon={DOCUMENT_TYPE_ICONS[type]} />
          <Column fill>
            <ThemedText variant="small">“{t(`examples.${type}`)}”</ThemedText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

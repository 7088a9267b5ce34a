import { Column } from '../layout/Flex';
import { Card } from './Card';
import { GroupLabel } from './GroupLabel';

export function LabeledCard({ label, ...cardProps }) {
  return (
    <Column gap="sm">
      {label ? <GroupLabel>{label}</GroupLabel> : null}
      <Card {...cardProps} />
    </Column>
  );
}

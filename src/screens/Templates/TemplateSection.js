import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { Column } from '../../components/layout/Flex';

export function TemplateSection({ title, children }) {
  return (
    <Column gap="sm">
      <ThemedText role="heading" variant="overline" color="accent">
        {title}
      </ThemedText>
      <Card>{children}</Card>
    </Column>
  );
}

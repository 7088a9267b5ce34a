import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { ThemedText } from './ThemedText';

export function ProgressCard({ title, progressPct, hint }) {
  return (
    <Card>
      <ThemedText variant="section">{title}</ThemedText>
      <ProgressBar label={title} fraction={progressPct / 100} />
      <ThemedText variant="small" color="muted">
        {hint}
      </ThemedText>
    </Card>
  );
}

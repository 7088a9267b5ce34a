import { useTranslation } from 'react-i18next';
import { ThemedText } from '../../components/common/ThemedText';
import { useWorkspace } from '../../context/WorkspaceContext';

function getDayPeriod(hour) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeGreeting() {
  const { t } = useTranslation('home');
  const { displayName } = useWorkspace().workspace.membership;
  return (
    <ThemedText variant="display" numberOfLines={3}>
      {t(`greetings.${getDayPeriod(new Date().getHours())}`)}
      {'\n'}
      <ThemedText variant="display" color="accent">
        {displayName}
      </ThemedText>
    </ThemedText>
  );
}

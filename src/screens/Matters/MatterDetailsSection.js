import { StyleSheet } from 'react-native';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useWorkspace } from '../../context/WorkspaceContext';
import { SPACING } from '../../theme/tokens';
import { MatterContacts } from './MatterContacts';
import { MatterFacts } from './MatterFacts';
import { MatterStatusButton } from './MatterStatusButton';

export function MatterDetailsSection({ matter, header }) {
  const { canEdit, invalidateWorkspace } = useWorkspace();
  return (
    <ScrollContent onRefresh={invalidateWorkspace} contentContainerStyle={styles.content}>
      {header}
      <MatterContacts contacts={matter.contacts} />
      <MatterFacts matter={matter} />
      {canEdit && <MatterStatusButton matter={matter} />}
    </ScrollContent>
  );
}

// PagedList's spacing, so that `header` does not move between sections.
const styles = StyleSheet.create({ content: { gap: SPACING.md } });

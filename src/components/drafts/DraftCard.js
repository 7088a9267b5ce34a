import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { regenerateDraft } from '../../api/drafts';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useItemMutation } from '../../hooks/useItemMutation';
import { SPACING } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Inset } from '../common/Inset';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { DraftCardButton, DraftCardFooter } from './DraftCardFooter';
import { DraftHeading } from './DraftHeading';
import { DraftStatusLine } from './DraftStatusLine';

function RetryFooter({ draft: { id, version } }) {
  const { t } = useTranslation();
  const retry = useItemMutation(id, regenerateDraft);
  return (
    <DraftCardFooter error={retry.error}>
      <DraftCardButton
        label={t('retry')}
        icon={RotateCw}

        isLoading={retry.isPending}
        onPress={() => retry.mutate({ id, version })}
      />
    </DraftCardFooter>
  );
}

/** Opens the draft when pressed. `footer` is a DraftCardFooter. */
export function DraftCard({ draft, excerpt = draft.excerpt, footer }) {
  const { t } = useTranslation('drafts');

  const navigation = useNavigation();
  const { canEdit } = useWorkspace();
  const hasFailed = draft.status === 'failed';

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate(ROUTE_NAMES.draftReview, { draftId: draft.id })}
      >
        <DraftHeading draft={draft} />
        {excerpt ? (
          <Inset>
            <ThemedText variant="small" numberOfLines={3}>
              {excerpt}
            </ThemedText>
          </Inset>
        ) : null}
        {draft.status === 'processing' && (
          <ProgressBar label={t('card.progress')} fraction={draft.progressPct / 100} />
        )}
        {hasFailed && (
          <ThemedText variant="small" color="danger">
            {draft.lastError}
          </ThemedText>
        )}
        <DraftStatusLine draft={draft} />
      </Touchable>
      {hasFailed && canEdit && <RetryFooter draft={draft} />}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg },
});

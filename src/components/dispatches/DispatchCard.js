import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatTimestamp } from '../../utils/dates';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';
import { Column, Row } from '../layout/Flex';
import { DispatchDecision } from './DispatchDecision';
import { getDispatchOutcome, isSharedFile, OUTCOME_APPEARANCES } from './dispatchOutcome';
import { SentCopyButton } from './SentCopyButton';

export function DispatchCard({ dispatch }) {
  const { t } = useTranslation('send');
  const { colors } = useAppearance();
  const outcome = getDispatchOutcome(dispatch);
  const [initialOutcome] = useState(outcome);
  const timestamp = formatTimestamp(dispatch.sentAt ?? dispatch.createdAt);

  useAnnouncement(outcome !== initialOutcome && t(`outcomes.${outcome}`));
  return (
    <Card>
      <Row gap="md">
        <IconTile size={48} isRound {...OUTCOME_APPEARANCES[outcome]} />
        <Column fill gap="xxs">
          <ThemedText variant="title">{t(`outcomes.${outcome}`)}</ThemedText>
          <ThemedText variant="caption" color="muted">
            {t('copies.byline', { name: dispatch.senderName, timestamp })}
          </ThemedText>
        </Column>
        {outcome === 'sending' && <ActivityIndicator aria-hidden color={colors.accent} />}
      </Row>
      <Column gap="xxs">
        <ThemedText variant="label" numberOfLines={2}>
          {isSharedFile(dispatch) ? dispatch.fileName : dispatch.subject}
        </ThemedText>
        {['recipients', 'cc']
          .filter(field => dispatch[field].length > 0)
          .map(field => (
            <ThemedText key={field} variant="small" color="muted">
              {t(`copies.${field}`, { addresses: dispatch[field].join(', ') })}
            </ThemedText>
          ))}
      </Column>
      <DispatchDecision dispatch={dispatch} />
      {dispatch.hasCopy && <SentCopyButton dispatch={dispatch} />}
    </Card>
  );
}

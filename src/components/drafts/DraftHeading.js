import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPE_ICONS } from '../../constants/drafts';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';
import { Column, Row } from '../layout/Flex';
import { CAPTURE_KIND_ICONS } from '../outbox/captureKindIcons';

export function DraftHeading({ draft }) {
  const { t } = useTranslation('drafts');
  // Until a draft has content, its type and its matter are not known.
  const hasContent = draft.title !== '';
  const icon = hasContent ? DOCUMENT_TYPE_ICONS[draft.type] : CAPTURE_KIND_ICONS[draft.captureKind];
  const matterTitle = draft.matter?.title ?? (hasContent && t('card.unfiled'));
  const subtitle = [draft.issuedFeeNote?.number, matterTitle].filter(Boolean).join(' · ');

  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Column fill gap="xxs">
        <ThemedText variant="strong" numberOfLines={2}>
          {draft.title || t(`captureKinds.${draft.captureKind}`)}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </ThemedText>
        ) : null}
      </Column>
    </Row>
  );
}

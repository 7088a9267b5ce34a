import { useTranslation } from 'react-i18next';
import { CAPTURE_KIND_ICONS, DOCUMENT_TYPE_ICONS } from '../../constants/drafts';
import { joinDetails } from '../../utils/joinDetails';
import { IconTile } from '../common/IconTile';
import { ItemHeading } from '../common/ItemHeading';

export function DraftHeading({ draft }) {
  const { t } = useTranslation('drafts');
  // Until a draft has content, its type and its matter are not known.
  const hasContent = draft.title !== '';
  const icon = hasContent ? DOCUMENT_TYPE_ICONS[draft.type] : CAPTURE_KIND_ICONS[draft.captureKind];
  const matterTitle = draft.matter?.title ?? (hasContent && t('unfiled'));

  return (
    <ItemHeading
      leading={<IconTile icon={icon} />}
      title={draft.title || t(`captureKinds.${draft.captureKind}`)}
      description={joinDetails(draft.issuedFeeNote?.number, matterTitle)}
      numberOfLines={2}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { DOCUMENT_TYPE_ICONS } from '../../constants/drafts';
import { ROUTE_NAMES } from '../../constants/routeNames';

/** A sibling replaces this screen, so that no draft ever has two editors open. */
export function SiblingDrafts({ siblings }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  if (siblings.length === 0) {
    return null;
  }
  return (
    <RowGroup label={t('siblings')}>
      {siblings.map(({ id, type, title, status }) => (
        <ListRow
          key={id}
          icon={DOCUMENT_TYPE_ICONS[type]}
          title={title || t(`documentTypes.${type}`)}
          description={t(`draftStatuses.${status}`)}
          onPress={() => navigation.replace(ROUTE_NAMES.draftReview, { draftId: id })}
        />
      ))}
    </RowGroup>
  );
}

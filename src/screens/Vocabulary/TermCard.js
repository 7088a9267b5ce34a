import BookA from 'lucide-react-native/icons/book-a';
import Replace from 'lucide-react-native/icons/replace';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';

export function TermCard({ entry: { term, misheardAs }, onPress }) {
  const { t } = useTranslation('vocabulary');
  return (
    <RowGroup>
      <ListRow
        icon={misheardAs ? Replace : BookA}
        title={term}
        description={misheardAs && t('replaces', { misheardAs })}
        onPress={onPress}
      />
    </RowGroup>
  );
}

import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useMatter } from '../../hooks/useMatter';
import { MatterForm } from './MatterForm';

export default function MatterFormScreen({ route }) {
  const { t } = useTranslation('matters');
  const matterId = route.params?.matterId;
  const query = useMatter(matterId);

  if (matterId && !query.data) {
    return (
      <Screen title={t('editMatter')}>
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      </Screen>
    );
  }
  return <MatterForm matter={query.data} />;
}

import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useEntitlementGuard } from '../../hooks/useEntitlementGuard';
import { useMatter } from '../../hooks/useMatter';
import { MatterSections } from './MatterSections';

export default function MatterDetailScreen({ navigation, route }) {
  const { t } = useTranslation('matters');
  const { matterId } = route.params;
  const { canEdit } = useWorkspace();
  const runIfEntitled = useEntitlementGuard();
  const query = useMatter(matterId);
  const openCapture = () => navigation.navigate(ROUTE_NAMES.capture, { matterId });
  const openForm = () => navigation.navigate(ROUTE_NAMES.matterForm, { matterId });

  return (
    <Screen
      title={t('picker.label')}
      actions={
        canEdit && (
          <IconButton icon={Pencil} label={t('editMatter')} color="accent" onPress={openForm} />
        )
      }
      footer={
        canEdit && (
          <Button
            label={t('detail.dictate')}
            icon={Mic}
            onPress={() => runIfEntitled(openCapture)}
          />
        )
      }
    >
      {query.data ? (
        <MatterSections matter={query.data} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}

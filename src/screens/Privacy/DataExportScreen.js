import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { listExports } from '../../api/privacy';
import { ListRow } from '../../components/common/ListRow';
import { QueryFallback } from '../../components/common/QueryFallback';
import { RowGroup } from '../../components/common/RowGroup';
import { ThemedText } from '../../components/common/ThemedText';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { JOB_POLL_INTERVAL_MS } from '../../constants/polling';
import { useWorkspaceQuery } from '../../hooks/workspaceQueries';
import { ExportControls } from './ExportControls';
import { ExportStatus, isExportUnfinished } from './ExportStatus';

const CONTENT_ICONS = { documents: FileText, media: Mic, records: Database };

export default function DataExportScreen() {
  const { t } = useTranslation('privacy');
  const query = useWorkspaceQuery(['exports'], listExports, {
    refetchInterval: ({ state }) =>
      isExportUnfinished(state.data?.items[0]) && JOB_POLL_INTERVAL_MS,
  });
  const dataExport = query.data?.items[0];

  return (
    <Screen
      title={t('export.title')}
      footer={query.data && <ExportControls dataExport={dataExport} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {(!query.data || query.error) && <QueryFallback query={query} />}
        {dataExport && <ExportStatus dataExport={dataExport} />}
        <RowGroup label={t('export.contents.label')}>
          {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`export.contents.${name}.title`)}
              description={t(`export.contents.${name}.description`)}
            />
          ))}
        </RowGroup>
        <ThemedText variant="small" color="muted">
          {t('export.caution')}
        </ThemedText>
      </ScrollContent>
    </Screen>
  );
}

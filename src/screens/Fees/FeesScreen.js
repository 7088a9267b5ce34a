import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/layout/Screen';
import { useWorkspace } from '../../context/WorkspaceContext';
import { FeeList } from './FeeList';
import { FeeReportModal } from './FeeReportModal';

export default function FeesScreen() {
  const { t } = useTranslation('fees');
  const { isOwner } = useWorkspace();
  const [isReportModalOpen, setIsReportModalOpen] = useState(false);

  return (
    <Screen
      title={t('screens.Fees')}
      actions={
        isOwner && (
          <Button
            label={t('reports.title')}
            variant="link"
            isCompact
            onPress={() => setIsReportModalOpen(true)}
          />
        )
      }
    >
      <FeeList />
      {isReportModalOpen && <FeeReportModal onClose={() => setIsReportModalOpen(false)} />}
    </Screen>
  );
}

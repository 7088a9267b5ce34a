import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BannerButton } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import {
  DELETION_CONFIRMATION,
  DeletionConfirmationField,
} from '../../components/forms/DeletionConfirmationField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useSession } from '../../context/SessionContext';
import { DeletionConsequences } from './DeletionConsequences';
import { useAccountDeletion } from './useAccountDeletion';

/** Also shown to a user who has no workspace, so nothing in it may call useWorkspace. */
export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('privacy');
  const { workspace } = useSession();
  const deletion = useAccountDeletion();
  const [isConfirmed, setIsConfirmed] = useState(false);

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button
            label={t('deletion.submit')}
            variant="danger"
            disabled={!isConfirmed}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(DELETION_CONFIRMATION)}
          />
        </>
      }
    >
      <ScrollContent>
        <DeletionConsequences />
        {workspace?.membership.role === 'owner' && (
          <Banner
            tone="warning"
            title={t('deletion.exportFirst.title')}
            message={t('deletion.exportFirst.message')}
          >
            <BannerButton
              label={t('export.title')}
              onPress={() => navigation.navigate(ROUTE_NAMES.dataExport)}
            />
          </Banner>
        )}
        <Card>
          <DeletionConfirmationField hint={t('deletion.irreversible')} onChange={setIsConfirmed} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

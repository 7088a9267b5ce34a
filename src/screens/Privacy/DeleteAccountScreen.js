import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { TextField } from '../../components/forms/TextField';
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
  const [typedText, setTypedText] = useState('');
  const confirmation = typedText.trim();

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button
            label={t('deletion.submit')}
            variant="danger"
            disabled={confirmation !== 'DELETE'}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(confirmation)}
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
            <Button
              label={t('export.title')}
              variant="neutral"
              isCompact
              onPress={() => navigation.navigate(ROUTE_NAMES.dataExport)}
            />
          </Banner>
        )}
        <Card>
          <TextField
            label={t('deletion.confirmation')}
            hint={t('deletion.irreversible')}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

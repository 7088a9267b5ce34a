import { useTranslation } from 'react-i18next';
import { createWorkspace } from '../../api/workspaces';
import { EMPTY_PRACTICE, PracticeFields } from '../../components/account/PracticeFields';
import { Card } from '../../components/common/Card';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useServerForm } from '../../hooks/useServerForm';

export default function NewPracticeScreen() {
  const { t } = useTranslation('auth');
  const { http } = useServices();
  const { user, reloadAccount, selectWorkspace } = useSession();
  const form = useServerForm({
    defaultValues: { ...EMPTY_PRACTICE, name: user.displayName },
    onSubmit: async values => {
      // A refusal may mean that an earlier attempt succeeded, so the account reloads either way.
      const workspace = await createWorkspace(http, values).catch(error => {
        reloadAccount();
        throw error;
      });
      await reloadAccount();
      await selectWorkspace(workspace.id);
    },
  });

  return (
    <Screen
      title={t('onboarding.start')}
      subtitle={t('signUp.barrister.message')}
      footer={<SubmitControls form={form} label={t('signUp.barrister.submit')} />}
    >
      <ScrollContent>
        <Card>
          <PracticeFields form={form} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

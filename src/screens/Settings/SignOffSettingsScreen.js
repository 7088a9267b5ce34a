import { useTranslation } from 'react-i18next';
import { updateProfile } from '../../api/members';
import { DisplayNameField } from '../../components/account/credentialFields';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/forms/FormTextField';
import { useWorkspace } from '../../context/WorkspaceContext';
import { SettingsFormFrame } from './SettingsFormFrame';
import { useSettingsForm } from './useSettingsForm';

export default function SignOffSettingsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const { workspace, isOwner } = useWorkspace();
  const form = useSettingsForm({
    record: workspace.membership,
    selectValues: ({ displayName, signOff }) => ({ displayName, signOff }),
    saveChanges: updateProfile,
  });

  return (
    <SettingsFormFrame title={t('title')} form={form}>
      <Card>
        <DisplayNameField form={form} hint={t(isOwner ? 'ownerNameHint' : 'memberNameHint')} />
        <FormTextField
          form={form}
          name="signOff"
          label={t('signOff')}
          hint={t('signOffHint')}
          multiline
        />
      </Card>
    </SettingsFormFrame>
  );
}

import { useTranslation } from 'react-i18next';
import { changePassword } from '../../api/auth';
import { NewPasswordField, PasswordField } from '../../components/account/credentialFields';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { useSession } from '../../context/SessionContext';
import { SettingsFormFrame } from './SettingsFormFrame';
import { useSettingsForm } from './useSettingsForm';

export default function PasswordSettingsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'password' });
  const { hasPassword } = useSession().user;
  const form = useSettingsForm({
    selectValues: () => ({ currentPassword: '', newPassword: '' }),
    saveChanges: changePassword,
  });

  return (
    <SettingsFormFrame title={t('title')} form={form}>
      <Card>
        {hasPassword && (
          <PasswordField
            form={form}
            name="currentPassword"
            label={t('current')}
            hint={t('currentHint')}
          />
        )}
        <NewPasswordField form={form} />
      </Card>
      <Banner message={t('notice')} />
    </SettingsFormFrame>
  );
}

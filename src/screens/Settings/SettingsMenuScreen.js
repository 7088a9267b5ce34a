import { useTranslation } from 'react-i18next';
import { VerifyEmailBanner } from '../../components/account/VerifyEmailBanner';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useSession } from '../../context/SessionContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { AppearanceSelector } from './AppearanceSelector';
import { PersonalGroup, PracticeGroup, PrivacyGroup } from './settingsGroups';

export default function SettingsMenuScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { canEdit } = useWorkspace();
  return (
    <Screen title={t('screens.Settings')} subtitle={user.email}>
      <ScrollContent>
        <VerifyEmailBanner />
        <PersonalGroup />
        {canEdit && <PracticeGroup />}
        <AppearanceSelector />
        <PrivacyGroup />
      </ScrollContent>
    </Screen>
  );
}

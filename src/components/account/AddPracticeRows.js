import Scale from 'lucide-react-native/icons/scale';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { JoinPracticeModal } from './JoinPracticeModal';

/** The ways to get another workspace. A user may own only one. */
export function AddPracticeRows({ onStartPractice }) {
  const { t } = useTranslation('auth');
  const { workspaces } = useSession();
  const [isJoining, setIsJoining] = useState(false);
  const ownsWorkspace = workspaces.some(({ membership }) => membership.role === 'owner');

  return (
    <>
      <RowGroup>
        <ListRow
          icon={UserPlus}
          title={t('invitation.title')}
          description={t('onboarding.joinHint')}
          onPress={() => setIsJoining(true)}
        />
        {!ownsWorkspace && (
          <ListRow
            icon={Scale}
            title={t('onboarding.start')}
            description={t('signUp.barrister.message')}
            onPress={onStartPractice}
          />
        )}
      </RowGroup>
      {isJoining && <JoinPracticeModal onClose={() => setIsJoining(false)} />}
    </>
  );
}

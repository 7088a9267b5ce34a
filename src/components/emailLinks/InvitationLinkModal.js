import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { JoinPracticeModal } from '../account/JoinPracticeModal';
import { Button } from '../common/Button';
import { ModalCard } from '../common/ModalCard';
import { ThemedText } from '../common/ThemedText';

/** Holds an invitation until the user has signed in and has a name, then offers to accept it. */
export function InvitationLinkModal({ token, onUsed, onClose }) {
  const { t } = useTranslation('auth');
  const { user } = useSession();
  const [isNoticeOpen, setIsNoticeOpen] = useState(!user);
  const closeNotice = () => setIsNoticeOpen(false);

  if (user?.displayName) {
    return <JoinPracticeModal token={token} onAccepted={onUsed} onClose={onClose} />;
  }
  return (
    isNoticeOpen && (
      <ModalCard title={t('invitation.received')} onClose={closeNotice}>
        <ThemedText color="muted">{t('invitation.signInFirst')}</ThemedText>
        <Button label={t('continue')} onPress={closeNotice} />
      </ModalCard>
    )
  );
}

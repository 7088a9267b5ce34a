import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { Banner, BannerButton } from '../common/Banner';
import { VerifyEmailModal } from './VerifyEmailModal';

/** Renders nothing once the user's email address is verified. */
export function VerifyEmailBanner() {
  const { t } = useTranslation('auth');
  const { email, isEmailVerified } = useSession().user;
  const [isModalOpen, setIsModalOpen] = useState(false);
  if (isEmailVerified) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={MailWarning}
      title={t('verify.title')}
      message={t('verify.message', { email })}
    >
      <BannerButton label={t('verify.open')} onPress={() => setIsModalOpen(true)} />
      {isModalOpen && <VerifyEmailModal email={email} onClose={() => setIsModalOpen(false)} />}
    </Banner>
  );
}

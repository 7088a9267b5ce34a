import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { verifyLink } from '../../api/auth';
import { LINK_PURPOSES } from '../../constants/linkPurposes';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { Banner } from '../common/Banner';
import { ErrorBanner } from '../common/ErrorBanner';
import { ModalCard } from '../common/ModalCard';
import { LinkSignInForm } from './LinkSignInForm';

/** Verifies the signed-in user's address. It shows a modal only if that fails. */
function AddressVerification({ token, onVerified, onClose }) {
  const { t } = useTranslation('auth');
  const { http } = useServices();
  const { reloadAccount } = useSession();
  const showToast = useToast();
  const { mutate: verifyAddress, error } = useMutation({
    mutationFn: () => verifyLink(http, { token }),
    onSuccess: () => {
      reloadAccount();
      showToast(t('verify.done'));
      onVerified();
    },
  });

  useEffect(() => verifyAddress(), [verifyAddress]);

  return (
    error && (
      <ModalCard title={t('link.failed')} onClose={onClose}>
        <ErrorBanner error={error} onRetry={verifyAddress} />
      </ModalCard>
    )
  );
}

/** Acts on a sign-in, verification or password reset link. */
export function AccountLinkModal({ purpose, token, onUsed, onClose }) {
  const { t } = useTranslation('auth');
  // Fixed at mount, so that signing in with the link does not present it a second time.
  const [wasSignedIn] = useState(Boolean(useSession().user));
  const isReset = purpose === LINK_PURPOSES.passwordReset;

  function closeUsedLink() {
    onUsed();
    onClose();
  }

  if (wasSignedIn && !isReset) {
    return <AddressVerification token={token} onVerified={closeUsedLink} onClose={onClose} />;
  }
  return (
    <ModalCard title={t(isReset ? 'link.choosePassword' : 'link.signingIn')} onClose={onClose}>
      {wasSignedIn ? (
        <Banner message={t('link.signOutToReset')} />
      ) : (
        <LinkSignInForm purpose={purpose} token={token} onSignedIn={closeUsedLink} />
      )}
    </ModalCard>
  );
}

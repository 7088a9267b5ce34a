import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { AccountLinkModal } from '../components/emailLinks/AccountLinkModal';
import { InvitationLinkModal } from '../components/emailLinks/InvitationLinkModal';
import { LINK_PURPOSES } from '../constants/linkPurposes';
import { parseEmailLink } from '../utils/parseEmailLink';

/** Acts on the emailed link that launched the app, and on any that arrives while it runs. */
export function EmailLinkHandler() {
  const [accountLink, setAccountLink] = useState(null);
  // Separate state, because an invited user may open a sign-in link before they can accept.
  const [invitationLink, setInvitationLink] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      const link = parseEmailLink(url);
      if (link?.purpose === LINK_PURPOSES.invitation) {
        setInvitationLink(link);
      } else if (link) {
        setAccountLink(link);
      }
    }
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  if (accountLink) {
    return (
      <AccountLinkModal
        key={accountLink.token}
        {...accountLink}
        onClose={() => setAccountLink(null)}
      />
    );
  }
  return (
    invitationLink && (
      <InvitationLinkModal
        key={invitationLink.token}
        token={invitationLink.token}
        onClose={() => setInvitationLink(null)}
      />
    )
  );
}

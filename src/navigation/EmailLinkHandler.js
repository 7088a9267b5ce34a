import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { AccountLinkModal } from '../components/emailLinks/AccountLinkModal';
import { InvitationLinkModal } from '../components/emailLinks/InvitationLinkModal';
import { LINK_PURPOSES } from '../constants/linkPurposes';
import { useServices } from '../context/ServicesContext';
import { isInitialLinkUsed, markInitialLinkUsed } from '../services/initialLink';
import { parseEmailLink } from '../utils/parseEmailLink';

/** Acts on the emailed link that launched the app, and on any that arrives while it runs. */
export function EmailLinkHandler() {
  const { keyValueStore } = useServices();
  const [accountLink, setAccountLink] = useState(null);
  // Separate state, because an invited user may open a sign-in link before they can accept.
  const [invitationLink, setInvitationLink] = useState(null);

  useEffect(() => {
    function openLink(link) {
      if (link?.purpose === LINK_PURPOSES.invitation) {
        setInvitationLink(link);
      } else if (link) {
        setAccountLink(link);
      }
    }
    async function openInitialLink() {
      const link = parseEmailLink(await Linking.getInitialURL());
      if (link && !(await isInitialLinkUsed(keyValueStore, link))) {
        openLink({ ...link, isInitial: true });
      }
    }
    openInitialLink();
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openLink(parseEmailLink(url)),
    );
    return () => subscription.remove();
  }, [keyValueStore]);

  const markUsed = link => link.isInitial && markInitialLinkUsed(keyValueStore, link);

  if (accountLink) {
    return (
      <AccountLinkModal
        key={accountLink.token}
        purpose={accountLink.purpose}
        token={accountLink.token}
        onUsed={() => markUsed(accountLink)}
        onClose={() => setAccountLink(null)}
      />
    );
  }
  return (
    invitationLink && (
      <InvitationLinkModal
        key={invitationLink.token}
        token={invitationLink.token}
        onUsed={() => markUsed(invitationLink)}
        onClose={() => setInvitationLink(null)}
      />
    )
  );
}

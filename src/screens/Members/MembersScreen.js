import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listMembers } from '../../api/members';
import { VerifyEmailBanner } from '../../components/account/VerifyEmailBanner';
import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { ThemedText } from '../../components/common/ThemedText';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../context/SessionContext';
import { usePagedQuery } from '../../hooks/workspaceQueries';
import { EditMemberModal } from './EditMemberModal';
import { InviteMemberModal } from './InviteMemberModal';
import { MemberCard } from './MemberCard';

/** Only the owner's menu leads here. */
export default function MembersScreen() {
  const { t } = useTranslation('members');
  const { isEmailVerified } = useSession().user;
  const query = usePagedQuery('members', listMembers);
  const [isInviting, setIsInviting] = useState(false);
  const [editedMember, setEditedMember] = useState(null);

  return (
    <Screen
      title={t('screens.Members')}
      footer={
        <Button
          label={t('invite')}
          icon={UserPlus}
          disabled={!isEmailVerified}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <PagedList
        query={query}
        header={
          isEmailVerified ? (
            <ThemedText variant="small" color="muted">
              {t('hint')}
            </ThemedText>
          ) : (
            <VerifyEmailBanner />
          )
        }
        renderItem={({ item }) => <MemberCard member={item} onEdit={setEditedMember} />}
      />
      {isInviting && <InviteMemberModal onClose={() => setIsInviting(false)} />}
      {editedMember && (
        <EditMemberModal member={editedMember} onClose={() => setEditedMember(null)} />
      )}
    </Screen>
  );
}

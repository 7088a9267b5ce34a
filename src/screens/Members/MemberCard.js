import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { ItemHeading } from '../../components/common/ItemHeading';

const ROLE_TONES = { owner: 'success', clerk: 'accent', viewer: 'muted' };

export function MemberCard({ member, onEdit }) {
  const { t } = useTranslation('members');
  const isInvited = member.status === 'invited';
  return (
    <Card onPress={member.role === 'owner' ? undefined : () => onEdit(member)}>
      <ItemHeading
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        description={isInvited ? t('invited') : member.email}
        accessory={
          <Badge
            label={t(`roles.${member.role}`)}
            tone={isInvited ? 'warning' : ROLE_TONES[member.role]}
          />
        }
      />
    </Card>
  );
}

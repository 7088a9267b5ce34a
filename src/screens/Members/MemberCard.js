import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';

const ROLE_TONES = { owner: 'success', clerk: 'accent', viewer: 'muted' };

export function MemberCard({ member, onEdit }) {
  const { t } = useTranslation('members');
  const isInvited = member.status === 'invited';
  return (
    <Card onPress={member.role === 'owner' ? undefined : () => onEdit(member)}>
      <Row gap="md">
        <Avatar name={member.displayName} />
        <Column fill gap="xxs">
          <ThemedText variant="strong">{member.displayName}</ThemedText>
          <ThemedText variant="caption" color={isInvited ? 'warning' : 'muted'}>
            {isInvited ? t('invited') : member.email}
          </ThemedText>
        </Column>
        <Badge label={t(`roles.${member.role}`)} tone={ROLE_TONES[member.role]} />
      </Row>
    </Card>
  );
}

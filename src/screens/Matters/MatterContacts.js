import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { isOpposingRole } from '../../constants/contacts';

export function MatterContacts({ contacts }) {
  const { t } = useTranslation('matters');
  return (
    <RowGroup label={t('contacts.heading')}>
      {contacts.length === 0 && (
        <ListRow
          icon={UserRound}
          tone="muted"
          title={t('contacts.none')}
          description={t('contacts.hint')}
        />
      )}
      {contacts.map(({ name, role, firm, email, address }, index) => (
        <ListRow
          key={index}
          icon={UserRound}
          tone={isOpposingRole(role) ? 'warning' : 'accent'}
          title={name}
          description={[t(`contactRoles.${role}`), firm, email, address].filter(Boolean).join('\n')}
        />
      ))}
    </RowGroup>
  );
}

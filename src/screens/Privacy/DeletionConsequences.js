import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { BILLED_STATUSES } from '../../constants/subscriptions';
import { useUnsentItemCount } from '../../context/OutboxContext';
import { useSession } from '../../context/SessionContext';

const isOwned = workspace => workspace.membership.role === 'owner';

function ConsequenceRow({ name, values, icon, tone = 'danger' }) {
  const { t } = useTranslation('privacy');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`deletion.${name}.title`, values)}
      description={t(`deletion.${name}.description`)}
    />
  );
}

export function DeletionConsequences() {
  const { t } = useTranslation('privacy');
  const { workspaces } = useSession();
  const unsentItemCount = useUnsentItemCount();
  const isBilled = workspaces.some(
    workspace => isOwned(workspace) && BILLED_STATUSES.includes(workspace.subscriptionStatus),
  );

  return (
    <RowGroup label={t('deletion.consequences')}>
      <ConsequenceRow name="account" icon={UserRoundX} />
      {workspaces.map(workspace => (
        <ConsequenceRow
          key={workspace.id}
          name={isOwned(workspace) ? 'ownedPractice' : 'joinedPractice'}
          icon={isOwned(workspace) ? Trash : LogOut}
          values={{ name: workspace.name }}
        />
      ))}
      {unsentItemCount > 0 && (
        <ConsequenceRow name="unsentItems" icon={Smartphone} values={{ count: unsentItemCount }} />
      )}
      {isBilled && <ConsequenceRow name="subscription" icon={CreditCard} tone="warning" />}
    </RowGroup>
  );
}

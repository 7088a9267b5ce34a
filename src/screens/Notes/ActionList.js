import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listActions } from '../../api/actions';
import { ActionFormModal } from '../../components/actions/ActionFormModal';
import { ActionRow } from '../../components/actions/ActionRow';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupLabel } from '../../components/common/GroupLabel';
import { PagedList } from '../../components/common/PagedList';
import { RowGroup } from '../../components/common/RowGroup';
import { ChipGroup } from '../../components/forms/ChipGroup';
import { Column, Row } from '../../components/layout/Flex';
import { usePagedQuery } from '../../hooks/workspaceQueries';
import { classifyDueDate } from '../../utils/dueDates';

/** Renders nothing unless `action` is the first of its group. */
function DueGroupHeading({ action, previousAction }) {
  const { t } = useTranslation('actions');
  const group = classifyDueDate(action.dueDate);
  if (previousAction && classifyDueDate(previousAction.dueDate) === group) {
    return null;
  }
  return (
    <GroupLabel color={group === 'overdue' ? 'danger' : 'accent'}>
      {t(`groups.${group}`)}
    </GroupLabel>
  );
}

export function ActionList({ matterId, matterFilter }) {
  const { t } = useTranslation('actions');
  const [status, setStatus] = useState('open');
  const [editedAction, setEditedAction] = useState(null);
  const query = usePagedQuery('actions', listActions, { matterId, done: status === 'done' });
  const statusOptions = ['open', 'done'].map(value => ({ value, label: t(`filters.${value}`) }));

  const renderAction = ({ item, index }) => (
    <Column gap="sm">
      {!item.done && <DueGroupHeading action={item} previousAction={query.data[index - 1]} />}
      <RowGroup>
        <ActionRow action={item} onEdit={setEditedAction} showsMatter={!matterId} />
      </RowGroup>
    </Column>
  );

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderAction}
        header={
          <Row wrap justify="space-between">
            {matterFilter}
            <ChipGroup
              label={t('filters.status')}
              options={statusOptions}
              value={status}
              onChange={setStatus}
              wrap
            />
          </Row>
        }
        emptyState={
          <EmptyState
            icon={ListChecks}
            title={t(`empty.${status}Title`)}
            hint={t(`empty.${status}Hint`)}
          />
        }
      />
      {editedAction && (
        <ActionFormModal action={editedAction} onClose={() => setEditedAction(null)} />
      )}
    </>
  );
}

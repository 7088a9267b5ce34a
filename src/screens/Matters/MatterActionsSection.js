import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listActions } from '../../api/actions';
import { ActionFormModal } from '../../components/actions/ActionFormModal';
import { ActionRow } from '../../components/actions/ActionRow';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { RowGroup } from '../../components/common/RowGroup';
import { useWorkspace } from '../../context/WorkspaceContext';
import { usePagedQuery } from '../../hooks/workspaceQueries';

export function MatterActionsSection({ matter, header }) {
  const { t } = useTranslation('matters');
  const { canEdit } = useWorkspace();
  const [modalProps, setModalProps] = useState(null);
  const query = usePagedQuery('actions', listActions, { matterId: matter.id, done: false });

  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {header}
            {canEdit && (
              <Button
                label={t('actions:addAction')}
                icon={Plus}
                variant="outline"
                isCompact
                onPress={() => setModalProps({ matter })}
              />
            )}
          </>
        }
        renderItem={({ item }) => (
          <RowGroup>
            <ActionRow action={item} onEdit={action => setModalProps({ action })} />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title={t('detail.empty.actions.title')}
            hint={t('detail.empty.actions.hint')}
          />
        }
      />
      {modalProps && <ActionFormModal {...modalProps} onClose={() => setModalProps(null)} />}
    </>
  );
}

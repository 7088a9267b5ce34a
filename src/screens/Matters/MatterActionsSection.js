import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listActions } from '../../api/actions';
import { ActionFormDialog } from '../../components/actions/ActionFormDialog';
import { ActionRow } from '../../components/actions/ActionRow';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { useWorkspace } from '../../context/WorkspaceContext';
import { usePagedQuery } from '../../hooks/workspaceQueries';

export function MatterActionsSection({ matter, header }) {
  const { t } = useTranslation('matters');
  const { canEdit } = useWorkspace();
  const [dialogProps, setDialogProps] = useState(null);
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
                label={t('detail.addAction')}
                icon={Plus}
                variant="outline"
                isCompact
                onPress={() => setDialogProps({ matter })}
              />
            )}
          </>
        }
        renderItem={({ item }) => (
          <ActionRow action={item} onEdit={action => setDialogProps({ action })} />
        )}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title={t('detail.empty.actions.title')}
            hint={t('detail.empty.actions.hint')}
          />
        }
      />
      {dialogProps && <ActionFormDialog {...dialogProps} onClose={() => setDialogProps(null)} />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listAuditActors } from '../../api/audit';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ModalCard } from '../../components/common/ModalCard';
import { ChipField } from '../../components/forms/ChipField';
import { DateField } from '../../components/forms/DateField';
import { PickerField } from '../../components/forms/PickerField';
import { useWorkspaceQuery } from '../../hooks/workspaceQueries';
import { ActionChoices } from './ActionChoices';
import { describeAction } from './auditActions';

function ActorChips({ value, onChange }) {
  const { t } = useTranslation('audit');
  const query = useWorkspaceQuery(['auditActors'], listAuditActors);
  const actors = query.data?.items ?? [];
  return (
    <>
      <ChipField
        label={t('filter.member')}
        options={[
          { value: null, label: t('filter.everyone') },
          ...actors.map(actor => ({ value: actor.id, label: actor.displayName })),
        ]}
        value={value?.id ?? null}
        onChange={actorId => onChange(actors.find(actor => actor.id === actorId))}
      />
      <ErrorBanner error={query.error} onRetry={query.refetch} />
    </>
  );
}

/** A filter is `{ actor, action, fromDate, toDate }`, and each part is optional. */
export function AuditFilterModal({ initialFilter, onApply, onClose }) {
  const { t } = useTranslation('audit');
  const [filter, setFilter] = useState(initialFilter);
  const [isChoosingAction, setIsChoosingAction] = useState(false);
  const updateFilter = changes => setFilter({ ...filter, ...changes });
  const isRangeReversed =
    Boolean(filter.fromDate && filter.toDate) && filter.fromDate > filter.toDate;

  function selectAction(action) {
    updateFilter({ action });
    setIsChoosingAction(false);
  }

  if (isChoosingAction) {
    return (
      <ModalCard title={t('filter.action')} onClose={() => setIsChoosingAction(false)}>
        <ActionChoices value={filter.action} onChange={selectAction} />
      </ModalCard>
    );
  }
  return (
    <ModalCard title={t('filter.title')} onClose={onClose}>
      <ActorChips value={filter.actor} onChange={actor => updateFilter({ actor })} />
      <PickerField
        label={t('filter.action')}
        placeholder={t('filter.anyAction')}
        valueText={filter.action && describeAction(t, filter.action)}
        onPress={() => setIsChoosingAction(true)}
        onClear={() => updateFilter({ action: null })}
      />
      <DateField
        label={t('filter.fromDate')}
        value={filter.fromDate}
        onChange={fromDate => updateFilter({ fromDate })}
        isOptional
      />
      <DateField
        label={t('filter.toDate')}
        value={filter.toDate}
        onChange={toDate => updateFilter({ toDate })}
        errorMessage={isRangeReversed && t('filter.reversedRange')}
        isOptional
      />
      <Button
        label={t('filter.apply')}
        disabled={isRangeReversed}
        onPress={() => onApply(filter)}
      />
    </ModalCard>
  );
}

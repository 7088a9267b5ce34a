import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/forms/ChipGroup';
import { Column } from '../../components/layout/Flex';
import { DOCUMENT_TYPES } from '../../constants/drafts';

const STATUSES = ['ready', 'processing', 'sent', 'failed'];

/** A null `status` or `type` means all. `onChange` receives the one that changed, by name. */
export function DraftFilters({ status, type, onChange }) {
  const { t } = useTranslation('drafts');
  return (
    <Column gap="xxs">
      <ChipGroup
        label={t('filters.status')}
        options={[
          { value: null, label: t('filters.allStatuses') },
          ...STATUSES.map(value => ({
            value,
            label: t([`filters.${value}`, `draftStatuses.${value}`]),
          })),
        ]}
        value={status}
        onChange={value => onChange({ status: value })}
      />
      <ChipGroup
        label={t('filters.type')}
        options={[
          { value: null, label: t('filters.allTypes') },
          ...DOCUMENT_TYPES.map(value => ({ value, label: t(`documentTypes.${value}`) })),
        ]}
        value={type}
        onChange={value => onChange({ type: value })}
      />
    </Column>
  );
}

import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/forms/SwitchRow';

export function SiblingDeletionOption({ siblings, value, onChange }) {
  const { t } = useTranslation('archive');
  const lines = siblings.map(({ title, status }) => `• ${title} (${t(`draftStatuses.${status}`)})`);
  return (
    <RowGroup>
      <ListRow
        title={t('dialog.siblingsTitle', { count: siblings.length })}
        description={lines.join('\n')}
      />
      <SwitchRow
        title={t('dialog.includeSiblings')}
        description={t('dialog.sourceKept')}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}

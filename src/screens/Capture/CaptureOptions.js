import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { ChipField } from '../../components/forms/ChipField';
import { MatterField } from '../../components/matters/MatterField';
import { DOCUMENT_TYPES } from '../../constants/drafts';

export function CaptureOptions({ item, onChange }) {
  const { t } = useTranslation('capture');
  const typeOptions = [
    { value: null, label: t('options.automaticType') },
    ...DOCUMENT_TYPES.map(value => ({ value, label: t(`documentTypes.${value}`) })),
  ];

  return (
    <Card>
      <MatterField
        label={t('options.matter')}
        placeholder={t('options.automaticMatter')}
        isOptional
        value={item.matterId}
        onChange={matterId => onChange({ matterId })}
      />
      <ChipField
        label={t('options.type')}
        options={typeOptions}

        value={item.hintType}
        onChange={hintType => onChange({ hintType })}
      />
    </Card>
  );
}

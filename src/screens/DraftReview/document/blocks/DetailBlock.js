import { useTranslation } from 'react-i18next';
import { DetailColumns } from '../DetailTable';
import { EditableText } from '../EditableText';
import { BlockText } from './BlockText';

export function DetailBlock(props) {
  const { t } = useTranslation('review');
  const { block, onChange, onFocus } = props;
  return (
    <DetailColumns
      label={
        <EditableText
          label={t('fields.detailLabel')}
          value={block.label}
          variant="small"
          color="muted"
          isSingleLine
          onChangeText={label => onChange({ label })}
          onFocus={onFocus}
        />
      }
      value={<BlockText variant="small" {...props} />}
    />
  );
}

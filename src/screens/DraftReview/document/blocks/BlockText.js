import { useTranslation } from 'react-i18next';
import { EditableText } from '../EditableText';

/** The main text of a block of any type. `onChange` takes the changed fields of the block. */
export function BlockText({ block, onChange, ...props }) {
  const { t } = useTranslation('review');
  return (
    <EditableText
      value={block.text}
      placeholder={t(`blockTypes.${block.type}`)}
      onChangeText={text => onChange({ text })}
      {...props}
    />
  );
}

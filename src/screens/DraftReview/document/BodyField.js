import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateBody } from '../editor/contentEdits';
import { useBodyValue, useDocument } from './DocumentContext';
import { EditableText } from './EditableText';
import { PrefixedRow } from './PrefixedRow';

/**
 * Edits the field `name` of the body; a list has one entry on each line. The field is hidden while
 * it is an empty list or one of `hiddenValues`.
 */
export function BodyField({ name, prefix, variant, defaultText = '', hiddenValues = [] }) {
  const { t } = useTranslation('review');
  const { editor, isEditable } = useDocument();
  const value = useBodyValue(name);
  const [hasBeenEdited, setHasBeenEdited] = useState(false);
  const isList = Array.isArray(value);
  const text = isList ? value.join('\n') : value || (hasBeenEdited ? '' : defaultText);

  function changeText(newText) {
    setHasBeenEdited(true);
    editor.applyEdit(updateBody, { [name]: isList ? newText.split('\n') : newText });
  }

  const isHidden = isList ? value.length === 0 : hiddenValues.includes(value) && !hasBeenEdited;
  if (isHidden || (!text && !isEditable)) {
    return null;
  }
  const input = (
    <EditableText
      label={t(`fields.${name}`)}
      value={text}
      variant={variant}
      isSingleLine={!isList}
      onChangeText={changeText}
      onFocus={() => editor.activateItem(null)}
      autoFocus={isList && !text}
    />
  );
  return prefix ? (
    <PrefixedRow prefix={prefix} color="muted">
      {input}
    </PrefixedRow>
  ) : (
    input
  );
}

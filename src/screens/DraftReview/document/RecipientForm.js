import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/forms/TextField';
import { useEditorState } from './DocumentContext';
import { InlineForm } from './InlineForm';

const INPUT_PROPS = {
  name: { autoCapitalize: 'words' },
  firm: { autoCapitalize: 'words' },
  address: { autoCapitalize: 'words', multiline: true },
  email: { autoCapitalize: 'none', inputMode: 'email' },
};

function RecipientField({ itemId, name, ...props }) {
  const { t } = useTranslation('review');
  const inputRef = useRef(null);
  const errorMessage = useEditorState(({ recipientError: error }) =>
    error?.itemId === itemId && error.fieldName === name ? error.message : null,
  );
  // Focusing scrolls the field into view.
  useEffect(() => {
    if (errorMessage) {
      inputRef.current.focus();
    }
  }, [errorMessage]);
  return (
    <TextField
      ref={inputRef}
      label={t(`recipient.${name}`)}
      errorMessage={errorMessage}
      autoCorrect={false}
      {...INPUT_PROPS[name]}
      {...props}
    />
  );
}

export function RecipientForm({ itemId, recipient, isEmail, onChange, onRemove }) {
  const { t } = useTranslation('review');
  return (
    <InlineForm
      actions={<Button label={t('remove')} variant="dangerLink" isCompact onPress={onRemove} />}
    >
      {(isEmail ? ['name', 'email'] : Object.keys(INPUT_PROPS)).map(name => (
        <RecipientField
          key={name}
          itemId={itemId}
          name={name}
          value={recipient[name] ?? ''}
          onChangeText={text => onChange({ ...recipient, [name]: text })}
        />
      ))}
    </InlineForm>
  );
}

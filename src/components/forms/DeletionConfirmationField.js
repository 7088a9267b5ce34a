import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

export const DELETION_CONFIRMATION = 'DELETE';

/** Calls `onChange(isConfirmed)` as the user types. */
export function DeletionConfirmationField({ hint, onChange }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('typeToConfirm', { word: DELETION_CONFIRMATION })}
      hint={hint}
      autoCapitalize="characters"
      autoCorrect={false}
      // A keyboard's word suggestion adds a trailing space.
      onChangeText={text => onChange(text.trim() === DELETION_CONFIRMATION)}
    />
  );
}

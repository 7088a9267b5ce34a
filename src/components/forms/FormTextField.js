import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to the field `name` of a useServerForm form. */
export function FormTextField({ form, name, rules, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

import { useController } from 'react-hook-form';

/** Binds `component`, which takes `value` and `onChange`, to the field `name` of a useServerForm form. */
export function FormField({ component: Field, form, name, rules, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name, rules });
  return (
    <Field
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

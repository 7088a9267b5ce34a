import { useState } from 'react';
import { get, useForm } from 'react-hook-form';

/**
 * A react-hook-form form whose rules are the server's. When `onSubmit(values)` rejects, each of the
 * server's `fieldErrors` appears beside its field, and any other failure becomes `submitError`.
 */
export function useServerForm({ onSubmit, ...formOptions }) {
  const form = useForm(formOptions);
  const [submitError, setSubmitError] = useState(null);

  const submitForm = form.handleSubmit(async values => {
    setSubmitError(null);
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = Object.entries(error.body?.fieldErrors ?? {}).filter(
        ([path]) => typeof get(values, path) === 'string',
      );
      fieldErrors.forEach(([path, message], index) =>
        form.setError(path, { message }, { shouldFocus: index === 0 }),
      );
      setSubmitError(fieldErrors.length === 0 ? error : null);
    }
  });

  const { isDirty, isSubmitting } = form.formState;
  return { ...form, isDirty, isSubmitting, submitError, submitForm };
}

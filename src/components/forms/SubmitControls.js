import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';

/** The submit button of a useServerForm form, below the error of its last attempt. */
export function SubmitControls({ form, ...buttonProps }) {
  return (
    <>
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button isLoading={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}

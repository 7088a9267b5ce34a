import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/describeError';
import { Banner } from './Banner';
import { Button } from './Button';

/** Renders nothing while `error` is null. Retry is offered unless the server refused the request. */
export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Banner tone="danger" message={describeError(error)}>
      {onRetry && error.isTransient !== false && (
        <Button label={t('retry')} variant="neutral" isCompact onPress={() => onRetry()} />
      )}
    </Banner>
  );
}

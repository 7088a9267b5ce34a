import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/describeError';
import { Banner, BannerButton } from './Banner';

/** Renders nothing while `error` is null. Retry is offered unless the server refused the request. */
export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Banner tone="danger" message={describeError(error)}>
      {onRetry && error.isTransient !== false && (
        <BannerButton label={t('retry')} onPress={() => onRetry()} />
      )}
    </Banner>
  );
}

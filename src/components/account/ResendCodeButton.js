import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestLink } from '../../api/auth';
import { useServices } from '../../context/ServicesContext';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';

export function ResendCodeButton({ email, purpose }) {
  const { t } = useTranslation('auth');
  const { http } = useServices();
  const mutation = useMutation({ mutationFn: () => requestLink(http, { email, purpose }) });
  return (
    <>
      <ErrorBanner error={mutation.error} />
      {mutation.isSuccess && <Banner tone="success" message={t('code.resent')} />}
      <Button
        label={t('code.resend')}
        variant="link"
        isCompact
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );
}
